import { checkTextRisk, createImage } from "../../api/images";
import { isBlank } from "../../utils/text";

/**
 * @typedef {object} Attachment A screenshot of an unsent message. Its content is never stored on
 *   the phone: it is in the account's `imageContents`, under `requestId`, until the app exits.
 * @property {string} requestId
 * @property {number} width
 * @property {number} height
 * @property {string} [id] The server's ID, once the upload has finished.
 * @property {string} [errorCode] Why it can never be sent.
 */

export const MAX_ATTACHMENT_COUNT = 3;

const IMAGE_EXPIRED = "image_expired";
const REJECTION_CODES = ["invalid_image", "no_conversation", "payload_too_large"];

const markExpired = (attachment) => ({ ...attachment, errorCode: IMAGE_EXPIRED });

/** Returns the errorCode of the first attachment that has one. */
export const findAttachmentError = (attachments) =>
  attachments.find(({ errorCode }) => errorCode)?.errorCode;

/** Marks the attachments that were not uploaded before the app exited. */
export const markLostAttachments = (attachments, imageContents) =>
  attachments.map((attachment) =>
    attachment.id || imageContents.has(attachment.requestId) ? attachment : markExpired(attachment),
  );

/** Marks every attachment when error says that the server no longer has their uploads. */
export const markExpiredUploads = (attachments, error) =>
  error.code === IMAGE_EXPIRED ? attachments.map(markExpired) : attachments;

const applyUploadResult = (attachment, { status, value, reason }) => {
  if (status === "fulfilled") return { ...attachment, id: value.id };
  return REJECTION_CODES.includes(reason.code)
    ? { ...attachment, errorCode: reason.code }
    : attachment;
};

/**
 * Uploads the attachments of a message that have no `id`, and resolves to its imageIds. Text that
 * needs support is sent without any. `onSettled` receives the updated attachments, also when an
 * upload fails.
 */
export const uploadAttachments = async (
  { text, attachments },
  { relationshipId, imageContents, onSettled },
) => {
  if (attachments.length === 0) return undefined;
  if (!isBlank(text) && (await checkTextRisk(text)).needsSupport) return undefined;

  const results = await Promise.allSettled(
    attachments.map(({ id, requestId }) =>
      id ? { id } : createImage(relationshipId, requestId, imageContents.get(requestId)),
    ),
  );
  onSettled(attachments.map((attachment, index) => applyUploadResult(attachment, results[index])));
  const failure = results.find(({ status }) => status === "rejected");
  if (failure) throw failure.reason;
  return results.map(({ value }) => value.id);
};

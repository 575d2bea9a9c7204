import { useAccount } from "../../../context/AuthContext";
import { useDraft } from "../../../hooks/useDraft";

const createTextKey = (relationshipId) => `${relationshipId}:composerText`;
const createAttachmentsKey = (relationshipId) => `${relationshipId}:composerAttachments`;

export const useComposerText = (relationshipId) => useDraft(createTextKey(relationshipId), "");

export const useComposerAttachments = (relationshipId) =>
  useDraft(createAttachmentsKey(relationshipId), []);

/** Changes the composer's content without subscribing to it, so that typing re-renders nothing else. */
export const useComposerActions = (relationshipId) => {
  const { getDraft, setDraft } = useAccount().draftStore;
  const textKey = createTextKey(relationshipId);
  const attachmentsKey = createAttachmentsKey(relationshipId);
  return {
    clearContent: () => {
      setDraft(textKey, undefined);
      setDraft(attachmentsKey, undefined);
    },
    prependText: (text) => setDraft(textKey, [text, getDraft(textKey)].filter(Boolean).join("\n")),
    appendAttachments: (attachments) =>
      setDraft(attachmentsKey, [...(getDraft(attachmentsKey) ?? []), ...attachments]),
  };
};

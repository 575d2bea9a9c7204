import { client, uploadBytes } from "./client";

const decodeBase64 = (base64) => {
  const characters = atob(base64);
  return new Uint8Array(characters.length).map((_byte, index) => characters.charCodeAt(index));
};

/** @type {(text: string) => Promise<import("./schema").RiskCheck>} */
export const checkTextRisk = (text) => client.post("/risk-checks", { text });

/** @type {(relationshipId: string, requestId: string, base64: string) => Promise<import("./schema").ImageUpload>} */
export const createImage = (relationshipId, requestId, base64) =>
  uploadBytes(`/relationships/${relationshipId}/images`, decodeBase64(base64), { requestId });

/** @type {(imageId: string, token: string) => import("expo-image").ImageSource} */
export const createImageSource = (imageId, token) => ({
  uri: client.getUri({ url: `/images/${imageId}` }),
  headers: { Authorization: `Bearer ${token}` },
});

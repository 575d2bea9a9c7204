import { AuthRequest } from "expo-auth-session";

/**
 * @callback BeginCeremony
 * @param {import("../api/schema").PasskeyCeremonyInput} input
 * @returns {Promise<import("../api/schema").PasskeyCeremony>}
 */

/**
 * @typedef {object} PasskeyBrowser
 * @property {(beginCeremony: BeginCeremony) => Promise<import("../api/schema").PasskeyGrant>} requestGrant
 *   Opens the ceremony's page in the system browser. It rejects with an error whose `code` is an
 *   ErrorCode of the API, "passkey_cancelled" or "passkey_unsupported".
 */

const createPageError = (code) =>
  Object.assign(new Error(`passkey page returned ${code}`), { code });

/**
 * @param {string} redirectUri One of the server's PASSKEY_REDIRECT_URIS.
 * @returns {PasskeyBrowser}
 */
export const createPasskeyBrowser = (redirectUri) => ({
  requestGrant: async (beginCeremony) => {
    const request = new AuthRequest({ clientId: "lammah", redirectUri });
    const { state, codeChallenge } = await request.getAuthRequestConfigAsync();
    const { pageUrl } = await beginCeremony({ redirectUri, state, codeChallenge });
    const result = await request.promptAsync(
      { authorizationEndpoint: pageUrl },
      // The page uses no cookies, and iOS asks for permission before a session that shares them.
      { url: pageUrl, preferEphemeralSession: true },
    );
    if (result.type === "error") throw createPageError(result.error.code);
    if (result.type !== "success") throw createPageError("passkey_cancelled");
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  },
});

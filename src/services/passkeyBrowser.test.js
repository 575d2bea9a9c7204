import { createHash } from "node:crypto";

import { openAuthSessionAsync } from "expo-web-browser";

import { createPasskeyBrowser } from "./passkeyBrowser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const REDIRECT_URI = "lammah://passkey";
const PAGE_URL = "https://api.test/passkey#ceremony";

const beginCeremony = jest.fn(async () => ({ pageUrl: PAGE_URL }));
const getCeremonyInput = () => beginCeremony.mock.lastCall[0];
const requestGrant = () => createPasskeyBrowser(REDIRECT_URI).requestGrant(beginCeremony);

const mockRedirect = (parameters) =>
  openAuthSessionAsync.mockImplementation(async () => {
    const query = new URLSearchParams({ state: getCeremonyInput().state, ...parameters });
    return { type: "success", url: `${REDIRECT_URI}?${query}` };
  });

test("opens the ceremony's page in a session without shared cookies", async () => {
  mockRedirect({ code: "grant-code" });

  await requestGrant();

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(PAGE_URL, REDIRECT_URI, {
    preferEphemeralSession: true,
  });
});

test("resolves to the redirect's code", async () => {
  mockRedirect({ code: "grant-code" });

  expect((await requestGrant()).code).toBe("grant-code");
});

test("resolves to the verifier of the ceremony's codeChallenge", async () => {
  mockRedirect({ code: "grant-code" });

  const { codeVerifier } = await requestGrant();

  const actual = createHash("sha256").update(codeVerifier).digest("base64url");
  expect(actual).toBe(getCeremonyInput().codeChallenge);
});

test.each([
  [{ error: "passkey_unsupported" }, "passkey_unsupported"],
  [{ code: "grant-code", state: "other" }, "state_mismatch"],
])("a redirect with %j rejects with %s", async (parameters, expected) => {
  mockRedirect(parameters);

  await expect(requestGrant()).rejects.toMatchObject({ code: expected });
});

test.each(["cancel", "dismiss"])(
  "the browser result %s rejects with passkey_cancelled",
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    await expect(requestGrant()).rejects.toMatchObject({ code: "passkey_cancelled" });
  },
);

import { useMutation, useQuery } from "@tanstack/react-query";

import { client } from "./client";

/** @type {import("../services/passkeyBrowser").BeginCeremony} */
const beginPasskeySignIn = (input) => client.post("/auth/passkey-ceremonies", input);

/** @type {import("../services/passkeyBrowser").BeginCeremony} */
const beginPasskeyEnrolment = (input) => client.post("/me/passkey-ceremonies", input);

/** @type {(grant: import("./schema").PasskeyGrant) => Promise<import("./schema").SignInResult>} */
const signInWithPasskey = (grant) => client.post("/auth/passkey-sessions", grant);

/** @type {(input: import("./schema").PasskeyInput) => Promise<import("./schema").Passkey>} */
const createPasskey = (input) => client.post("/passkeys", input);

/** @type {() => Promise<import("./schema").PasskeyList>} */
const listPasskeys = () => client.get("/passkeys");

/** @type {(passkeyId: string) => Promise<void>} */
const deletePasskey = (passkeyId) => client.delete(`/passkeys/${passkeyId}`);

export const usePasskeysQuery = () => useQuery({ queryKey: ["passkeys"], queryFn: listPasskeys });

export const usePasskeySignInMutation = (passkeyBrowser, onSuccess) =>
  useMutation({
    mutationFn: async () =>
      signInWithPasskey(await passkeyBrowser.requestGrant(beginPasskeySignIn)),
    onSuccess,
  });

export const useEnrolPasskeyMutation = (passkeyBrowser) =>
  useMutation({
    mutationFn: async (deviceName) => {
      const grant = await passkeyBrowser.requestGrant(beginPasskeyEnrolment);
      return createPasskey({ grant, deviceName });
    },
  });

export const useDeletePasskeyMutation = () => useMutation({ mutationFn: deletePasskey });

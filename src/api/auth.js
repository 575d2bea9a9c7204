import { useMutation } from "@tanstack/react-query";

import { client } from "./client";

const SIGN_OUT_TIMEOUT_MS = 4000;

/** @type {(input: import("./schema").SignInCodeInput) => Promise<void>} */
const requestSignInCode = (input) => client.post("/auth/codes", input);

/** @type {(input: import("./schema").SignInInput) => Promise<import("./schema").SignInResult>} */
const verifySignInCode = (input) => client.post("/auth/sessions", input);

/** @type {() => Promise<import("./schema").RenewedToken>} */
export const renewToken = () => client.post("/auth/session/token");

/** @type {() => Promise<void>} */
export const deleteAuthSession = () =>
  client.delete("/auth/session", { timeout: SIGN_OUT_TIMEOUT_MS });

/** @type {(pushToken: import("./schema").PushToken) => Promise<void>} */
const setPushToken = (pushToken) => client.put("/auth/session/push-token", pushToken);

export const useRequestCodeMutation = () => useMutation({ mutationFn: requestSignInCode });

export const useVerifyCodeMutation = (onSuccess) =>
  useMutation({ mutationFn: verifySignInCode, onSuccess });

export const useSetPushTokenMutation = () => useMutation({ mutationFn: setPushToken });

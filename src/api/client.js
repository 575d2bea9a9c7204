import { create as createAxios, isCancel } from "axios";

import { reportServerUnreachable } from "./connectivity";

const REQUEST_TIMEOUT_MS = 30_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** Every request rejects with this. `code` is an ErrorCode of the API, "offline" or "timeout". */
class ApiError extends Error {
  constructor({ code, message, details = {} }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.details = details;
  }
}

// Android reports an expired timeout as a network error, so the elapsed time also counts.
const hasTimedOut = ({ code, config }) =>
  code === "ETIMEDOUT" || (code === "ERR_NETWORK" && Date.now() - config.sentAt >= config.timeout);

const convertError = (axiosError) => {
  const { message, response } = axiosError;
  if (response?.data?.error?.code) return new ApiError(response.data.error);
  if (hasTimedOut(axiosError)) return new ApiError({ code: "timeout", message });
  if (response?.status === 413) return new ApiError({ code: "payload_too_large", message });
  const isUnreachable = !response || GATEWAY_STATUSES.includes(response.status);
  return new ApiError({ code: isUnreachable ? "offline" : "internal_error", message });
};

let credentials = null;

/** Resolves to the response body. */
export const client = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export const setApiUrl = (apiUrl) => {
  client.defaults.baseURL = `${apiUrl}/api/v1`;
};

/** @param {{ token: string, onUnauthorized: () => void } | null} nextCredentials */
export const setCredentials = (nextCredentials) => {
  credentials = nextCredentials;
  client.defaults.headers.common.Authorization = credentials && `Bearer ${credentials.token}`;
};

client.interceptors.request.use((config) => Object.assign(config, { sentAt: Date.now() }));

client.interceptors.response.use(
  (response) => response.data,
  (axiosError) => {
    if (isCancel(axiosError)) throw axiosError;
    const error = convertError(axiosError);
    // A late 401 for an earlier token must not sign out the current account.
    const hasCurrentToken =
      axiosError.config?.headers.Authorization === `Bearer ${credentials?.token}`;
    if (error.code === "unauthorized" && hasCurrentToken) credentials.onUnauthorized();
    if (error.code === "offline" || error.code === "timeout") reportServerUnreachable();
    throw error;
  },
);

/**
 * Posts bytes as the request body.
 *
 * @param {string} path
 * @param {Uint8Array} bytes
 * @param {Record<string, string>} params
 */
export const uploadBytes = (path, bytes, params) =>
  client.post(path, bytes.slice().buffer, {
    params,
    headers: { "Content-Type": "application/octet-stream" },
  });

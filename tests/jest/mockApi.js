import axios, { AxiosError } from "axios";

import { client } from "../../src/api/client";
import { exchange, quota, relationship, user } from "./samples";

const DEFAULT_ROUTES = {
  "GET /ready": {},
  "GET /me": user,
  "GET /me/quota": quota,
  "GET /relationships": { items: [relationship] },
  "GET /relationships/relationship-1/memory": { memorySummary: "" },
  "GET /follow-ups": { items: [], delivery: "local" },
  "PATCH /me": (update) => ({ ...user, ...update }),
};

/** The routes of an account whose one relationship has one reading. */
export const readingRoutes = {
  "GET /relationships": { items: [{ ...relationship, currentSessionId: "session-1" }] },
  "GET /sessions/session-1/messages": { items: [exchange.assistantMessage, exchange.userMessage] },
};

/** Returns a route that answers with the API's error envelope. */
export const createErrorRoute =
  (status, code, details = {}) =>
  (_body, config) => {
    throw new AxiosError(code, undefined, config, null, {
      status,
      data: { error: { code, message: code, details } },
    });
  };

export const failConnection = (_body, config) => {
  throw new AxiosError("Network Error", "ERR_NETWORK", config);
};

/**
 * Answers the real axios client from `routes`, whose values are a response body or a function of
 * the request body. Any other request gets an empty list. `routes` can be changed during a test.
 */
export const mockApi = (overrides) => {
  const routes = { ...DEFAULT_ROUTES, ...overrides };
  const requests = [];

  const handleRequest = async (config) => {
    const routeName = `${config.method.toUpperCase()} ${config.url.replace(/^http:\/\/[^/]+/, "")}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const route = routes[routeName] ?? { items: [] };
    requests.push({ routeName, body });
    return {
      status: 200,
      config,
      data: typeof route === "function" ? await route(body, config) : route,
    };
  };
  client.defaults.adapter = handleRequest;
  axios.defaults.adapter = handleRequest;

  return {
    routes,
    listBodies: (routeName) =>
      requests.filter((request) => request.routeName === routeName).map(({ body }) => body),
  };
};

import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";

const sendRequest = async (url, { method, token, body }) => {
  const isBinary = body instanceof Uint8Array;
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      "Content-Type": isBinary ? "application/octet-stream" : "application/json",
    },
    body: isBinary ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url}: status ${response.status}: ${text}`);
  return text && JSON.parse(text);
};

const SERVER_BINARY_PATH = "server/bin/dev";

export const SITUATION = "اعتذرت عن عزيمتها، وردّت: عادي تعودت، سوّي اللي يريحك";

/** Prepares and inspects one account through the API. */
class TestUser {
  constructor(serverUrl, email, token) {
    Object.assign(this, { serverUrl, email, token });
  }

  callApi(method, path, body) {
    return sendRequest(`${this.serverUrl}/api/v1${path}`, { method, token: this.token, body });
  }

  getQuota() {
    return this.callApi("GET", "/me/quota");
  }

  createRelationship(overrides) {
    return this.callApi("POST", "/relationships", {
      name: "نورة",
      type: "friend",
      grammaticalGender: "female",
      ...overrides,
    });
  }

  createMessage(relationship, overrides) {
    const body = { requestId: randomUUID(), text: SITUATION, helpStyle: "direct", ...overrides };
    return this.callApi("POST", `/relationships/${relationship.id}/messages`, body);
  }

  async exhaustReplies(relationship) {
    const { remaining } = await this.getQuota();
    for (let index = 0; index < remaining.replies; index++) await this.createMessage(relationship);
  }
}

/** The real server with fakes, on a free port and a temporary PostgreSQL schema. */
export class DevServer {
  static async start({ previewOrigin, isSeeded }) {
    const server = new DevServer();
    server.process = spawn(SERVER_BINARY_PATH, ["-temporary", `-seed=${isSeeded}`], {
      env: {
        ...process.env,
        HTTP_ADDRESS: "127.0.0.1:0",
        PREVIEW_ORIGIN: previewOrigin,
        LLM_BASE_URL: "",
        PUBLIC_BASE_URL: "",
      },
    });
    server.logs = "";
    server.process.stderr.on("data", (chunk) => (server.logs += chunk));
    server.url = await new Promise((resolve, reject) => {
      server.process.stdout.once("data", (line) => resolve(String(line).match(/http\S+/)[0]));
      server.process.once("close", () => reject(new Error(`dev server exited: ${server.logs}`)));
    });
    return server;
  }

  async stop() {
    this.process.kill();
    await once(this.process, "close");
  }

  callControlRoute(method, path, body) {
    return sendRequest(`${this.url}/dev${path}`, { method, body });
  }

  /** Signs in to `overrides.email`, or creates a free account of a woman who has given consent. */
  async createUser(overrides) {
    const account = {
      email: `${randomUUID().slice(0, 8)}@example.com`,
      grammaticalGender: "female",
      hasConsent: true,
      ...overrides,
    };
    const { token } = await this.callControlRoute("POST", "/sign-in", account);
    return new TestUser(this.url, account.email, token);
  }

  setModelBehavior(behavior) {
    return this.callControlRoute("PUT", "/model", behavior);
  }

  advanceClock(hours) {
    return this.callControlRoute("POST", "/clock", { hours });
  }

  async getLatestCode() {
    return (await this.callControlRoute("GET", "/latest-mail")).code;
  }
}

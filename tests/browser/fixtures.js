import { test as baseTest, expect } from "@playwright/test";

import { AppPage } from "./AppPage";
import { DevServer } from "./DevServer";

// Chromium itself logs every 4xx response and failed connection, which several flows cause on purpose.
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

/** Each test gets its own server, and fails if the app logs an error or a warning. */
export const test = baseTest.extend({
  isSeeded: [false, { option: true }],

  server: async ({ baseURL, isSeeded }, provide) => {
    const server = await DevServer.start({ previewOrigin: baseURL, isSeeded });
    await provide(server);
    await server.stop();
  },

  app: async ({ page, server }, provide) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type()) && !NETWORK_MESSAGE.test(message.text()))
        problems.push(message.text());
    });
    await provide(new AppPage(page, server));
    expect(problems).toEqual([]);
  },

  user: async ({ server }, provide) => provide(await server.createUser()),

  /** A friend of `user`, who is a woman named in AppPage.openRelationship. */
  relationship: async ({ user }, provide) => provide(await user.createRelationship()),
});

export { expect };

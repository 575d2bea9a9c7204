import { createTestServices } from "../../tests/jest/createTestServices";
import { createErrorRoute, failConnection, mockApi } from "../../tests/jest/mockApi";
import { createToken } from "../../tests/jest/samples";
import { client } from "../api/client";
import { createAuthStore } from "./authStore";

const signInWithDraft = async (routes, token = createToken("first")) => {
  mockApi({ "GET /me": createErrorRoute(401, "unauthorized"), ...routes });
  const services = createTestServices();
  const store = createAuthStore(services);
  await store.signIn(token);
  store.getAccount().draftStore.setDraft("text", "مسودة");
  return { store, services };
};

const receiveUnauthorized = () =>
  expect(client.get("/me")).rejects.toMatchObject({ code: "unauthorized" });

test("a 401 signs out", async () => {
  const { store, services } = await signInWithDraft();

  await receiveUnauthorized();

  expect(store.getAccount()).toBeNull();
  expect(services.secureStorage.values.size).toBe(0);
});

test.each([
  ["the same account gets its draft back", "first", "مسودة"],
  ["another account gets no draft", "second", undefined],
])("after a 401 %s", async (_title, userId, expected) => {
  const { store } = await signInWithDraft();
  await receiveUnauthorized();

  await store.signIn(createToken(userId));

  expect(store.getAccount().draftStore.getDraft("text")).toBe(expected);
});

test("signing out erases the device even when the server is unreachable", async () => {
  const { store, services } = await signInWithDraft({ "DELETE /auth/session": failConnection });
  await services.push.replaceSchedule([{ body: "وش صار؟" }]);

  await store.signOut();

  expect([
    ...services.secureStorage.values,
    ...services.encryptedStorage.values,
    ...services.push.state.scheduledNotifications,
  ]).toEqual([]);
  expect(services.deleteTemporaryFiles).toHaveBeenCalled();
});

test("a write that arrives after sign-out stores nothing", async () => {
  const { store, services } = await signInWithDraft();
  const { storage } = store.getAccount();
  await store.signOut();

  await storage.setItem("queryCache", "{}");

  expect(services.encryptedStorage.values.size).toBe(0);
});

test("a token that outlived a reinstall does not sign in", async () => {
  const { store, services } = await signInWithDraft();
  await services.encryptedStorage.clear();

  await store.restoreAccount();

  expect(store.getAccount()).toBeNull();
});

test("a token that expires soon is renewed", async () => {
  const expected = createToken("first");
  const { store } = await signInWithDraft(
    { "POST /auth/session/token": { token: expected } },
    createToken("first", 10),
  );

  await store.renewExpiringToken();
  await store.restoreAccount();

  expect(store.getAccount().token).toBe(expected);
});

test("a late 401 for an earlier account does not sign out the current one", async () => {
  const { store } = await signInWithDraft({
    "GET /me": async (body, config) => {
      await store.signIn(createToken("second"));
      return createErrorRoute(401, "unauthorized")(body, config);
    },
  });

  await receiveUnauthorized();

  expect(store.getAccount().userId).toBe("second");
});

import * as Notifications from "expo-notifications";

import { push } from "./push";

const data = { sessionId: "session-1" };

test.each([
  [{ status: "granted", granted: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await push.getPermission()).toBe(expected);
});

test("has no token in a build without push credentials", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("Firebase is not initialized"));

  expect(await push.getToken()).toBeNull();
});

test("reports the tap that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  push.onReceive(listener);

  expect(listener).toHaveBeenCalledWith(data);
});

test("schedules a notification at its date", async () => {
  const date = new Date("2099-01-01");

  await push.replaceSchedule([{ body: "وش صار؟", date, data }]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "session-1",
    content: { body: "وش صار؟", data },
    trigger: { type: "date", date, channelId: "follow-ups" },
  });
});

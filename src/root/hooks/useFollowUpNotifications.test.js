import { waitFor } from "@testing-library/react-native";

import { createFakePush } from "../../../dev/fakes/createFakePush";
import { renderApp } from "../../../tests/jest/renderApp";
import { user } from "../../../tests/jest/samples";

const followUp = {
  sessionId: "session-1",
  relationshipId: "relationship-1",
  followUpAt: "2099-01-01T00:00:00Z",
  isDue: false,
};

const launchWithStaleSchedule = async ({ delivery, notificationsOn }) => {
  const push = createFakePush();
  Object.assign(push.state, { permission: "granted", scheduledNotifications: ["stale"] });
  await renderApp({
    services: { push },
    routes: {
      "GET /me": { ...user, notificationsOn },
      "GET /follow-ups": { items: [followUp], delivery },
    },
  });
  return push.state;
};

test("schedules a neutral local notification when the server does not push", async () => {
  const state = await launchWithStaleSchedule({ delivery: "local", notificationsOn: true });

  const expected = {
    title: "لمّاح",
    body: "وش صار؟",
    date: new Date(followUp.followUpAt),
    data: { sessionId: "session-1" },
  };
  await waitFor(() => expect(state.scheduledNotifications).toEqual([expected]));
});

test.each([
  ["the server pushes", { delivery: "push", notificationsOn: true }],
  ["notifications are off", { delivery: "local", notificationsOn: false }],
])("schedules nothing when %s", async (_title, settings) => {
  const state = await launchWithStaleSchedule(settings);

  await waitFor(() => expect(state.scheduledNotifications).toEqual([]));
});

/**
 * A Push whose permission dialog answers with `permissionAnswer` and whose notifications are opened
 * on demand. It has a token only while `hasPushCredentials` is true.
 */
export const createFakePush = () => {
  const listeners = new Set();
  const state = {
    permission: "undetermined",
    permissionAnswer: "granted",
    hasPushCredentials: false,
    scheduledNotifications: [],
  };

  return {
    state,
    openNotification: (data) => listeners.forEach((listener) => listener(data)),

    getPermission: async () => state.permission,
    requestPermission: async () => {
      state.permission = state.permissionAnswer;
      return state.permission;
    },
    registerChannel: async () => {},
    getToken: async () =>
      state.hasPushCredentials ? { platform: "ios", token: "dev-push-token" } : null,
    onReceive: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    replaceSchedule: async (notifications) => {
      state.scheduledNotifications = notifications;
    },
    clearNotifications: async () => {
      state.scheduledNotifications = [];
    },
  };
};

import * as Notifications from "expo-notifications";

/**
 * @typedef {"granted" | "denied" | "undetermined"} PushPermission
 * @typedef {{ sessionId: string }} NotificationData
 * @typedef {{ title: string, body: string, date: Date, data: NotificationData }} LocalNotification
 *
 * @typedef {object} Push
 * @property {() => Promise<PushPermission>} getPermission
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {(name: string) => Promise<unknown>} registerChannel Names the Android channel.
 * @property {() => Promise<import("../api/schema").PushToken | null>} getToken Resolves to null
 *   in a build without push credentials.
 * @property {(listener: (data: NotificationData) => void) => () => void} onReceive Reports each
 *   tapped notification, including one that launched the app. Returns the function that unsubscribes.
 * @property {(notifications: LocalNotification[]) => Promise<void>} replaceSchedule
 * @property {() => Promise<void>} clearNotifications Removes scheduled and displayed notifications.
 */

const CHANNEL_ID = "follow-ups";

// Android reports "denied" before its first prompt, so canAskAgain decides.
const convertPermission = ({ granted, canAskAgain }) => {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
};

const scheduleNotification = ({ date, ...content }) =>
  Notifications.scheduleNotificationAsync({
    identifier: content.data.sessionId,
    content,
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** @type {Push} */
export const push = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  registerChannel: (name) =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    }),
  getToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ type, data }) => ({ platform: type, token: data }),
      () => null,
    ),
  onReceive: (listener) => {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  replaceSchedule: async (notifications) => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(notifications.map(scheduleNotification));
  },
  clearNotifications: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

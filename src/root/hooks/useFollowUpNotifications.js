import { useEffect } from "react";

import { useSetPushTokenMutation } from "../../api/auth";
import { useIsOnline } from "../../api/connectivity";
import { useFollowUpsQuery } from "../../api/followUps";
import { useUser } from "../../api/user";
import { useServices } from "../../context/ServicesContext";
import { usePushPermission } from "../../hooks/usePushPermission";
import { useTranslate } from "../../i18n";

const IOS_PENDING_NOTIFICATION_LIMIT = 64;

const createLocalNotifications = (followUps, t) =>
  followUps
    .map(({ sessionId, followUpAt }) => ({
      title: t("common.appName"),
      body: t("followUp.title"),
      date: new Date(followUpAt),
      data: { sessionId },
    }))
    .filter(({ date }) => date > new Date())
    .slice(0, IOS_PENDING_NOTIFICATION_LIMIT);

/** Registers the push token, and schedules local notifications only while the server does not push. */
export const useFollowUpNotifications = () => {
  const t = useTranslate();
  const { push } = useServices();
  const isOnline = useIsOnline();
  const { permission } = usePushPermission();
  const isEnabled = useUser().notificationsOn && permission === "granted";
  const { data: followUps, dataUpdatedAt } = useFollowUpsQuery();
  const { mutate: setPushToken } = useSetPushTokenMutation();

  useEffect(() => {
    push.registerChannel(t("followUp.channelName"));
  }, [push, t]);

  useEffect(() => {
    if (isEnabled && isOnline)
      push.getToken().then((pushToken) => pushToken && setPushToken(pushToken));
  }, [push, isEnabled, isOnline, setPushToken]);

  useEffect(() => {
    if (!followUps || !permission) return;
    const isLocal = isEnabled && followUps.delivery === "local";
    push.replaceSchedule(isLocal ? createLocalNotifications(followUps.items, t) : []);
  }, [push, permission, isEnabled, followUps, dataUpdatedAt, t]);
};

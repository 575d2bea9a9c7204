import { useState } from "react";

import { devServices } from "../services";
import { controlClient } from "./controlClient";
import { PanelButton, PanelChoice, PanelSection, PanelText } from "./PanelControls";

const { push } = devServices;

const advanceClock = async (hours) =>
  new Date((await controlClient.post("/clock", { hours })).data.now);

/** Returns what the server has pushed, and the local notifications that are due by its clock. */
const listDeliveredNotifications = async () => {
  const serverTime = await advanceClock(0);
  const { data: pushedNotifications } = await controlClient.get("/notifications");
  return [
    ...pushedNotifications.map(({ body, data }) => ({ label: `Push: ${body}`, data: data.body })),
    ...push.state.scheduledNotifications
      .filter(({ date }) => date <= serverTime)
      .map(({ body, data }) => ({ label: `Local: ${body}`, data })),
  ];
};

const FollowUpSection = () => {
  const [notifications, setNotifications] = useState(null);
  return (
    <>
      <PanelSection title="Notification permission">
        <PanelChoice
          valuesByLabel={{ "Grant when asked": "granted", "Deny when asked": "denied" }}
          onChange={(permissionAnswer) => Object.assign(push.state, { permissionAnswer })}
        />
        <PanelChoice
          valuesByLabel={{ "No push token": false, "Has push token": true }}
          onChange={(hasPushCredentials) => Object.assign(push.state, { hasPushCredentials })}
        />
      </PanelSection>
      <PanelSection title="Server clock and notifications">
        <PanelButton label="Advance 48 h" onPress={() => advanceClock(48)} />
        <PanelButton
          label="Show notifications"
          onPress={async () => setNotifications(await listDeliveredNotifications())}
        />
        {notifications?.length === 0 && <PanelText>No notifications</PanelText>}
        {notifications?.map(({ label, data }, index) => (
          <PanelButton
            key={index}
            isSelected
            label={label}
            onPress={() => push.openNotification(data)}
          />
        ))}
      </PanelSection>
    </>
  );
};

export default FollowUpSection;

import { devServices } from "../services";
import { PanelButton, PanelChoice, PanelSection } from "./PanelControls";

const { billing } = devServices;
const OUTCOMES = {
  "Purchase succeeds": "succeed",
  "Purchase is cancelled": "cancel",
  "Purchase fails": "fail",
};

const BillingSection = ({ onRelaunch }) => (
  <PanelSection title="Fake store">
    <PanelChoice
      valuesByLabel={OUTCOMES}
      onChange={(purchaseOutcome) => Object.assign(billing.state, { purchaseOutcome })}
    />
    <PanelButton
      label="Expire subscription"
      onPress={() => billing.expireSubscription().then(onRelaunch)}
    />
    <PanelChoice
      valuesByLabel={{ "Two plans": true, "No plans": false }}
      onChange={(hasPlans) => Object.assign(billing.state, { hasPlans })}
    />
  </PanelSection>
);

export default BillingSection;

import { shareFileWithApp } from "../browser/browserChatFiles";
import { deliverLink } from "../browser/browserLinks";
import { PanelButton, PanelSection } from "./PanelControls";

/** What a phone's system would send to the app. */
const DeviceSection = () => (
  <PanelSection title="System">
    <PanelButton label="Share a file" onPress={shareFileWithApp} />
    <PanelButton
      label="Open a link"
      onPress={() => deliverLink(window.prompt("Link", "lammah://") ?? "")}
    />
  </PanelSection>
);

export default DeviceSection;

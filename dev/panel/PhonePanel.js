import { useState } from "react";
import { StyleSheet, View } from "react-native";

import DevPanel from "./DevPanel";
import { PanelButton } from "./PanelControls";

/** On a phone the panel opens over the app from a button at the screen's edge. */
const PhonePanel = ({ onRelaunch }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View style={[styles.panel, !isOpen && styles.hidden]}>
        <DevPanel onRelaunch={onRelaunch} />
      </View>
      <View style={styles.toggle}>
        <PanelButton isSelected label="Dev" onPress={() => setIsOpen(!isOpen)} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  panel: { position: "absolute", top: "25%", bottom: 0, start: 0, end: 0 },
  hidden: { display: "none" },
  toggle: { position: "absolute", top: "20%", end: 0 },
});

export default PhonePanel;

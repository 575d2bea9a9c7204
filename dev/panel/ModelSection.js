import { controlClient } from "./controlClient";
import { PanelChoice, PanelSection } from "./PanelControls";

const BEHAVIORS = {
  Normal: {},
  "Delay 3 s": { delaySeconds: 3 },
  Hang: { delaySeconds: 600 },
  Fail: { mode: "fail" },
  Refuse: { mode: "refuse" },
  "Invent quotes": { mode: "invented_quotes" },
  "Flag self-harm": { mode: "self_harm" },
  "Flag violence": { mode: "violence" },
};

const ModelSection = () => (
  <PanelSection title="Fake model">
    <PanelChoice
      valuesByLabel={BEHAVIORS}
      onChange={(behavior) => controlClient.put("/model", behavior)}
    />
  </PanelSection>
);

export default ModelSection;

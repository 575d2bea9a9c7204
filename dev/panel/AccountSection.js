import { useState } from "react";

import { saveToken } from "../../src/context/deviceAccount";
import { devServices } from "../services";
import { controlClient } from "./controlClient";
import { PanelButton, PanelSection, PanelText } from "./PanelControls";

const AccountSection = ({ onRelaunch }) => {
  const [latestMail, setLatestMail] = useState(null);

  const signIn = async (email) => {
    const { data } = await controlClient.post("/sign-in", { email });
    await saveToken(devServices, data.token);
    onRelaunch();
  };

  const readLatestMail = async () => setLatestMail((await controlClient.get("/latest-mail")).data);

  return (
    <PanelSection title="Sign-in">
      <PanelButton label="Free login" onPress={() => signIn("free@lammah.test")} />
      <PanelButton label="Plus login" onPress={() => signIn("plus@lammah.test")} />
      <PanelButton label="Show latest code" onPress={readLatestMail} />
      {latestMail && (
        <PanelText>
          {latestMail.code ? `${latestMail.code} for ${latestMail.email}` : "No code was sent"}
        </PanelText>
      )}
    </PanelSection>
  );
};

export default AccountSection;

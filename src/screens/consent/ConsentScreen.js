import { useState } from "react";

import { useUser } from "../../api/user";
import { GenderContext } from "../../i18n";
import ConsentForm from "./components/ConsentForm";

/** The text switches to the chosen gender at once, before it is saved. */
const ConsentScreen = () => {
  const [gender, setGender] = useState(useUser().grammaticalGender);
  return (
    <GenderContext value={gender}>
      <ConsentForm gender={gender} onGenderChange={setGender} />
    </GenderContext>
  );
};

export default ConsentScreen;

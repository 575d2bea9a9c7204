import { useState } from "react";

import { useServices } from "../context/ServicesContext";
import { useTranslate } from "../i18n";
import { formatIsoDay } from "../utils/dates";
import Button from "./Button";
import Sheet from "./Sheet";

const FIRST_DAY = "1900-01-01";
const INITIAL_DAY = "1995-01-01";

/** Closes with a YYYY-MM-DD day, or with the empty string when the user clears the date. */
const BirthDateSheet = ({ birthDate, onClose }) => {
  const t = useTranslate();
  const { DatePicker } = useServices();
  const [day, setDay] = useState(birthDate || INITIAL_DAY);
  const title = t("common.birthDate.title");
  return (
    <Sheet title={title} body={t("common.birthDate.hint")} onClose={onClose}>
      <DatePicker
        label={title}
        value={day}
        firstDay={FIRST_DAY}
        lastDay={formatIsoDay(new Date())}
        onChange={setDay}
      />
      <Button label={t("common.done")} onPress={() => onClose(day)} />
      {birthDate ? (
        <Button
          variant="secondary"
          label={t("common.birthDate.clear")}
          onPress={() => onClose("")}
        />
      ) : null}
    </Sheet>
  );
};

export default BirthDateSheet;

import { useTranslate } from "../i18n";
import Button from "./Button";
import Sheet from "./Sheet";

/** Closes with true when the user confirms. */
const ConfirmSheet = ({ title, body, confirmLabel, variant = "danger", onClose }) => {
  const t = useTranslate();
  return (
    <Sheet title={title} body={body} onClose={onClose}>
      <Button
        variant={variant}
        label={confirmLabel ?? t("common.delete")}
        onPress={() => onClose(true)}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;

import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";

import { useIsOnline } from "../../../api/connectivity";
import ConfirmSheet from "../../../components/ConfirmSheet";
import TextButton from "../../../components/TextButton";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { useRegenerateReading } from "../hooks/useRegenerateReading";

/** Exchanges the two sides in the screenshots that `answer` read, and reads them again. */
const SwapAuthorsButton = ({ relationship, answer }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const showSheet = useSheet();
  const { regenerateReading, isRegenerating } = useRegenerateReading(relationship.id, answer, {
    swapsAuthors: true,
  });

  const swapAuthors = async () => {
    const isConfirmed = await showSheet(ConfirmSheet, {
      variant: "primary",
      title: t("chat.swap.title"),
      body: t("chat.swap.body", { name: relationship.name }),
      confirmLabel: t("chat.swap.confirm"),
    });
    if (isConfirmed) regenerateReading();
  };

  return (
    <TextButton
      icon={ArrowLeftRight}
      color={colors.textSecondary}
      label={t("chat.swap.label")}
      isDisabled={!isOnline || isRegenerating}
      onPress={swapAuthors}
    />
  );
};

export default SwapAuthorsButton;

import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";

import IconButton from "../../../components/IconButton";
import MenuSheet from "../../../components/MenuSheet";
import { useSheet } from "../../../context/SheetContext";
import { useStartAnalysis } from "../../../hooks/useStartAnalysis";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const AttachButton = ({ relationshipId, isDisabled }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const startAnalysis = useStartAnalysis();
  const actions = [
    {
      icon: FileUp,
      color: colors.positive,
      title: t("chatImport.title"),
      subtitle: t("home.importHint"),
      onPress: () => startAnalysis("ImportChat", relationshipId),
    },
  ];

  return (
    <IconButton
      icon={Plus}
      label={t("chat.attach")}
      isDisabled={isDisabled}
      onPress={() => showSheet(MenuSheet, { title: t("chat.attach"), actions })}
    />
  );
};

export default AttachButton;

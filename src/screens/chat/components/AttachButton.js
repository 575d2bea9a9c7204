import FileUp from "lucide-react-native/icons/file-up";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Plus from "lucide-react-native/icons/plus";

import { useQuotaQuery } from "../../../api/quota";
import IconButton from "../../../components/IconButton";
import MenuSheet from "../../../components/MenuSheet";
import PlusPill from "../../../components/PlusPill";
import { useSheet } from "../../../context/SheetContext";
import { useStartAnalysis } from "../../../hooks/useStartAnalysis";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const AttachButton = ({ relationshipId, isDisabled, canPickImages, onPickImages }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const startAnalysis = useStartAnalysis();
  const isPlus = useQuotaQuery().data?.isPlus;
  const actions = [
    {
      icon: ImagePlus,
      title: t("chat.images.name"),
      subtitle: t("chat.images.hint"),
      trailing: isPlus ? undefined : <PlusPill />,
      isDisabled: !canPickImages,
      onPress: onPickImages,
    },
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

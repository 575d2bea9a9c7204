import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";

import { useDeleteTestMutation } from "../../../api/compatibility";
import MenuSheet from "../../../components/MenuSheet";
import { useAccount } from "../../../context/AuthContext";
import { useSheet } from "../../../context/SheetContext";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useShareText } from "../../../hooks/useShareText";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { getVerdictKey } from "../questionnaires";

/** `test` is undefined while it loads, and no action is offered then. */
export const useTestActions = (test) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const showSheet = useSheet();
  const shareText = useShareText();
  const { draftStore } = useAccount();
  const confirmDeletion = useConfirmedMutation(useDeleteTestMutation(), {
    title: t("compatibility.delete.title"),
    body: t(test?.result ? "compatibility.delete.completeBody" : "compatibility.delete.body"),
  });

  const editLabel = () =>
    navigation.navigate("CompatibilityLabel", { testId: test.id, savedLabel: test.label });

  const deleteTest = async () => {
    if (!(await confirmDeletion(test.id))) return;
    draftStore.deleteDrafts(test.id);
    navigation.popTo("Main", { screen: "Compatibility" });
  };

  const openMenu = () =>
    showSheet(MenuSheet, {
      title: test.label ?? t(`compatibility.contexts.${test.context}.title`),
      actions: [
        { icon: Pencil, title: t("compatibility.label.title"), onPress: editLabel },
        {
          icon: Trash,
          color: colors.danger,
          titleColor: colors.danger,
          title: t("compatibility.delete.action"),
          onPress: deleteTest,
        },
      ],
    });

  // The topics stay between the two people.
  const shareResult = () => {
    const { score } = test.result;
    const verdict = t(`compatibility.result.verdicts.${getVerdictKey(score)}`);
    return shareText(t("compatibility.result.message", { score, verdict }));
  };

  return { editLabel, deleteTest, openMenu, shareResult };
};

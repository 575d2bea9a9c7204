import { useNavigation } from "@react-navigation/native";
import Brain from "lucide-react-native/icons/brain";
import FileText from "lucide-react-native/icons/file-text";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import PenLine from "lucide-react-native/icons/pen-line";
import Scale from "lucide-react-native/icons/scale";

import MenuSheet from "../../../components/MenuSheet";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { isolateText } from "../../../utils/text";
import { useChatSession } from "../../chat/hooks/useChatSession";

export const useRelationshipMenu = (relationship) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const showSheet = useSheet();
  const { setIsNewTopic } = useChatSession(relationship);
  const openScreen = (routeName, params) =>
    navigation.navigate(routeName, { relationshipId: relationship.id, ...params });

  const startNewTopic = () => {
    setIsNewTopic(true);
    openScreen("Relationship", { screen: "Chat" });
  };

  const actions = [
    { icon: MessageSquarePlus, title: t("chat.newTopic"), onPress: startNewTopic },
    { icon: Scale, title: t("card.title"), onPress: () => openScreen("RelationshipCard") },
    { icon: FileText, title: t("report.title"), onPress: () => openScreen("DeepReports") },
    {
      icon: Brain,
      color: colors.violet,
      title: t("memory.title"),
      onPress: () => openScreen("Memory"),
    },
    {
      icon: PenLine,
      title: t("relationship.edit"),
      onPress: () => openScreen("RelationshipEditor"),
    },
  ];

  return () => showSheet(MenuSheet, { title: isolateText(relationship.name), actions });
};

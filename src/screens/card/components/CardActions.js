import { useNavigation } from "@react-navigation/native";
import Share2 from "lucide-react-native/icons/share-2";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import { useTranslate } from "../../../i18n";
import { layout } from "../../../theme";
import ExportButton from "../../export/components/ExportButton";

const CardActions = ({ chatImport, relationship, themName }) => {
  const t = useTranslate();
  const navigation = useNavigation();

  return (
    <View style={styles.actions}>
      <Button
        icon={Share2}
        label={t("card.shareImage")}
        onPress={() => navigation.navigate("ShareCard", { chatImport, relationship, themName })}
        style={styles.action}
      />
      <ExportButton
        kind="card"
        resourceId={chatImport.id}
        relationship={relationship}
        variant="secondary"
        label={t("pdfExport.shortAction")}
        style={styles.action}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { ...layout.tileRow, flexWrap: "wrap" },
  action: { flexGrow: 1 },
});

export default CardActions;

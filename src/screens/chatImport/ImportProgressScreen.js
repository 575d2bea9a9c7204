import { useFocusEffect } from "@react-navigation/native";
import Scale from "lucide-react-native/icons/scale";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { useImportProgress } from "../../api/imports";
import { useRelationship } from "../../api/relationships";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Gauge from "../../components/Gauge";
import OfflineNotice from "../../components/OfflineNotice";
import { useTranslate } from "../../i18n";
import { colors, gradients, layout, spacing } from "../../theme";
import ImportFailure from "./components/ImportFailure";
import ImportStages from "./components/ImportStages";
import ImportStep from "./components/ImportStep";

/** Follows the job of the `chatImport` param, then opens its reading. */
const ImportProgressScreen = ({ navigation, route }) => {
  const t = useTranslate();
  const chatImport = useImportProgress(route.params.chatImport);
  const { relationshipId, status, progressPercent } = chatImport;
  const title = t("chatImport.progress.title", {
    name: useRelationship(relationshipId)?.name ?? "",
  });
  const hasFailed = status === "failed";

  useFocusEffect(
    useCallback(() => {
      if (status === "done") navigation.popTo("Relationship", { relationshipId, screen: "Chat" });
    }, [navigation, relationshipId, status]),
  );

  const footer = (
    <Button
      variant="secondary"
      icon={Scale}
      label={t("chatImport.progress.openCard")}
      onPress={() => navigation.navigate("RelationshipCard", { chatImport })}
    />
  );

  return (
    <ImportStep stepNumber={3} gradient={gradients.accentScreen} footer={footer}>
      <OfflineNotice />
      {hasFailed && <ImportFailure chatImport={chatImport} />}
      <View style={styles.summary}>
        <Gauge
          isRing
          isPercent
          label={title}
          value={progressPercent}
          color={hasFailed ? colors.danger : colors.accent}
          size={156}
        />
        {!hasFailed && (
          <>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
              {t("chatImport.progress.hint")}
            </AppText>
          </>
        )}
      </View>
      <ImportStages isRunning={!hasFailed} />
    </ImportStep>
  );
};

const styles = StyleSheet.create({ summary: { ...layout.center, flexGrow: 1, gap: spacing.md } });

export default ImportProgressScreen;

import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import HandHeart from "lucide-react-native/icons/hand-heart";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../api/connectivity";
import { useAnalysisAccess } from "../hooks/useAnalysisAccess";
import { useErrorText } from "../hooks/useErrorText";
import { useTranslate } from "../i18n";
import { colors, layout, spacing } from "../theme";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import SectionLabel from "./SectionLabel";
import TextButton from "./TextButton";

/** Why an analysis failed, with Retry when `onRetry` is set. Retry asks for consent first. `children` are more actions. */
const AnalysisFailure = ({ error, onRetry, isRetrying, children }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  const { requireConsent } = useAnalysisAccess();

  const retryAnalysis = async () => {
    if (await requireConsent()) onRetry();
  };

  return (
    <Card role="alert" tint={colors.danger}>
      <SectionLabel icon={CircleAlert} color={colors.danger} label={t("reading.failed")} />
      <AppText>{getErrorText(error)}</AppText>
      <View style={styles.actions}>
        {onRetry && (
          <Button
            isCompact
            variant="secondary"
            icon={RotateCw}
            label={t("common.retry")}
            isLoading={isRetrying}
            isDisabled={!isOnline}
            onPress={retryAnalysis}
          />
        )}
        {children}
        {error.code === "content_filtered" && (
          <TextButton
            icon={HandHeart}
            color={colors.violet}
            label={t("support.title")}
            onPress={() => navigation.navigate("Helplines")}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ actions: { ...layout.wrappingRow, columnGap: spacing.lg } });

export default AnalysisFailure;

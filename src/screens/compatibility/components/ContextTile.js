import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconBadge from "../../../components/IconBadge";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import { useAnswerProgress } from "../hooks/useAnswerProgress";
import { CONTEXT_BADGES } from "../questionnaires";

/** Starts the context's questionnaire, or resumes it. */
const ContextTile = ({ context }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const { answers, questionIndex } = useAnswerProgress(context);

  return (
    <Card
      label={t(`compatibility.contexts.${context}.title`)}
      onPress={() => navigation.navigate("CompatibilityQuestions", { context })}
      style={styles.tile}
    >
      <IconBadge {...CONTEXT_BADGES[context]} />
      <View style={layout.fill}>
        <AppText variant="label">{t(`compatibility.contexts.${context}.name`)}</AppText>
        {answers.length > 0 ? (
          <AppText variant="caption" color={colors.accent}>
            {t("compatibility.savedProgress", { number: questionIndex + 1 })}
          </AppText>
        ) : (
          <AppText variant="caption">{t(`compatibility.contexts.${context}.hint`)}</AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { ...layout.row, flex: 1, paddingHorizontal: spacing.card - spacing.xs },
});

export default ContextTile;

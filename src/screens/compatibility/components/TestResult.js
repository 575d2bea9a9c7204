import Coffee from "lucide-react-native/icons/coffee";
import EyeOff from "lucide-react-native/icons/eye-off";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import FadeIn from "../../../components/FadeIn";
import Footnote from "../../../components/Footnote";
import Gauge from "../../../components/Gauge";
import Pill from "../../../components/Pill";
import SectionLabel from "../../../components/SectionLabel";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import { formatDate } from "../../../utils/dates";
import { getVerdictKey } from "../questionnaires";

const TestResult = ({ test: { context, result, completedAt } }) => {
  const t = useTranslate();
  const getTopicText = (topic) => ({
    name: t(`questionnaires.${context}.${topic}.name`),
    opener: t(`questionnaires.${context}.${topic}.opener`),
  });
  const sharedTopics = result.shared.map(getTopicText);
  const topicsToDiscuss = result.discuss.map(getTopicText);

  return (
    <FadeIn style={layout.column}>
      <View style={layout.center}>
        <Gauge
          isPercent
          label={t("compatibility.result.score")}
          value={result.score}
          color={colors.rose}
          size={144}
        />
        <AppText role="heading" variant="title" isCentered>
          {t(`compatibility.result.verdicts.${getVerdictKey(result.score)}`)}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t(`compatibility.contexts.${context}.title`)} · {formatDate(completedAt)}
        </AppText>
      </View>
      <Card>
        <SectionLabel
          icon={HeartHandshake}
          label={t("compatibility.result.shared")}
          color={colors.positive}
        />
        {sharedTopics.length === 0 ? (
          <AppText color={colors.textSecondary}>{t("compatibility.result.noneShared")}</AppText>
        ) : (
          <View style={styles.pills}>
            {sharedTopics.map(({ name }) => (
              <Pill key={name} label={name} color={colors.text} style={styles.pill} />
            ))}
          </View>
        )}
      </Card>
      <Card>
        <SectionLabel
          icon={Coffee}
          label={t("compatibility.result.discuss")}
          color={colors.warning}
        />
        {topicsToDiscuss.length === 0 && (
          <AppText color={colors.textSecondary}>{t("compatibility.result.noneToDiscuss")}</AppText>
        )}
        {topicsToDiscuss.map(({ name, opener }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <View>
              <AppText variant="label">{name}</AppText>
              <AppText selectable color={colors.textSecondary}>
                {opener}
              </AppText>
            </View>
          </Fragment>
        ))}
      </Card>
      <Footnote isCentered icon={EyeOff} text={t("compatibility.result.privacy")} />
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  pills: { ...layout.wrappingRow, rowGap: spacing.sm },
  pill: { minHeight: 34 },
});

export default TestResult;

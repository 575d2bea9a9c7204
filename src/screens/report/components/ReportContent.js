import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import BulletListCard from "../../../components/BulletListCard";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import FadeIn from "../../../components/FadeIn";
import Footnote from "../../../components/Footnote";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import { describeReport } from "../reportText";
import { SECTION_STYLES } from "../sectionStyles";
import FindingCard from "./FindingCard";

const renderWeek = ({ title, steps }) => (
  <BulletListCard
    key={title}
    {...SECTION_STYLES.plan}
    bulletIcon={Check}
    title={title}
    items={steps}
  />
);

/** Shows one section at a time. The summary adds the main pattern and the start of the plan. */
const ReportContent = ({ report, relationship }) => {
  const t = useTranslate();
  const [selectedSection, setSelectedSection] = useState("summary");
  const { headline, summary, findings, firstWeek } = report.content;
  const { byline, source, topics, weeks } = describeReport(report, relationship, t);

  const renderFinding = ({ topic, ...finding }, index) => (
    <FindingCard key={index} section={topic} {...finding} themName={relationship.name} />
  );

  const renderSection = () => {
    if (selectedSection === "plan") return weeks.map(renderWeek);
    if (selectedSection === "summary") {
      return (
        <>
          <FindingCard section="summary" title={t("report.sections.summary")} text={summary} />
          {renderFinding(findings[0])}
          {renderWeek({ title: t("report.planStart"), steps: firstWeek })}
        </>
      );
    }
    const selectedTopic = topics.find(({ topic }) => topic === selectedSection);
    const { title, emptyText } = selectedTopic;
    return selectedTopic.findings.length > 0 ? (
      selectedTopic.findings.map(renderFinding)
    ) : (
      <FindingCard section={selectedSection} title={title} text={emptyText} />
    );
  };

  return (
    <>
      <Card variant="hero" style={styles.hero}>
        <AppText variant="caption" color={colors.textSecondary}>
          {byline}
        </AppText>
        <AppText role="heading" variant="title">
          {headline}
        </AppText>
        <AppText color={colors.textSecondary}>{source}</AppText>
      </Card>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        {Object.keys(SECTION_STYLES).map((section) => (
          <Chip
            key={section}
            role="radio"
            label={t(`report.tabs.${section}`)}
            isSelected={section === selectedSection}
            onPress={() => setSelectedSection(section)}
          />
        ))}
      </ScrollView>
      <FadeIn key={selectedSection}>
        <View style={layout.column}>{renderSection()}</View>
      </FadeIn>
      <Footnote text={t("reading.disclaimer")} />
    </>
  );
};

const styles = StyleSheet.create({
  hero: { gap: 0 },
  chipBar: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.screen },
});

export default ReportContent;

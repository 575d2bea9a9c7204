import { View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { SECTION_STYLES } from "../sectionStyles";

/** What a report holds, shown until the relationship has one. */
const ReportIntro = () => {
  const t = useTranslate();

  return (
    <View style={layout.column}>
      <Card variant="hero">
        <AppText role="heading" variant="title">
          {t("report.introTitle")}
        </AppText>
        <AppText color={colors.textSecondary}>{t("report.introBody")}</AppText>
      </Card>
      <RowGroup>
        {Object.entries(SECTION_STYLES).map(([section, sectionStyle]) => (
          <ListRow
            key={section}
            {...sectionStyle}
            title={t(`report.sections.${section}`)}
            subtitle={t(`report.sectionHints.${section}`)}
          />
        ))}
      </RowGroup>
    </View>
  );
};

export default ReportIntro;

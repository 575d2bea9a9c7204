import { useNavigation } from "@react-navigation/native";

import AppText from "../../../components/AppText";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatRelativeDate } from "../../../utils/dates";
import { CONTEXT_BADGES } from "../questionnaires";

const TestRow = ({ test: { id, context, label, status, result, completedAt } }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const { icon, color } = CONTEXT_BADGES[context];
  const isInactive = status === "expired" || status === "removed";

  return (
    <RowGroup>
      <ListRow
        icon={icon}
        color={isInactive ? colors.textMuted : color}
        title={label ?? t(`compatibility.contexts.${context}.title`)}
        subtitle={t(`compatibility.statuses.${status}`, {
          date: completedAt && formatRelativeDate(completedAt, t),
        })}
        trailing={
          result && (
            <AppText variant="heading" color={colors.rose}>
              {t("common.percent", { value: result.score })}
            </AppText>
          )
        }
        onPress={() => navigation.navigate("CompatibilityTest", { testId: id })}
      />
    </RowGroup>
  );
};

export default TestRow;

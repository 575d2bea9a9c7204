import Clock from "lucide-react-native/icons/clock";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import ShieldOff from "lucide-react-native/icons/shield-off";
import Zap from "lucide-react-native/icons/zap";

import { useQuotaQuery } from "../../../api/quota";
import { useUser } from "../../../api/user";
import AppText from "../../../components/AppText";
import Footnote from "../../../components/Footnote";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatRelativeDate } from "../../../utils/dates";
import { isBlank } from "../../../utils/text";
import DraftField from "./DraftField";
import WidgetGuideSheet from "./WidgetGuideSheet";

/** Renders nothing for a plan without a limit. */
const AccessNote = () => {
  const t = useTranslate();
  const { consentAnalysis } = useUser();
  const count = useQuotaQuery().data?.remaining.draftChecks;
  if (!consentAnalysis)
    return <Footnote icon={ShieldOff} color={colors.warning} text={t("draftCheck.consentOff")} />;
  if (count === undefined) return null;
  const color = count === 0 ? colors.warning : colors.textMuted;
  return <Footnote icon={Zap} color={color} text={t("draftCheck.checksLeft", { count })} />;
};

/** The latest check is offered only beside a blank field, since opening it replaces the form. */
const DraftEditor = ({ form }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const { widgetReady } = useUser();
  const { latestCheck } = form;

  return (
    <>
      <AppText color={colors.textSecondary}>{t("draftCheck.intro")}</AppText>
      <DraftField draft={form.draft} onChange={(draft) => form.changeInput({ draft })} />
      <AccessNote />
      {isBlank(form.draft) && (latestCheck || widgetReady) && (
        <RowGroup>
          {latestCheck && (
            <ListRow
              icon={Clock}
              color={colors.warning}
              title={t("draftCheck.latest")}
              subtitle={t("draftCheck.latestHint")}
              value={formatRelativeDate(latestCheck.createdAt, t)}
              onPress={form.showLatestCheck}
            />
          )}
          {widgetReady && (
            <ListRow
              icon={LayoutGrid}
              title={t("widget.offer")}
              subtitle={t("widget.offerHint")}
              onPress={() => showSheet(WidgetGuideSheet)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
};

export default DraftEditor;

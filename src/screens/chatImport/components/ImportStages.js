import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { ActivityIndicator, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";

// The upload finishes the first two. The job then reads and verifies chunk by chunk.
const FINISHED_STAGES = ["received", "counted"];
const JOB_STAGES = ["reading", "verifying"];

const ImportStages = ({ isRunning }) => {
  const t = useTranslate();
  return (
    <Card style={layout.column}>
      {FINISHED_STAGES.map((stage) => (
        <View key={stage} style={layout.row}>
          <CircleCheck size={20} color={colors.positive} />
          <AppText color={colors.textSecondary}>{t(`chatImport.progress.stages.${stage}`)}</AppText>
        </View>
      ))}
      {JOB_STAGES.map((stage) => (
        <View key={stage} style={layout.row}>
          {isRunning ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Circle size={20} color={colors.textMuted} />
          )}
          <AppText variant="label">{t(`chatImport.progress.stages.${stage}`)}</AppText>
        </View>
      ))}
    </Card>
  );
};

export default ImportStages;

import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { ActivityIndicator, View } from "react-native";

import { colors, layout } from "../theme";
import AppText from "./AppText";

const StepIcon = ({ isFinished, isRunning }) => {
  if (isFinished) return <CircleCheck size={20} color={colors.positive} />;
  if (isRunning) return <ActivityIndicator aria-hidden color={colors.accent} />;
  return <Circle size={20} color={colors.textMuted} />;
};

/** One step of a server job. */
const ProgressStep = ({ label, isFinished, isRunning }) => (
  <View style={layout.row}>
    <StepIcon isFinished={isFinished} isRunning={isRunning} />
    <AppText color={isRunning ? colors.text : colors.textSecondary} style={layout.fill}>
      {label}
    </AppText>
  </View>
);

export default ProgressStep;

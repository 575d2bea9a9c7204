import Card from "../../../components/Card";
import ProgressStep from "../../../components/ProgressStep";
import { useTranslate } from "../../../i18n";
import { layout } from "../../../theme";

// The upload finishes the first two. The job then reads and verifies chunk by chunk.
const FINISHED_STAGES = ["received", "counted"];
const JOB_STAGES = ["reading", "verifying"];

const ImportStages = ({ isRunning }) => {
  const t = useTranslate();
  return (
    <Card style={layout.column}>
      {FINISHED_STAGES.map((stage) => (
        <ProgressStep key={stage} label={t(`chatImport.progress.stages.${stage}`)} isFinished />
      ))}
      {JOB_STAGES.map((stage) => (
        <ProgressStep
          key={stage}
          label={t(`chatImport.progress.stages.${stage}`)}
          isRunning={isRunning}
        />
      ))}
    </Card>
  );
};

export default ImportStages;

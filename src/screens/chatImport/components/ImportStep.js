import Screen from "../../../components/Screen";
import ScreenHeader from "../../../components/ScreenHeader";
import StepIndicator from "../../../components/StepIndicator";
import { useTranslate } from "../../../i18n";

/** The frame of the guide, the preview and the progress screen. */
const ImportStep = ({ stepNumber, children, ...screenProps }) => {
  const t = useTranslate();
  return (
    <Screen header={<ScreenHeader title={t("chatImport.title")} />} {...screenProps}>
      <StepIndicator stepNumber={stepNumber} stepCount={3} />
      {children}
    </Screen>
  );
};

export default ImportStep;

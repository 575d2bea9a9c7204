import Brain from "lucide-react-native/icons/brain";
import Send from "lucide-react-native/icons/send";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import Screen from "../../../components/Screen";
import ScreenHeader from "../../../components/ScreenHeader";
import ScreenIntro from "../../../components/ScreenIntro";
import SegmentedControl from "../../../components/SegmentedControl";
import SwitchRow from "../../../components/SwitchRow";
import { useTranslate } from "../../../i18n";
import { colors, gradients } from "../../../theme";
import { GENDERS } from "../../../utils/relationships";
import { useConsentForm } from "../hooks/useConsentForm";

const POINTS = [
  { name: "sending", icon: Send, color: colors.accent },
  { name: "memory", icon: Brain, color: colors.violet },
  { name: "control", icon: Trash, color: colors.rose },
];

const ConsentForm = ({ gender, onGenderChange }) => {
  const t = useTranslate();
  const form = useConsentForm(gender);

  // Both choices sit beside the button, so a small phone never hides them.
  const footer = (
    <>
      <RowGroup variant="accent">
        <SwitchRow
          title={t("consent.toggle")}
          subtitle={t("consent.toggleHint")}
          isOn={form.consentAnalysis}
          onChange={form.setConsentAnalysis}
        />
      </RowGroup>
      {form.isOnboarding && (
        <>
          <AppText variant="label">{t("consent.genderQuestion")}</AppText>
          <SegmentedControl
            label={t("consent.genderQuestion")}
            options={GENDERS.map((value) => ({ value, label: t(`consent.genders.${value}`) }))}
            value={gender}
            onChange={onGenderChange}
          />
        </>
      )}
      <Button
        label={t("common.continue")}
        isDisabled={!gender}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      gradient={gradients.accentScreen}
      header={!form.isOnboarding && <ScreenHeader isModal />}
      footer={footer}
    >
      <ScreenIntro icon={ShieldCheck} title={t("consent.title")} body={t("consent.body")} />
      <RowGroup>
        {POINTS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            title={t(`consent.points.${name}.title`)}
            subtitle={t(`consent.points.${name}.body`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
};

export default ConsentForm;

import BellRing from "lucide-react-native/icons/bell-ring";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { useRelationship } from "../../api/relationships";
import { useSessionQuery } from "../../api/sessions";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import OfflineNotice from "../../components/OfflineNotice";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import ScreenIntro from "../../components/ScreenIntro";
import TextButton from "../../components/TextButton";
import TextField from "../../components/TextField";
import { useTranslate } from "../../i18n";
import { colors, gradients } from "../../theme";
import { getSessionTitle } from "../../utils/sessions";
import { MAX_NOTE_LENGTH, useOutcomeForm } from "./hooks/useOutcomeForm";

const FollowUpScreen = ({ route }) => {
  const t = useTranslate();
  const sessionQuery = useSessionQuery(route.params.sessionId);
  const session = sessionQuery.data;
  const relationship = useRelationship(session?.relationshipId);
  const form = useOutcomeForm(session?.relationshipId, route.params.sessionId);

  if (!relationship || session.status === "closed") {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryView query={sessionQuery} skeletonHeights={[140, 80, 120]}>
          {() => (
            <EmptyState
              icon={CircleCheck}
              color={colors.positive}
              title={t("followUp.closedTitle")}
              body={t("followUp.closedBody")}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const header = (
    <ScreenHeader>
      {session.followUpAt && (
        <TextButton
          color={colors.textSecondary}
          label={t("followUp.dismiss")}
          onPress={form.dismissFollowUp}
        />
      )}
    </ScreenHeader>
  );
  const footer = (
    <Button
      label={t("common.save")}
      isDisabled={!form.canSubmit}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen gradient={gradients.amberScreen} header={header} footer={footer}>
      <OfflineNotice />
      <ScreenIntro
        icon={BellRing}
        color={colors.warning}
        title={t("followUp.question", { name: relationship.name })}
        body={t("followUp.hint")}
      />
      <Card>
        <AppText variant="caption">{t("followUp.topic")}</AppText>
        <AppText numberOfLines={2}>{getSessionTitle(session, t)}</AppText>
      </Card>
      <TextField
        multiline
        label={t("followUp.inputLabel")}
        placeholder={t("followUp.placeholder")}
        maxLength={MAX_NOTE_LENGTH}
        value={form.outcomeNote}
        onChangeText={form.setOutcomeNote}
      />
    </Screen>
  );
};

export default FollowUpScreen;

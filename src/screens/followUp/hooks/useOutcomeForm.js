import { useNavigation } from "@react-navigation/native";

import { useDismissFollowUpMutation, useSetOutcomeMutation } from "../../../api/followUps";
import { useToast } from "../../../context/ToastContext";
import { useDraft } from "../../../hooks/useDraft";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";
import { countCodePoints, isBlank } from "../../../utils/text";

export const MAX_NOTE_LENGTH = 1000;

export const useOutcomeForm = (relationshipId, sessionId) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const setOutcome = useSetOutcomeMutation(sessionId);
  const dismissal = useDismissFollowUpMutation(sessionId);
  const [outcomeNote, setOutcomeNote] = useDraft(`${relationshipId}:outcomeNote:${sessionId}`, "");

  // Support is shown even when the user has left the screen during the request.
  const handleSaved = ({ supportRisk }) => {
    setOutcomeNote(undefined);
    if (navigation.isFocused()) navigation.goBack();
    if (supportRisk) navigation.navigate("Helplines", { topic: supportRisk });
    else showToast(t("followUp.saved"));
  };

  return {
    outcomeNote,
    setOutcomeNote,
    canSubmit: !isBlank(outcomeNote) && countCodePoints(outcomeNote) <= MAX_NOTE_LENGTH,
    isSubmitting: setOutcome.isPending,
    submitForm: () => setOutcome.mutateAsync({ outcomeNote }).then(handleSaved, showError),
    dismissFollowUp: () =>
      dismissal.mutate(undefined, { onSuccess: () => navigation.goBack(), onError: showError }),
  };
};

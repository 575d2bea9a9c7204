import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { Keyboard } from "react-native";

import { useCreateDraftCheckMutation, useLatestDraftCheck } from "../../../api/draftChecks";
import { useRelationship } from "../../../api/relationships";
import { isAccessError, useAnalysisAccess } from "../../../hooks/useAnalysisAccess";
import { useDraft } from "../../../hooks/useDraft";

const EMPTY_FORM = { draft: "" };

/**
 * The stored form is `{ draft, relationshipId, requestId, error }`. Its requestId lasts until the
 * input changes, so a retry is never charged twice, and the server's check with that requestId is
 * the form's result even when the response was lost.
 *
 * `status` is "editing", "waiting", "failed" or "checked".
 */
export const useDraftCheckForm = () => {
  const navigation = useNavigation();
  const { requireConsent, showAnalysisError } = useAnalysisAccess();
  const createDraftCheck = useCreateDraftCheckMutation();
  const latestCheck = useLatestDraftCheck();
  const [form, setForm] = useDraft("draftCheckForm", EMPTY_FORM);

  const isChecked = latestCheck !== undefined && latestCheck.requestId === form.requestId;
  const { draft, relationshipId } = isChecked ? latestCheck : form;
  const relationship = useRelationship(relationshipId);

  const getStatus = () => {
    if (createDraftCheck.isPending) return "waiting";
    if (isChecked) return "checked";
    return form.error ? "failed" : "editing";
  };

  const changeInput = (changes) => setForm({ draft, relationshipId, ...changes });
  const showCheck = ({ requestId }) => setForm({ ...EMPTY_FORM, requestId });

  const showFailure = (input, error) => {
    if (isAccessError(error)) {
      if (navigation.isFocused()) showAnalysisError(error);
      return;
    }
    // The result of this requestId was deleted, so only a new request can succeed.
    const requestId = error.code === "not_found" ? undefined : input.requestId;
    setForm({ ...input, requestId, error: { code: error.code, details: error.details } });
  };

  // The quota is not checked here, because the server answers a risk with support even at the limit.
  const submitDraft = async () => {
    Keyboard.dismiss();
    if (!(await requireConsent())) return;
    const requestId = form.requestId ?? randomUUID();
    const input = { draft, relationshipId: relationship?.id, requestId };
    setForm(input);
    createDraftCheck.mutate(input, {
      onSuccess: showCheck,
      onError: (error) => showFailure(input, error),
    });
  };

  return {
    status: getStatus(),
    draft,
    relationship,
    latestCheck,
    error: form.error,
    changeInput,
    submitDraft,
    editDraft: () => changeInput({ requestId: isChecked ? undefined : form.requestId }),
    showLatestCheck: () => showCheck(latestCheck),
    resetForm: () => setForm(undefined),
  };
};

import { useEffect, useEffectEvent } from "react";

import AnalysisFailure from "../../components/AnalysisFailure";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import DraftCheckHeader from "./components/DraftCheckHeader";
import DraftCheckResult from "./components/DraftCheckResult";
import DraftCheckSkeleton from "./components/DraftCheckSkeleton";
import DraftEditor from "./components/DraftEditor";
import SubmitDraftButton from "./components/SubmitDraftButton";
import SubmittedDraft from "./components/SubmittedDraft";
import { useDraftCheckForm } from "./hooks/useDraftCheckForm";

/** The `launchedAt` parameter is the time of a tap on the widget. */
const DraftCheckScreen = ({ route }) => {
  const form = useDraftCheckForm();
  const { status, draft } = form;
  const isEditing = status === "editing";

  // The widget starts a new message. It replaces a finished check, but never unchecked text.
  const launchedAt = route.params?.launchedAt;
  const closeResult = useEffectEvent(() => status === "checked" && form.resetForm());
  useEffect(() => {
    if (launchedAt) closeResult();
  }, [launchedAt]);

  const header = (
    <DraftCheckHeader
      relationship={form.relationship}
      isDisabled={status === "waiting"}
      onChangeRelationship={(relationshipId) => form.changeInput({ relationshipId })}
    />
  );

  // The key returns the scroll position to the top whenever the content is replaced.
  return (
    <Screen
      key={status}
      header={header}
      footer={isEditing && <SubmitDraftButton draft={draft} onPress={form.submitDraft} />}
    >
      <OfflineNotice />
      {isEditing ? (
        <DraftEditor form={form} />
      ) : (
        <SubmittedDraft draft={draft} canEdit={status !== "waiting"} onEdit={form.editDraft} />
      )}
      {status === "waiting" && <DraftCheckSkeleton />}
      {status === "failed" && <AnalysisFailure error={form.error} onRetry={form.submitDraft} />}
      {status === "checked" && (
        <DraftCheckResult draftCheck={form.latestCheck} onClose={form.resetForm} />
      )}
    </Screen>
  );
};

export default DraftCheckScreen;

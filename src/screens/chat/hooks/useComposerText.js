import { useAccount } from "../../../context/AuthContext";
import { useDraft } from "../../../hooks/useDraft";

const createDraftKey = (relationshipId) => `${relationshipId}:composerText`;

export const useComposerText = (relationshipId) => useDraft(createDraftKey(relationshipId), "");

/** Changes the composer's text without subscribing to it, so that typing re-renders nothing else. */
export const useComposerActions = (relationshipId) => {
  const { draftStore } = useAccount();
  const draftKey = createDraftKey(relationshipId);
  return {
    clearText: () => draftStore.setDraft(draftKey, undefined),
    prependText: (text) =>
      draftStore.setDraft(
        draftKey,
        [text, draftStore.getDraft(draftKey)].filter(Boolean).join("\n"),
      ),
  };
};

const DRAFTS_KEY = "drafts";

/** Loads the unsent input of one account. Reads are synchronous, and each change is stored. */
export const loadDraftStore = async (storage) => {
  let drafts = JSON.parse((await storage.getItem(DRAFTS_KEY)) ?? "{}");
  const listeners = new Set();

  const saveDrafts = (nextDrafts) => {
    drafts = nextDrafts;
    listeners.forEach((listener) => listener());
    storage.setItem(DRAFTS_KEY, JSON.stringify(drafts));
  };

  return {
    getDraft: (key) => drafts[key],
    /** An undefined value deletes the draft. */
    setDraft: (key, value) => saveDrafts({ ...drafts, [key]: value }),
    /** The keys of a relationship's drafts start with its ID. */
    deleteDrafts: (keyPrefix) =>
      saveDrafts(
        Object.fromEntries(Object.entries(drafts).filter(([key]) => !key.startsWith(keyPrefix))),
      ),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/**
 * The keys that several files share. A key that starts with the topic of a server event is
 * refetched on that event, and everything inside one relationship starts with `content`.
 */
export const queryKeys = {
  user: ["user"],
  quota: ["quota"],
  relationships: ["relationships"],
  followUps: ["followUps"],
  latestImport: ["latestImport"],
  content: ["content"],
};

export const createContentKey = (relationshipId, ...parts) => [
  ...queryKeys.content,
  relationshipId,
  ...parts,
];

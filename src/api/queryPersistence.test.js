import { createContentKey, queryKeys } from "./queryKeys";
import { selectQueriesToPersist } from "./queryPersistence";

const createQuery = (queryKey, dataUpdatedAt, characterCount) => ({
  queryKey,
  state: { dataUpdatedAt, data: "ع".repeat(characterCount) },
});

test("drops the oldest content once the cache is full, and keeps the account's lists", () => {
  const oldList = createQuery(queryKeys.relationships, 1, 100_000);
  const olderContent = createQuery(createContentKey("first"), 2, 300_000);
  const newerContent = createQuery(createContentKey("second"), 3, 300_000);

  const actual = selectQueriesToPersist([olderContent, newerContent, oldList]);

  expect(actual.map(({ queryKey }) => queryKey)).toEqual([oldList.queryKey, newerContent.queryKey]);
});

import * as fc from "fast-check";

import { countMessagesByParticipant, getActivityBuckets, getDateRange } from "./chatSummary.js";

const createMessages = (...timestamps) =>
  timestamps.map((sentAt) => ({ author: "Sara", sentAt, text: "hello" }));

test("countMessagesByParticipant counts in the order of first message", () => {
  const actual = countMessagesByParticipant(
    ["Sara", "Noura", "Noura"].map((author) => ({ author })),
  );

  expect(actual).toEqual([
    { name: "Sara", messageCount: 1 },
    { name: "Noura", messageCount: 2 },
  ]);
});

describe("getDateRange", () => {
  test("finds the earliest and latest day of unsorted messages", () => {
    const messages = createMessages(
      "2026-03-14T09:00:00",
      "2026-04-01T00:00:00",
      "2025-12-31T23:59:59",
    );

    expect(getDateRange(messages)).toEqual({ firstDay: "2025-12-31", lastDay: "2026-04-01" });
  });

  test("returns null without messages", () => {
    expect(getDateRange([])).toBeNull();
  });
});

describe("getActivityBuckets", () => {
  test("counts unsorted messages in equal intervals, including empty ones", () => {
    const messages = createMessages(
      "2026-03-06T23:59:59",
      "2026-03-01T00:00:00",
      "2026-03-05T00:00:00",
      "2026-03-02T23:59:59",
    );

    expect(getActivityBuckets(messages, 3)).toEqual([
      { firstDay: "2026-03-01", lastDay: "2026-03-02", messageCount: 2 },
      { firstDay: "2026-03-03", lastDay: "2026-03-04", messageCount: 0 },
      { firstDay: "2026-03-05", lastDay: "2026-03-06", messageCount: 2 },
    ]);
  });

  test("divides a one-day chat by time of day", () => {
    expect(getActivityBuckets(createMessages("2026-03-14T12:00:00"), 2)).toEqual([
      { firstDay: "2026-03-14", lastDay: "2026-03-14", messageCount: 0 },
      { firstDay: "2026-03-14", lastDay: "2026-03-14", messageCount: 1 },
    ]);
  });

  test("returns no buckets without messages", () => {
    expect(getActivityBuckets([], 24)).toEqual([]);
  });

  test("counts every message exactly once", () => {
    const timestamp = fc
      .nat()
      .map((seconds) => new Date(seconds * 1000).toISOString().slice(0, 19));

    const property = fc.property(
      fc.array(timestamp, { minLength: 1 }),
      fc.integer({ min: 1, max: 60 }),
      (timestamps, bucketCount) => {
        const buckets = getActivityBuckets(createMessages(...timestamps), bucketCount);
        expect(buckets.reduce((sum, bucket) => sum + bucket.messageCount, 0)).toBe(
          timestamps.length,
        );
      },
    );

    fc.assert(property, { seed: 20260314 });
  });
});

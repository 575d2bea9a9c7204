import { ChatExportError } from "./ChatExportError.js";

const YIELD_INTERVAL_MS = 25;
const BATCH_SIZE = 500;

/**
 * Awaited between batches of work. Yields to the event loop and reports progress once
 * YIELD_INTERVAL_MS has elapsed, and rejects with `cancelled` after an abort.
 * @callback Checkpoint
 * @param {number} fraction Completed share of the work, from 0 to 1.
 * @returns {Promise<void>}
 */

/** @returns {Checkpoint} */
export function createCheckpoint({ onProgress, signal } = {}) {
  let lastYieldTime = Date.now();
  let reportedFraction = 0;

  return async (fraction) => {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      reportedFraction = Math.max(reportedFraction, fraction);
      onProgress?.(reportedFraction);
      // React Native runs setImmediate as a microtask, which does not let touch events through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) {
      throw new ChatExportError("cancelled", "parse chat export: signal is aborted");
    }
  };
}

/** Returns a checkpoint for one stage, whose 0 to 1 maps to `start` to `end` of the whole. */
export function scaleCheckpoint(checkpoint, start, end) {
  return (fraction) => checkpoint(start + fraction * (end - start));
}

/** Calls `processItem(item, index)` for each item, awaiting `checkpoint` before each batch. */
export async function processInBatches(items, checkpoint, processItem) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await checkpoint(start / items.length);
    const end = Math.min(start + BATCH_SIZE, items.length);
    for (let index = start; index < end; index += 1) processItem(items[index], index);
  }
}

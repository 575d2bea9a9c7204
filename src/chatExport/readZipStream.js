/**
 * Collects the chunks of a JSZip stream until it ends or more than `maxBytes` have arrived.
 * The stream is paused after each input block, so that `checkpoint` can yield or cancel.
 * @returns {Promise<{chunks: Uint8Array[], byteCount: number}>}
 */
export async function readZipStream(stream, checkpoint, maxBytes = Infinity) {
  const chunks = [];
  let byteCount = 0;
  let hasEnded = false;
  let streamError = null;
  let resolveBlock;

  stream
    .on("data", (chunk, { percent }) => {
      chunks.push(chunk);
      byteCount += chunk.length;
      stream.pause();
      resolveBlock(percent / 100);
    })
    .on("error", (error) => {
      streamError = error;
      resolveBlock(1);
    })
    .on("end", () => {
      hasEnded = true;
      resolveBlock(1);
    });

  while (!hasEnded && byteCount <= maxBytes) {
    const fraction = await new Promise((resolve) => {
      resolveBlock = resolve;
      stream.resume();
    });
    await checkpoint(fraction);
    if (streamError) throw streamError;
  }
  return { chunks, byteCount };
}

const LINES = [
  "سارة: صباح الخير، كيفك اليوم؟",
  "سارة: نطلع الخميس؟",
  "نورة: خليها لين تفضين",
  "سارة: لا تزعلين، والله غصب عني",
  "نورة: ومن قال لك إني زعلانة",
];
const LAST_TIME = Date.UTC(2026, 11, 20, 21);
const MINUTE_MS = 60_000;

/** Returns a WhatsApp export between two people that ends on 2026-12-20, as a file to choose. */
export const createLongExport = (messageCount) => {
  const lines = [];
  for (let index = messageCount, time = LAST_TIME; index > 0; index--) {
    const [day, clockTime] = new Date(time).toISOString().split(/[T.]/);
    lines.push(`[${day}, ${clockTime}] ${LINES[index % LINES.length]}`);
    const gapMinutes =
      index % LINES.length === 0 ? 700 + 500 * Math.sin(index / 70) : 1 + (index % 17);
    time -= gapMinutes * MINUTE_MS;
  }
  return {
    name: "_chat.txt",
    mimeType: "text/plain",
    buffer: Buffer.from(lines.reverse().join("\n")),
  };
};

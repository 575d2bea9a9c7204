import { formatFullDate } from "../../utils/dates";

/** In the order that the server writes them. */
export const REPORT_TOPICS = ["communication", "strengths", "tension", "change"];

const getSourceText = ({ messageCount, sessionCount }, t) => {
  const [first, second] = [
    messageCount > 0 && t("common.messages", { count: messageCount }),
    sessionCount > 0 && t("report.sessions", { count: sessionCount }),
  ].filter(Boolean);
  return t(second ? "report.twoSources" : "report.oneSource", { first, second });
};

/** Returns the text that the screen and the PDF share, for a report that has content. */
export const describeReport = ({ content, createdAt }, relationship, t) => ({
  byline: t("report.byline", { name: relationship.name, date: formatFullDate(createdAt) }),
  source: getSourceText(content, t),
  topics: REPORT_TOPICS.map((topic) => ({
    topic,
    title: t(`report.sections.${topic}`),
    findings: content.findings.filter((finding) => finding.topic === topic),
    emptyText: t(topic === "change" ? "report.noChange" : "report.noFindings"),
  })),
  weeks: ["firstWeek", "secondWeek"].map((week) => ({
    title: t(`report.${week}`),
    steps: content[week],
  })),
});

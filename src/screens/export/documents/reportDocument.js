import { describeReport } from "../../report/reportText";
import { renderQuotes, renderText } from "./fragments";
import { html } from "./html";

const renderTopic = ({ title, findings, emptyText }, relationship, t) => {
  const renderFinding = (finding) =>
    html`<h3>${finding.title}</h3>
      ${renderText(finding.text)} ${renderQuotes(finding.evidence, relationship, t)}`;
  return html`<h2>${title}</h2>
    ${findings.length > 0 ? findings.map(renderFinding) : renderText(emptyText)}`;
};

const renderWeek = ({ title, steps }) =>
  html`<h3>${title}</h3>
    <ul>
      ${steps.map((step) => html`<li>${step}</li>`)}
    </ul>`;

/** @returns {import("./page").ExportDocument} */
export const buildReportDocument = (report, relationship, t) => {
  const { byline, source, topics, weeks } = describeReport(report, relationship, t);
  return {
    title: t("report.title"),
    disclaimer: t("reading.disclaimer"),
    body: html`<p>${byline}</p>
      <h1>${report.content.headline}</h1>
      <p class="caption">${source}</p>
      <section class="panel tinted">
        <h3 class="accent">${t("report.sections.summary")}</h3>
        ${renderText(report.content.summary)}
      </section>
      ${topics.map((topic) => renderTopic(topic, relationship, t))}
      <h2>${t("report.sections.plan")}</h2>
      ${weeks.map(renderWeek)}`,
  };
};

import { formatFullDate, formatTime } from "../../../utils/dates";
import { getChatTitle } from "../../../utils/sessions";
import { renderQuotes, renderText } from "./fragments";
import { html } from "./html";

const renderUserMessage = ({ text, images = [], chatImport, createdAt }, t) =>
  html`<section class="panel tinted">
    <p class="caption">
      ${t("common.me")} · ${formatFullDate(createdAt)} · ${formatTime(createdAt)}
    </p>
    ${chatImport && renderText(getChatTitle(chatImport, t))}
    ${images.length > 0 && renderText(t("pdfExport.images", { count: images.length }))}
    ${text && renderText(text)}
  </section>`;

const renderLabelledText = (label, text, colorClass) =>
  html`<h3 class="${colorClass}">${label}</h3>
    ${renderText(text)}`;

const renderReading = ({ situation, evidence, nextStep, suggestedReply }, relationship, t) => [
  renderLabelledText(t("reading.title"), situation, "accent"),
  renderQuotes(evidence, relationship, t),
  nextStep && renderLabelledText(t("reading.nextStep"), nextStep, "positive"),
  renderLabelledText(t("reading.suggestedReply"), suggestedReply, "accent"),
];

const renderSupport = (risk, t) =>
  renderLabelledText(t(`support.messages.${risk}.title`), t(`support.messages.${risk}.body`));

const renderPanel = (content) => html`<section class="panel">${content}</section>`;

const renderMessage = (message, relationship, t) => {
  if (message.reading) return renderPanel(renderReading(message.reading, relationship, t));
  if (message.supportRisk) return renderPanel(renderSupport(message.supportRisk, t));
  return renderUserMessage(message, t);
};

/** @returns {import("./page").ExportDocument} */
export const buildConversationDocument = ({ session, messages }, relationship, t) => {
  const { createdAt, outcomeNote } = session;
  const outcome = outcomeNote && renderLabelledText(t("history.outcome"), outcomeNote, "positive");
  return {
    title: t("pdfExport.conversation"),
    disclaimer: t("reading.disclaimer"),
    body: html`<h1>${t("pdfExport.conversationTitle", { name: relationship.name })}</h1>
      <p class="caption">${formatFullDate(createdAt)}</p>
      ${messages.map((message) => renderMessage(message, relationship, t))}
      ${outcome && renderPanel(outcome)}`,
  };
};

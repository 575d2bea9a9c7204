import { formatFullDate } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";
import { html } from "./html";

/** A paragraph that keeps its line breaks. */
export const renderText = (text) => html`<p class="text">${text}</p>`;

export const renderQuotes = (evidence, relationship, t) => {
  const authorNames = { me: t("common.me"), them: isolateText(relationship.name) };
  return evidence.map(({ quote, author, at, source }) => {
    const origin = at ? formatFullDate(at) : t(`reading.sources.${source}`);
    return html`<blockquote class="${author}">
      ${renderText(t("reading.quote", { quote }))}
      <p class="caption">${authorNames[author]} · ${origin}</p>
    </blockquote>`;
  });
};

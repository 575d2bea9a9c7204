import { isolateText } from "../../../utils/text";
import { describeCard } from "../../card/cardText";
import { html } from "./html";

const renderValues = (meText, title, themText) =>
  html`<div class="values">
    <strong class="me">${meText}</strong>
    <span>${title}</span>
    <strong class="them">${themText}</strong>
  </div>`;

const renderComparison = ({ title, me, them }) =>
  html`<section class="panel">
    ${renderValues(me.text, title, them.text)}
    <div class="track">
      <div class="me" style="flex-grow: ${me.barPercent}"></div>
      <div class="them" style="flex-grow: ${them.barPercent}"></div>
    </div>
  </section>`;

/** @returns {import("./page").ExportDocument} */
export const buildCardDocument = (chatImport, relationship, t) => {
  const { verdict, mixedSignals, comparisons, source } = describeCard(chatImport, relationship, t);
  return {
    title: t("card.title"),
    disclaimer: t("card.disclaimer"),
    body: html`<p>${t("card.question")}</p>
      <h1>${verdict}</h1>
      <p>${mixedSignals}</p>
      <p class="caption">${source}</p>
      <section class="panel tinted">
        ${renderValues(t("card.me"), "", isolateText(relationship.name))}
      </section>
      ${comparisons.map(renderComparison)}`,
  };
};

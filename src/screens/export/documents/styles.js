import { typography } from "../../../theme";
import { printColors, printPage } from "../../../theme/print";
import { html } from "./html";

// prettier-ignore
export const documentStyles = html`<style>
  @page { size: A4; margin: ${printPage.margin}pt; }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 15px/1.75 ${typography.body.fontFamily}; color: ${printColors.text}; overflow-wrap: anywhere; }
  h1, h2, h3, strong { font-family: ${typography.title.fontFamily}; font-weight: normal; }
  h1, h2, h3 { break-after: avoid; }
  h1 { font-size: 30px; }
  h2 { margin-top: 26px; font-size: 19px; color: ${printColors.accent}; }
  h3 { margin-top: 12px; font-size: 15px; }
  h3:first-child { margin-top: 0; }
  ul { padding-inline-start: 22px; }
  header { display: flex; align-items: center; gap: 8px; margin-bottom: 22px; padding-bottom: 12px; border-bottom: 2px solid ${printColors.accent}; }
  header strong { flex: 1; font-size: 20px; }
  footer { margin-top: 26px; padding-top: 10px; border-top: 1px solid ${printColors.border}; break-before: avoid; }
  .text { white-space: pre-wrap; }
  .caption { font-size: 12px; color: ${printColors.textMuted}; }
  .accent { color: ${printColors.accent}; }
  .positive { color: ${printColors.positive}; }
  .me { color: ${printColors.me}; }
  .them { color: ${printColors.them}; }
  .panel { margin-top: 14px; padding: 14px 18px; border: 1px solid ${printColors.border}; border-radius: 14px; }
  .panel > .text { unicode-bidi: plaintext; }
  .tinted { border-color: transparent; background: ${printColors.accentSurface}; break-inside: avoid; }
  blockquote { margin-top: 8px; padding: 8px 14px; border-inline-start: 3px solid; background: ${printColors.surface}; break-inside: avoid; }
  blockquote .text { color: ${printColors.text}; }
  .values { display: grid; grid-template-columns: 1fr auto 1fr; align-items: center; font-size: 18px; }
  .values .them { text-align: end; }
  .track { display: flex; gap: 5px; margin: 6px 0; }
  .track div { flex-basis: 14px; height: 14px; border-radius: 7px; background: currentColor; }
</style>`;

import { LOGO_SHAPES } from "../../../components/Logo";
import { colors, fontAssets, typography } from "../../../theme";
import { html } from "./html";
import { documentStyles } from "./styles";

/**
 * @typedef {object} ExportDocument
 * @property {string} title Also the PDF's metadata title, so it holds no name.
 * @property {ReturnType<typeof html>} body
 * @property {string} disclaimer
 */

const FONT_FAMILIES = [typography.body.fontFamily, typography.title.fontFamily];

const logo = html`<svg width="34" height="34" viewBox="0 0 96 96">
  <path d="${LOGO_SHAPES.bubble}" fill="${colors.accent}" />
  <path d="${LOGO_SHAPES.sparkle}" fill="${colors.onAccent}" />
  <circle cx="69" cy="67" r="5" fill="${colors.onAccent}" />
</svg>`;

// prettier-ignore
const renderFontFace = ({ family, base64 }) =>
  html`<style>@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }</style>`;

/** Reads the fonts that renderPage embeds. */
export const loadFonts = (pdfPrinter) =>
  Promise.all(
    FONT_FAMILIES.map(async (family) => ({
      family,
      base64: await pdfPrinter.readAssetBase64(fontAssets[family]),
    })),
  );

/**
 * Returns self-contained, right-to-left HTML that can run no script and fetch nothing.
 *
 * @param {ExportDocument} document
 */
export const renderPage = ({ title, body, disclaimer }, fonts, t) =>
  html`<!doctype html>
    <html lang="ar" dir="rtl">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <title>${title}</title>
        ${fonts.map(renderFontFace)} ${documentStyles}
      </head>
      <body>
        <header>${logo}<strong>${t("common.appName")}</strong>${title}</header>
        ${body}
        <footer class="caption">${disclaimer}</footer>
      </body>
    </html>`.source;

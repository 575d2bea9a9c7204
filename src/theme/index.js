export { applyOpacity, colors, gradients } from "./colors";
export { layout, radii, sizes, spacing } from "./layout";
export { fontAssets, MAX_FONT_SCALE, typography } from "./typography";

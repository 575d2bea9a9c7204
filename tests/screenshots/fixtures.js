import { AxeBuilder } from "@axe-core/playwright";

import { expect, test as flowTest } from "../browser/fixtures";

const ANIMATION_DURATION_MS = 800;
const ACCESSIBILITY_RULES = [
  "aria-allowed-attr",
  "aria-command-name",
  "aria-progressbar-name",
  "aria-required-attr",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "image-alt",
  "label",
  "role-img-alt",
];
const SAFE_AREA_INSETS_BY_WIDTH = { 320: { top: 20, bottom: 0 }, 390: { top: 47, bottom: 34 } };

/** `captureScreen(name)` saves the screen and checks its labels and contrast. */
export const test = flowTest.extend({
  page: async ({ page, viewport }, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: SAFE_AREA_INSETS_BY_WIDTH[viewport.width],
    });
    await provide(page);
  },
  captureScreen: async ({ page, viewport }, provide) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `artifacts/screenshots/${viewport.width}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(ACCESSIBILITY_RULES)
        .analyze();
      const actual = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(actual, name).toEqual([]);
    });
  },
});

/** Makes the API's GET requests that match pathPattern hang or fail. */
export const interruptRequests = (page, pathPattern, outcome) =>
  page.route(pathPattern, async (route) => {
    if (route.request().method() !== "GET") await route.fallback();
    else if (outcome === "fail")
      await route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } });
  });

// The checks of room and access see only what is drawn once `app.settle()` ends.
import { expect } from "@playwright/test";
import { untilStill } from "../dev/stillness.js";
import { test } from "./support/test.js";

const openFirstRecipe = (app) => app.cards.getByRole("button").first().click();

// A locator would take long enough to hide a wait that ended too soon.
const hasSteps = (page) =>
  page.evaluate(() => document.querySelector("[aria-label=Steps]") !== null);

test("settling waits for the whole of a recipe on a slow processor", async ({ app, page }) => {
  await app.open();
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 8 });
  await openFirstRecipe(app);
  await app.settle();
  expect(await hasSteps(page)).toBe(true);
});

test("settling waits for a screen whose code comes late", async ({ app, page, site }) => {
  const held = new Promise((resolve) =>
    site.answer("/_expo/static/js/web/laterParts", (_, next) => resolve(next)),
  );
  await app.open();
  const release = await held;
  await openFirstRecipe(app);
  const wasWhole = app.settle().then(() => hasSteps(page));
  // Twice, so as to outlast a wait for stillness alone.
  await untilStill(page);
  await untilStill(page);
  release();
  expect(await wasWhole).toBe(true);
});

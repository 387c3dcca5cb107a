import { expect } from "@playwright/test";
import { mailGroup } from "./support/app.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

test("filter, double, queue, shop by aisle and e-mail, across a restart", async ({ app }) => {
  await app.open();
  await app.setFilters("Nut-free", "Egg-free");
  await app.onRecipe(SOUP, async () => {
    await app.radio("8 servings").click();
    await app.press("Add to Queue");
  });
  await app.tab("Queue");
  await app.press("Add all to shopping list");
  await app.tab("Shopping");
  await app.listRow("2 butternut squash").click();

  await app.restart();
  await expect(app.radio("By Aisle")).toBeChecked();
  await expect(app.listRow("2 butternut squash")).toBeChecked();
  const body = await app.mailBody();
  expect(body).toContain("[x] Butternut squash: 2 (5 lb)\r\n");
  expect(body).toContain("[ ] Coconut milk: 2 cans (2 cups)");
  await app.tab("Queue");
  await expect(app.queueRow(SOUP)).toContainText(/8 servings.*to buy/);
  await app.tab("Browse");
  await expect(app.button(/^Remove filter/)).toHaveText(["Nut-free", "Egg-free"]);
});

test("a nut-free, dairy-free week and its list take at most 12 taps", async ({
  app,
  page,
  site,
}) => {
  await page.addInitScript(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => (window.taps += 1), { capture: true });
  });
  await app.open();
  await app.press("Filters");
  await app.checkbox("Nut-free").click();
  await app.checkbox("Dairy-free").click();
  await page.getByRole("switch", { name: /^Include \d+ more with a non-dairy swap/ }).click();
  await app.choose(/^Show /);
  await app.tab("Queue");
  await app.press("Fill my week");
  await app.choose("Add 7 dinners to the queue");
  await app.sees("7 of 7 days planned");
  await expect(app.queueRows.nth(6)).toBeAttached();
  const titles = await app.queueOrder();
  await app.press("Add all to shopping list");
  await app.sees(/^Added \d+ recipes to your list$/);
  await app.tab("Shopping");
  await expect(app.listRows.first()).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(12);

  const nutFree = site.catalog.recipes.filter(({ freeOf }) => freeOf.nut).map(({ title }) => title);
  expect(nutFree).toEqual(expect.arrayContaining(titles));
  // The e-mail holds every row, also those below the screen. After the dash come a row's notes.
  const foods = (await app.mailBody()).match(/^\[ \][^—\r]+/gm);
  const unwanted =
    /\b(butter(?! lettuce)|ghee|nut|almond|cashew|hazelnut|macadamia|pecan|pistachio|walnut)s?\b/i;
  await app.sees(`0 of ${foods.length} in the basket`);
  expect(foods.filter((food) => unwanted.test(food))).toEqual([]);
});

test("one swapped and one unswapped recipe reach the e-mail as chosen", async ({ app }) => {
  await app.open();
  await app.onRecipe(SOUP, async () => {
    await app.sees("Non-dairy swap: 2 tbsp coconut oil");
    await app.sees("Contains: dairy, coconut, celery");
    await app.swapSwitch.click();
    await expect(app.ingredient(/^2 tbsp coconut oil/)).toBeVisible();
    await app.sees("Contains: coconut, celery");
    await expect(app.steps).toContainText(["coconut oil"]);
    await expect(app.steps.filter({ hasText: /\bbutter\b/ })).toHaveCount(0);
    await app.press("Add to Queue");
  });
  await app.queue(CHICKEN);
  await expect(app.queueRow(SOUP)).toContainText("4 servings · coconut oil");
  await expect(app.queueRow(CHICKEN)).toContainText(/4 servings ·\s*Add to list/);
  await app.press("Add all to shopping list");

  await app.tab("Shopping");
  await expect(app.listRow("2 tbsp butter")).toContainText(CHICKEN.title);
  await expect(app.listRow("2 tbsp coconut oil")).toContainText("Instead of butter");
  const body = await app.mailBody();
  expect(mailGroup(body, "Eggs & Dairy")).toContain("Butter: 2 tbsp");
  expect(mailGroup(body, "Oils & Vinegars")).toContain("Coconut oil: 2 tbsp — Instead of butter");
});

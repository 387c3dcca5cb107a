import { expect } from "@playwright/test";
import { mailGroup } from "./support/app.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { dropConnection, editRecipe } from "./support/site.js";
import { FAILED_REQUEST, test } from "./support/test.js";

/** Scrolls through Browse, expects a card for these recipes and no other, and gives their names. */
async function expectCards(app, site, matches) {
  const { recipes } = site.catalog;
  const wanted = recipes.filter(matches);
  await expect(app.resultCount).toHaveText(`${wanted.length} of ${recipes.length} recipes`);
  const isWanted = (name) => wanted.some(({ title }) => name.startsWith(`${title}, `));
  // The count changes first, and the cards follow.
  await expect.poll(async () => (await app.drawnCards()).every(isWanted)).toBe(true);
  const names = await app.everyCard();
  expect(names).toHaveLength(wanted.length);
  expect(names.filter((name) => !isWanted(name))).toEqual([]);
  return names;
}

test("check 1: fresh install, online", async ({ app, site }) => {
  await app.open();
  await expectCards(app, site, () => true);
  expect(site.requests).toContain(`/catalog/v${site.version}.json`);

  await app.tab("Queue");
  await app.sees("Queue recipes you want to try this week.");
  await app.tab("Shopping");
  await app.sees("Add ingredients from a recipe.");
  await app.tab("History");
  await app.sees("Recipes you mark cooked appear here.");
  await app.openFromMore("Favorites");
  await app.sees("Star a recipe to keep it here.");
});

test("check 2: free-of filters", async ({ app, site }) => {
  await app.open();
  await app.setFilters("Nut-free", "Egg-free");

  const cards = await expectCards(app, site, ({ freeOf }) => freeOf.nut && freeOf.egg);
  expect(cards.length).toBeLessThan(site.catalog.recipes.length);
  expect(cards.filter((name) => /Nut-free/.test(name) && /Egg-free/.test(name))).toEqual(cards);
});

test("check 3: search", async ({ app, site }) => {
  await app.open();
  await app.search("squash");
  await expectCards(app, site, ({ title, ingredients }) =>
    [title, ...ingredients.map(({ name }) => name)].some((text) => /squash/i.test(text)),
  );

  await app.press("Clear search");
  await expectCards(app, site, () => true);
});

test("check 4: serving scaling", async ({ app, site }) => {
  const milk = site.recipe(SOUP).ingredients.find(({ name }) => name === "coconut milk");
  const line = app.ingredient("coconut milk");
  await app.open();
  await app.openRecipe(SOUP.title);
  await expect(app.radio("4 servings")).toBeChecked();
  await expect(line).toHaveText(/^1 cup coconut milk/);

  await app.radio("8 servings").click();
  await expect(line).toHaveText(/^2 cups coconut milk/);
  await app.radio("Metric").click();
  await expect(line).toHaveText(
    new RegExp(`^${milk.qtyMetric * 2} ${milk.unitMetric} coconut milk`),
  );
});

test("check 5: notes", async ({ app }) => {
  await app.visit(SOUP);
  await app.writeNote("Roast the squash first.");
  await app.restart();
  await expect(app.button(/^My note/i)).toContainText("Roast the squash first.");

  await app.writeNote("");
  await app.restart();
  await expect(app.steps.first()).toBeVisible();
  await expect(app.button(/^My note/i)).toBeHidden();
  await app.press("Notes");
  await expect(app.textbox("Your note")).toHaveValue("");
});

test("check 6: queue duplicates", async ({ app }) => {
  await app.open();
  await app.queue(SOUP);
  await app.onRecipe(SOUP, async () => {
    await app.radio("8 servings").click();
    await app.press("Update queue to 8 servings");
  });

  await app.tab("Queue");
  await expect(app.queueRows).toHaveCount(1);
  await expect(app.queueRow(SOUP)).toContainText("8 servings");
});

test("check 7: mark cooked from the queue", async ({ app }) => {
  await app.open();
  await app.queue(SOUP);
  await app.fromMenu(`Actions for ${SOUP.title}`, "Mark Cooked");
  await app.choose("Save");
  await expect(app.dialog("Remove from queue?")).toBeVisible();
  await expect(app.button("Yes")).toBeFocused();
  await app.choose("Yes");

  await app.sees("Queue recipes you want to try this week.");
  await app.tab("History");
  await expect(app.meals).toContainText([SOUP.title]);
  await expect(app.meals).toContainText("Wed, Jan 13");
});

test("check 8: shopping list views", async ({ app }) => {
  const butter = app.listRow(/ butter$/);
  await app.open();
  await app.shopFor(SOUP, CHICKEN);

  await app.radio("By Aisle").click();
  await expect(butter).toHaveText([/^Butter4\stbsp/]);
  await app.radio("By Recipe").click();
  await expect(butter).toHaveText([/^Butter2\stbsp/, /^Butter2\stbsp/]);
});

test("check 9: e-mail", async ({ app }) => {
  await app.open();
  await app.shopFor(SOUP, CHICKEN);

  const byAisle = await app.mailBody();
  expect(mailGroup(byAisle, "Eggs & Dairy")).toContain("Butter: 4 tbsp");
  expect(mailGroup(byAisle, "Produce")).toContain("Butternut squash");

  await app.radio("By Recipe").click();
  const byRecipe = await app.mailBody();
  expect(mailGroup(byRecipe, SOUP.title)).toContain("Butter: 2 tbsp");
  expect(mailGroup(byRecipe, CHICKEN.title)).toContain("Butter: 2 tbsp");
  expect(mailGroup(byRecipe, "Produce")).toBeUndefined();
});

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUEST });

  test("check 10: offline use", async ({ app, site, context }) => {
    // Otherwise Browse could have cached this picture on the way.
    site.answer(`/catalog/images/${SOUP.id}`, dropConnection);
    await app.open();
    await context.setOffline(true);
    await app.openRecipe(SOUP.title);

    const { ingredients, steps } = site.recipe(SOUP);
    await expect(app.ingredients).toContainText(ingredients.map(({ name }) => name));
    await expect(app.steps).toContainText(steps.map(({ textUS }) => textUS));
    await expect(app.screen.getByTestId("picture-placeholder")).toBeVisible();
  });
});

test("check 11: future date", async ({ app }) => {
  await app.visit(SOUP);
  await app.press("Mark Cooked");
  await expect(app.textbox("Date")).toHaveValue("2027-01-13");
  await app.textbox("Date").fill("2027-01-14");
  await app.press("Save");
  await app.sees("Date can't be in the future.");

  await app.open("/history");
  await app.sees("Recipes you mark cooked appear here.");
});

test("check 12: failed update", async ({ app, site }) => {
  await app.open();
  await site.release(
    editRecipe(SOUP, (soup) => {
      soup.title = "Thickened Soup";
      soup.ingredients[0].name = "wheat flour";
    }),
  );
  await app.restartNextDay();

  await expect(app.updateBanner).toBeVisible();
  expect(site.requests).toContain(`/catalog/v${site.version}.json`);
  await expectCards(app, site, () => true);
});

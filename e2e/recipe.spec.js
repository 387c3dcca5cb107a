import { expect } from "@playwright/test";
import { readStored, writeStored } from "../dev/browserStorage.js";
import { SOUP } from "./support/recipes.js";
import { editRecipe } from "./support/site.js";
import { test } from "./support/test.js";

const WAFFLES = { id: "plantain-waffles" };
const SWITCHEL = { id: "ginger-switchel" };

const PARTNER = {
  id: "partner",
  name: "Partner",
  freeOf: ["dairy"],
  includeSwaps: true,
  avoid: [{ id: "coconut", name: "coconut" }],
};

async function cookFor(person, { app, page }) {
  await app.open();
  await expect.poll(() => readStored(page, "arrowroot.settings")).toMatch(/"catalogVersion":[1-9]/);
  const settings = JSON.parse(await readStored(page, "arrowroot.settings"));
  settings.data.household.people = [person];
  await writeStored(page, { "arrowroot.settings": JSON.stringify(settings) });
}

test("ingredients show without scrolling, under a choice of swaps too", async ({ app, page }) => {
  await app.visit(SOUP);
  await expect(app.ingredients.first()).toBeInViewport({ ratio: 0.5 });
  await cookFor(PARTNER, { app, page });
  await app.visit(WAFFLES);
  await expect(app.swapSwitch).toBeChecked();
  await expect(app.ingredients.first()).toBeInViewport({ ratio: 0.5 });
});

test("the title is drawn before the ingredients, and stays where it is", async ({ app, page }) => {
  await app.open();
  await page.evaluate((title) => {
    new MutationObserver(() => {
      const heading = [...document.querySelectorAll("h1")].find((h1) => h1.textContent === title);
      window.firstFrame ??= heading && {
        top: heading.getBoundingClientRect().top,
        hasIngredients: document.querySelector("[aria-label=Ingredients]") !== null,
      };
    }).observe(document.body, { childList: true, subtree: true });
  }, SOUP.title);
  await app.openRecipe(SOUP.title);
  await expect(app.ingredients.first()).toBeVisible();
  const { y: top } = await app.heading(SOUP.title).boundingBox();
  expect(await page.evaluate(() => window.firstFrame)).toEqual({ top, hasIngredients: false });
});

test("the chosen fat reaches the amounts, steps and allergens", async ({ app, page }) => {
  await cookFor(PARTNER, { app, page });
  await app.visit(WAFFLES);
  await expect(app.radio("Avocado oil")).toBeChecked();
  await app.sees("Contains: egg");

  await app.radio("Coconut oil. Not for Partner: coconut oil").click();
  await expect(app.ingredient(/^4 tbsp coconut oil/)).toContainText("Not for Partner");
  await expect(app.steps.filter({ hasText: "coconut oil" })).not.toHaveCount(0);
  await app.sees("Contains: egg, coconut");

  await app.swapSwitch.click();
  await expect(app.ingredient(/^5 tbsp butter/)).toContainText(
    "Non-dairy swap: 4 tbsp avocado oil",
  );
  await app.radio(/^Ghee/).click();
  await expect(app.ingredient(/tbsp ghee/)).toContainText("Not for Partner: ghee (dairy)");
  await expect(app.steps.filter({ hasText: "butter" })).toHaveCount(0);
});

test("other sweeteners are one tap away, at the chosen size", async ({ app, page }) => {
  await cookFor(PARTNER, { app, page });
  await app.visit(SWITCHEL);
  const syrup = app.ingredient("maple syrup");
  await expect(syrup).not.toContainText("honey");
  await app.press("Other sweeteners than maple syrup");
  await app.radio("8 servings").click();
  await app.sees("8 tbsp honey (½ cup)");
  await expect(syrup).toContainText("Fits everyone's diet. No longer FODMAP-free.");
  await app.sees("Not for Partner: coconut nectar");
});

test("a dozen sizes keep full targets, with the chosen one in view", async ({ app, site }) => {
  const servingOptions = Array.from({ length: 12 }, (_, index) => index + 1);
  await site.release(({ recipes }) => {
    const soup = recipes.find(({ id }) => id === SOUP.id);
    Object.assign(soup, { servingOptions, baseServings: 10 });
  });
  await app.visit(SOUP);
  await expect(app.radio("10 servings")).toBeInViewport({ ratio: 0.99 });
  const { width, height } = await app.radio("10 servings").boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await app.radio("1 serving").click();
  await expect(app.radio("1 serving")).toBeChecked();
});

test("ingredients stand under their headings, and a source is credited", async ({
  app,
  page,
  site,
}) => {
  await site.release(
    editRecipe(SOUP, (recipe) => {
      recipe.source = { name: "example.com", url: "https://example.com/soup" };
      recipe.ingredients.slice(-2).forEach((line) => (line.group = "To finish"));
    }),
  );
  await app.visit(SOUP);
  await expect(page.getByRole("heading", { name: "To finish" })).toBeVisible();
  const group = page.getByRole("list", { name: "Ingredients: To finish" });
  await expect(group.getByRole("listitem")).toHaveCount(2);
  await expect(page.getByRole("link", { name: /Original recipe/ })).toContainText("example.com");
});

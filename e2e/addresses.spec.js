import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const NOTHING_HERE = "There's nothing at this address";
const NO_RECIPE = "Recipe no longer available";

for (const [path, message] of [
  ["/nowhere/at/all", NOTHING_HERE],
  ["/100%", NOTHING_HERE],
  ["/recipe/%E0%A4%A", NOTHING_HERE],
  ["/recipe/constructor", NO_RECIPE],
  ["/recipe/unknown/notes", NO_RECIPE],
  ["/recipe/unknown/cook", NO_RECIPE],
  ["/author/unknown", "This author is not in the catalog"],
  ["/history?recipe=%", "Recipes you mark cooked appear here."],
]) {
  test(`${path} shows a proper screen with a way back`, async ({ app, page, site }) => {
    await app.open(path);
    await app.sees(message);
    await app.press("Browse recipes");
    await expect(app.resultCount).toBeVisible();
    await expect(page).toHaveURL(`${site.url}/`);
  });
}

test("a doubled slash leads to the same screen", async ({ app }) => {
  await app.open("//queue");
  await app.sees("Queue recipes you want to try this week.");
});

test("cook mode falls back to the recipe's own size when its address is nonsense", async ({
  app,
}) => {
  await app.open(`/recipe/${SOUP.id}/cook?servings=many&units=stones&swapped=maybe`);
  await app.press("All ingredients");
  await expect(app.overlay()).toContainText(/4\sservings.*2 tbsp butter/);
});

test("the browser's Back closes an open sheet, and Forward returns", async ({ app, page }) => {
  await app.open();
  await app.openRecipe(SOUP.title);
  await app.press("Mark Cooked");
  await expect(app.dialog("Mark Cooked")).toBeVisible();
  await page.goBack();
  await expect(app.overlay()).toBeHidden();
  await expect(page.getByRole("searchbox")).toHaveValue(SOUP.title);
  await page.goForward();
  await expect(app.heading(SOUP.title)).toBeVisible();
});

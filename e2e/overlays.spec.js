import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

test("a toast moves clear of the next screen's main button", async ({ app }) => {
  await app.open();
  await app.queue(SOUP);
  await app.tab("Browse");
  await app.checkbox(`Favorite ${SOUP.title}`).dblclick();
  await app.sees("Removed from Favorites");
  await app.tab("Queue");
  const button = await app.button("Add all to shopping list").boundingBox();
  await expect(async () => {
    const undo = await app.button("Undo").boundingBox();
    expect(undo.y + undo.height).toBeLessThan(button.y);
  }).toPass();
});

test("the browser's Back does not take a typed comment with it", async ({ app, page }) => {
  await app.open();
  await app.openRecipe(SOUP.title);
  await app.press("Mark Cooked");
  await app.textbox("Comment (optional)").fill("Froze half.");
  await page.goBack();
  await app.choose("Save");
  await app.tab("History");
  await expect(app.meals).toContainText(["Froze half."]);
});

test("Add an item opens ready for typing", async ({ app }) => {
  await app.open("/shopping");
  await app.press("Add an item");
  await expect(app.textbox("Item")).toBeFocused();
});

test("a question about deleting starts on Cancel", async ({ app }) => {
  await app.open("/settings");
  await app.press("Delete my data");
  await expect(app.button("Cancel")).toBeFocused();
});

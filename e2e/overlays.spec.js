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
  await app.button("Add all to shopping list").waitFor();
  await app.settle();
  const button = await app.button("Add all to shopping list").boundingBox();
  const undo = await app.button("Undo").boundingBox();
  expect(undo.y + undo.height).toBeLessThan(button.y);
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

const WAYS_TO_PRESS = {
  pointer: (button) => button.click(),
  async keyboard(button) {
    await button.page().keyboard.press("Shift+Tab");
    await expect(button).toBeFocused();
    await button.page().keyboard.press("Enter");
  },
};

for (const [way, press] of Object.entries(WAYS_TO_PRESS)) {
  test(`Undo can be reached over an open sheet by ${way}`, async ({ app }) => {
    await app.visit(SOUP);
    await app.checkbox("Favorite").dblclick();
    await app.press("Mark Cooked");
    await app.settle();
    await press(app.dialog("Mark Cooked").getByRole("button", { name: "Undo" }));
    await app.choose("Close");
    await expect(app.checkbox("Favorite")).toBeChecked();
  });
}

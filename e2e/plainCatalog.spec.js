import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const OPTIONAL_FIELDS = [
  ["description", "servingNote", "keeping", "allergens", "cautions", "thumbnailUrl"],
  ["tags", "flagCauses", "fitsEverySize"],
  ["plural", "buyingNote", "families", "perishable", "neverBought", "swap"],
  ["foodId", "noteMetric", "buyingNoteMetric", "isNoteVital"],
  ["swaps", "otherDairy", "standIns", "standInNote"],
  ["swapTextUS", "swapTextMetric", "fatTexts", "ingredientIds"],
  ["introduction", "tagline", "color"],
].flat();

function dropOptionalFields(catalog) {
  const ifRequired = (field, value) => (OPTIONAL_FIELDS.includes(field) ? undefined : value);
  const { recipes, authors } = catalog;
  Object.assign(catalog, JSON.parse(JSON.stringify({ recipes, authors }, ifRequired)));
  delete catalog.foods;
}

test("a catalog with no optional field can be cooked, planned and shopped", async ({
  app,
  site,
}) => {
  await site.release(dropOptionalFields);
  await app.open();
  await app.onRecipe(SOUP, async () => {
    await app.swapSwitch.click();
    await expect(app.ingredient(/^2 tbsp coconut oil/)).toBeVisible();
    await app.press("Add to Shopping List");
    await app.press("Start cooking");
    await app.press("Next step");
    await expect(app.heading(/^Step 1 of/)).toBeVisible();
    await app.press("Back");
    await app.press(/^by /);
    await expect(app.cards.first()).toBeVisible();
    await app.press("Back");
  });

  await app.tab("Queue");
  await app.press("Fill my week");
  await app.choose("Add 7 dinners to the queue");
  await app.sees("7 of 7 days planned");
  await app.tab("Shopping");
  await expect(app.listRow("2 tbsp coconut oil")).toContainText("Instead of butter");
});

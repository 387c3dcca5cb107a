import { expect } from "@playwright/test";
import { CHICKEN, PANCAKES, SOUP } from "./support/recipes.js";
import { editRecipe } from "./support/site.js";
import { test } from "./support/test.js";

test("three taps put every staple in the pantry, and one that ran out comes back", async ({
  app,
}) => {
  const review = app.button(/staples you may already have/);
  const salt = app.listRow(/sea salt$/);
  await app.open();
  await app.shopFor(SOUP, CHICKEN);
  await review.click();
  await app.press("I have all of these");
  await app.choose("Done");
  await expect(review).toBeHidden();
  await expect(app.heading("Spices")).toBeHidden();

  await app.fromMenu("List menu", "Pantry");
  await app.press("Ran out of sea salt");
  await app.press("Add a food");
  await app.dialog("Add to your pantry").getByLabel("Search all foods").fill("tahini");
  await app.checkbox("Tahini").click();
  await app.choose("Done");
  await app.press("Ran out of tahini");
  await app.sees("Added tahini to your list");
  await app.open("/shopping");
  await expect(salt).toHaveText([/tspRan out/]);
  await expect(app.listRow("tahini")).toBeVisible();
});

test("a row opens to its meals and days, and takes off what is at home", async ({ app }) => {
  await app.plan([PANCAKES, "Friday, Jan 15"]);
  await app.press("Add all to shopping list");
  await app.tab("Shopping");
  await app.press("Actions for eggs");
  await expect(app.dialog("Eggs, 4").getByRole("listitem")).toHaveText([
    new RegExp(`${PANCAKES.title}Friday.*4`),
  ]);
  await app.press("More at home");
  await app.choose("Buy 3");
  await expect(app.listRow("3 eggs")).not.toBeChecked();
  await app.listRow("1 egg").click();
  await expect(app.listRow("4 eggs")).not.toBeChecked();
});

test("thirds of a cup read as cups in rows, sheets and shared text", async ({ app, site }) => {
  await site.release(
    editRecipe(SOUP, ({ ingredients }) => {
      for (const id of ["coconut-milk", "butter"]) {
        const line = ingredients.find(({ foodId }) => foodId === id);
        Object.assign(line, { qty: 64, unitUS: "tsp" });
      }
    }),
  );
  await app.open();
  await app.shopFor(SOUP);
  await expect(app.listRow("1 can coconut milk")).toContainText("1 ⅓ cup");

  await app.press(/staples you may already have/);
  await expect(app.checkbox(/^Butter\b/)).toContainText("64 tsp (1 ⅓ cup)");
  await app.choose("Done");

  await app.press("Actions for butter");
  await expect(app.dialog(/^Butter/).getByRole("listitem")).toContainText("64 tsp1 ⅓ cup");
  for (let quarters = 0; quarters < 4; quarters += 1) await app.press("More at home");
  await app.choose("Buy ⅓ cup");
  await app.sees("⅓ cup left to buy");

  await app.fromMenu("List menu", "Share");
  const { text } = await app.fileSavedBy(() => app.press(/^Share \d+ items/));
  expect(text).toContain("• Coconut milk: 1 can (1 ⅓ cup)");
  expect(text).toContain("• Butter: 16 tsp (⅓ cup)");
});

test("items go in by Enter, each to its aisle, and are offered again", async ({ app, page }) => {
  await app.open("/shopping");
  await app.press("Add an item");
  await expect(app.textbox("Item")).toBeFocused();
  await page.keyboard.type("6 bananas\nfoil\nsmoked salmon\n");
  await app.choose("Done");
  await expect(app.groupHeadings).toHaveText(["Produce", "Meat & Seafood", "Other"]);

  await app.fromMenu("Actions for foil", "Delete");
  await app.press("Add an item");
  await app.press("Add foil again");
  await app.choose("Done");
  await expect(app.listRows).toHaveText(["6 bananas", "smoked salmon", "foil"]);
});

test("aisles fold at a tap, are put in order from the menu, and are shared singly", async ({
  app,
}) => {
  await app.open();
  await app.shopFor(SOUP);
  await app.press(/^Produce/i);
  await expect(app.listRow(/butternut squash$/)).toBeHidden();

  await app.fromMenu("List menu", "Aisle order");
  await app.press("Move Eggs & Dairy up");
  await app.press("Move Eggs & Dairy up");
  await app.choose("Close");
  await expect(app.groupHeadings.first()).toHaveText("Eggs & Dairy");

  await app.fromMenu("List menu", "Share");
  await app.press("Choose none");
  await app.checkbox(/^Eggs & Dairy/).click();
  const { text } = await app.fileSavedBy(() => app.press("Share 1 item"));
  expect(text).toBe("Shopping list: 1 item\n\nEggs & Dairy\n• Butter: 2 tbsp — Unsalted");
});

import { expect } from "@playwright/test";
import { CHICKEN, PANCAKES, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const topOf = async (locator) => (await locator.boundingBox()).y;

test.beforeEach(({ app }) => app.open());

test("a checked row sinks within its group, and nothing else moves", async ({ app }) => {
  const salt = app.listRow(/sea salt$/);
  const pepper = app.listRow(/black pepper/);
  const headingTops = () => Promise.all(["Spices", "Canned & Jarred"].map(app.heading).map(topOf));
  await app.shopFor(SOUP, CHICKEN);
  await pepper.evaluate((row) => row.scrollIntoView({ block: "center" }));
  await expect(app.heading("Produce")).not.toBeInViewport();
  await app.settle();
  expect(await topOf(pepper)).toBeLessThan(await topOf(salt));
  const before = await headingTops();

  await pepper.click();
  await expect(pepper.getByText("Black pepper")).toHaveCSS("text-decoration-line", "line-through");
  await expect.poll(async () => (await topOf(pepper)) - (await topOf(salt))).toBeGreaterThan(0);
  expect(await headingTops()).toEqual(before);

  await app.radio("By Recipe").click();
  await expect(app.screen.getByRole("checkbox", { checked: true })).toHaveText([
    /pepper/,
    /pepper/,
  ]);
});

test("adding a recipe again at double asks only for the shortfall", async ({ app }) => {
  await app.shopFor(PANCAKES);
  await app.listRow("4 eggs").click();
  await app.onRecipe(PANCAKES, async () => {
    await app.radio("8 servings").click();
    await app.press("Add to Shopping List");
  });
  await app.tab("Shopping");
  await expect(app.listRow("4 eggs")).toHaveCount(2);
  await expect(app.listRow("4 eggs").first()).not.toBeChecked();
  await expect(app.listRow("4 eggs").last()).toBeChecked();
});

test("checks from an earlier day raise the question of buying again", async ({ app }) => {
  await app.shopFor(PANCAKES);
  await app.listRow("4 eggs").click();
  await app.restartNextDay();
  await app.onRecipe(PANCAKES, async () => {
    await app.press("Add to Shopping List");
    await expect(app.button("Buy again")).toBeFocused();
    await app.choose("Buy again");
  });
  await app.tab("Shopping");
  await expect(app.listRow("4 eggs")).not.toBeChecked();
});

test("a food kept at home waits in a closed group from then on", async ({ app }) => {
  const salt = app.listRow(/sea salt$/);
  const pantry = app.button(/^Check your pantry/i);
  await app.shopFor(SOUP);
  await expect(salt).toBeVisible();
  await expect(pantry).toBeHidden();
  await app.fromMenu("Actions for sea salt", "I keep this at home");

  await app.restart();
  await app.shopFor(CHICKEN);
  await expect(pantry).toHaveAttribute("aria-expanded", "false");
  await expect(salt).toBeHidden();
  await pantry.click();
  await expect(salt).toContainText("2 recipes");
});

test("the list follows the aisle order and units in Settings", async ({ app }) => {
  await app.onRecipe(SOUP, async () => {
    await app.radio("Metric").click();
    await app.press("Add to Shopping List");
  });
  await app.tab("Shopping");
  await expect(app.groupHeadings.first()).toHaveText("Produce");
  await expect(app.listRow("2 tbsp butter")).toBeVisible();

  await app.openFromMore("Settings");
  await app.radio("Metric").click();
  await app.press(/^Pantry and aisle order/);
  await app.press("Move Eggs & Dairy up");
  await app.press("Move Eggs & Dairy up");
  await app.open("/shopping");
  await expect(app.groupHeadings.first()).toHaveText("Eggs & Dairy");
  await expect(app.listRow("30 g butter")).toBeVisible();
  expect(await app.mailBody()).toMatch(/Eggs & Dairy\r\n\[ \] Butter: 30 g.*Produce/s);
});

test("a free-text item is added, edited and deleted", async ({ app, page }) => {
  await app.tab("Shopping");
  await app.press("Add an item");
  await app.press("Add to list");
  await app.sees("Type what you need to buy.");
  await app.choose("Close");

  await app.addItem("2 rolls of Parchment");
  await app.addItem("ice", "Frozen");
  await expect(app.groupHeadings).toHaveText(["Frozen", "Other"]);
  await app.fromMenu("Actions for ice", "Edit");
  await app.textbox("Item").fill("limes");
  await page.getByRole("combobox", { name: "Aisle" }).selectOption("Produce");
  await app.choose("Save");
  await expect(app.groupHeadings).toHaveText(["Produce", "Other"]);

  await app.radio("By Recipe").click();
  await expect(app.groupHeadings).toHaveText(["Other items"]);
  await app.fromMenu("Actions for limes", "Delete");
  await expect(app.listRows).toHaveText(["2 rolls of Parchment"]);
});

test("every removal has Undo, and Clear all asks first", async ({ app }) => {
  const butter = app.listRow("2 tbsp butter");
  await app.shopFor(SOUP);
  await app.radio("By Recipe").click();
  await butter.click();
  const before = await app.mailBody();

  for (const [menu, removal] of [
    ["Actions for butter", "Remove from list"],
    ["List menu", "Clear checked"],
    [`Actions for ${SOUP.title}`, "Remove recipe from list"],
  ]) {
    await app.fromMenu(menu, removal);
    await expect(butter).toBeHidden();
    await app.press("Undo");
    await expect(butter).toBeChecked();
  }
  await app.fromMenu("List menu", "Clear all");
  await app.press("Cancel");
  expect(await app.mailBody()).toBe(before);

  await app.fromMenu("List menu", "Clear all");
  await app.dialog("Clear the whole list?").getByRole("button", { name: "Clear all" }).click();
  await app.sees("Add ingredients from a recipe.");
});

test("with no mail app, E-mail downloads its text", async ({ app, page }) => {
  await app.shopFor(SOUP);
  const file = { name: "shopping-list.txt", text: await app.mailBody() };
  await page.evaluate(() => {
    window.open = () => {
      throw new Error("No mail app");
    };
  });
  expect(await app.fileSavedBy(() => app.fromMenu("List menu", "E-mail"))).toEqual(file);
});

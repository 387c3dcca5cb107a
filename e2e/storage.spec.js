import { expect } from "@playwright/test";
import { driveApp } from "./support/app.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { editRecipe } from "./support/site.js";
import { test } from "./support/test.js";

const NOTES_KEY = "arrowroot.notes";

function fillStorage() {
  for (let size = 2 ** 23, filler = ""; size >= 1; size /= 2) {
    try {
      localStorage.setItem("filler", filler + "x".repeat(size));
      filler += "x".repeat(size);
    } catch (error) {
      if (error.name !== "QuotaExceededError") throw error;
    }
  }
}

const makeRoom = () => localStorage.removeItem("filler");
const store = (page, key, text) =>
  page.evaluate((entry) => localStorage.setItem(...entry), [key, text]);

test("two tabs see and keep each other's changes", async ({ app, context, site }) => {
  await app.visit(SOUP);
  const other = driveApp(await context.newPage(), site.url);
  await other.visit(CHICKEN);
  await app.press("Add to Queue");
  await other.press("Add to Queue");
  await app.writeNote("More sage.");
  await other.writeNote("More thyme.");

  await app.press("Back");
  await app.tab("Queue");
  await expect.poll(app.queueOrder).toEqual([SOUP.title, CHICKEN.title]);
  await other.open("/notes");
  await other.sees("More sage.");
  await other.sees("More thyme.");

  await site.release(editRecipe(SOUP, (soup) => (soup.title = "Golden Soup")));
  await other.open("/settings");
  await other.press("Check for updates");
  await expect.poll(app.queueOrder).toEqual(["Golden Soup", CHICKEN.title]);
});

test.describe("with no room left", () => {
  test("a note stays in its editor until it can be saved", async ({ app, page }) => {
    await app.visit(SOUP);
    await page.evaluate(fillStorage);
    await app.press("Notes");
    await app.textbox("Your note").fill("More sage.");
    await app.press("Save");
    await app.sees("Couldn't save your notes. This device may be out of space.");
    await expect(app.textbox("Your note")).toHaveValue("More sage.");
    expect(await app.text("Note saved").count()).toBe(0);

    await page.evaluate(makeRoom);
    await app.press("Save");
    await app.sees("Note saved");
    await expect(page.getByRole("alert")).toBeHidden();
    await app.restart();
    await app.sees("More sage.");
  });

  test("a change is not confirmed until Retry stores it", async ({ app, page }) => {
    await app.visit(SOUP);
    await page.evaluate(fillStorage);
    await app.press("Add to Queue");
    await expect(page.getByRole("alert")).toContainText("Couldn't save your queue.");
    expect(await app.text("Added to your queue").count()).toBe(0);

    await page.evaluate(makeRoom);
    await app.press("Retry");
    await app.sees("Saved");
    await app.open("/queue");
    await expect(app.queueRow(SOUP)).toBeVisible();
  });

  test("a larger catalog is refused, and the old one stays", async ({ app, page, site }) => {
    const { version } = site;
    await app.open("/settings");
    await page.evaluate(fillStorage);
    await site.release(({ recipes }) => recipes.push({ ...recipes[0], id: "new", title: "New" }));
    await app.press("Check for updates");
    await app.sees("The recipes could not be saved. This device may be out of space.");
    await app.restart();
    await app.sees(`Catalog version ${version}`);
  });
});

test("an unreadable key is set aside for export, and the others load", async ({ app, page }) => {
  const damaged = '{"format":1,"data":[{"text":"More sa';
  await app.recordEverything(SOUP);
  await store(page, NOTES_KEY, damaged);
  await app.restart();
  await expect(page.getByRole("alert")).toContainText(/notes couldn't be read/);
  await expect(app.checkbox("Favorite")).toBeChecked();
  await expect(app.button("Remove from Queue")).toBeVisible();

  await app.writeNote("Less salt.");
  expect((await app.fileSavedBy(() => app.press("Export"))).text).toBe(damaged);
  await app.restart();
  await app.sees("Less salt.");
});

test("a value from a newer release is never written over", async ({ app, page }) => {
  const newer = JSON.stringify({ format: 999, data: { pages: [] } });
  await app.visit(SOUP);
  await store(page, NOTES_KEY, newer);
  await app.restart();
  await expect(page.getByRole("alert")).toContainText("A newer Arrowroot saved your notes.");
  await app.writeNote("Less salt.");
  await app.restart();
  await app.sees("Less salt.");
  expect(await page.evaluate((key) => localStorage.getItem(key), NOTES_KEY)).toBe(newer);
});

test("an unreadable catalog is downloaded again", async ({ app, page, site }) => {
  await app.visit(SOUP);
  await app.press("Add to Queue");
  await store(page, "arrowroot.catalog", "not a catalog");
  await app.restart();
  await expect(app.button("Remove from Queue")).toBeVisible();
  expect(site.requests.filter((path) => path.startsWith("/catalog/v"))).toHaveLength(2);
});

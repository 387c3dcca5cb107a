import { truncate, writeFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

async function restoreFrom({ app, page }, content, { size } = {}) {
  const file = test.info().outputPath("backup.json");
  await writeFile(file, content);
  // Lengthened this way, a file takes no room and no time.
  if (size) await truncate(file, size);
  const choosing = page.waitForEvent("filechooser");
  await app.press("Restore from a backup");
  await (await choosing).setFiles(file);
}

async function backUpEverything(app) {
  await app.recordEverything(SOUP);
  await app.open("/settings");
  return app.fileSavedBy(() => app.press(/^Back up/));
}

test("a recipe opens in the default units, whatever its toggle was left at", async ({ app }) => {
  await app.open("/settings");
  await app.radio("Metric").click();
  await app.open();
  await app.onRecipe(SOUP, async () => {
    await expect(app.ingredient("250 ml coconut milk")).toBeVisible();
    await app.radio("US").click();
    await expect(app.ingredient("1 cup coconut milk")).toBeVisible();
  });
  await app.openRecipe(SOUP.title);
  await expect(app.radio("Metric")).toBeChecked();
});

test("the appearance follows the system until one is chosen", async ({ app, page }) => {
  const expectScheme = (scheme) => expect(page.locator("html")).toHaveCSS("color-scheme", scheme);
  await app.open("/settings");
  await expectScheme("light");
  await page.emulateMedia({ colorScheme: "dark" });
  await expectScheme("dark");
  await app.radio("Light").click();
  await app.restart();
  await expectScheme("light");
});

test("Delete my data asks first, and a backup brings it all back", async ({ app, page }) => {
  const backup = await backUpEverything(app);
  const records = await app.storedRecords();
  expect(backup.name).toBe("arrowroot-backup-2027-01-13.json");

  await app.radio("Metric").click();
  await app.press("Delete my data");
  await expect(app.overlay()).toContainText("Recipes and settings stay.");
  await app.choose("Cancel");
  expect(await app.storedRecords()).toEqual(records);
  await app.fromMenu("Delete my data", "Delete");
  await app.sees("Your data is deleted");
  await app.restart();
  await expect(app.radio("Metric")).toBeChecked();

  await restoreFrom({ app, page }, backup.text);
  await expect(app.overlay()).toContainText("1 favorite, 1 note, 1 queued recipe, 1 cooked meal");
  await app.choose("Cancel");
  expect(JSON.stringify(await app.storedRecords())).not.toContain(SOUP.id);

  await restoreFrom({ app, page }, backup.text);
  await app.choose("Replace");
  await app.sees("Backup restored");
  expect(await app.storedRecords()).toEqual(records);
  await app.visit(SOUP);
  await app.sees("More sage.");
});

test("a wrong, damaged, newer or oversized file changes nothing", async ({ app, page }) => {
  const { text } = await backUpEverything(app);
  const records = await app.storedRecords();

  for (const [file, cause, options] of [
    ["", "not an Arrowroot backup"],
    ['{"recipes": []}', "not an Arrowroot backup"],
    [text.slice(0, -100), "damaged: it was cut short"],
    [text.replace('"More sage."', "7"), "damaged: its notes can't be read"],
    [JSON.stringify({ ...JSON.parse(text), format: 999 }), "from a newer Arrowroot"],
    [Buffer.from(text.replace("sage", "sauté"), "latin1"), "not UTF-8"],
    [text, "too large", { size: 40_000_001 }],
  ]) {
    await restoreFrom({ app, page }, file, options);
    await expect(app.dialog("Can't restore this file")).toContainText(cause);
    await app.choose("OK");
  }
  expect(await app.storedRecords()).toEqual(records);
});

test("Resources are listed by category, with links for the browser", async ({ app, site }) => {
  const resource = site.catalog.resources.findLast(({ url }) => url);
  await app.open();
  await app.openFromMore("Resources");
  await app.radio(resource.category).click();
  await app.sees(resource.description);
  await expect(app.screen).toContainText(resource.whereToFind);
  const link = await app.linkOpenedBy(() => app.press(`Read more about ${resource.name}`));
  expect(link.href).toBe(new URL(resource.url).href);
});

test("About states the policies and the version, and credits lead on", async ({ app, site }) => {
  const author = site.catalog.authors.at(-1);
  await app.open();
  await app.openFromMore("About");
  await app.sees(/^Version \d+\.\d+\.\d+$/);
  await expect(app.groupHeadings).toContainText(["Diet principles", "Sweeteners", "Dairy"]);
  await app.press(new RegExp(`^${author.displayName}`));
  await app.sees(author.introduction);
});

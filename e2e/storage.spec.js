import { readFile } from "node:fs/promises";
import { chromium, expect } from "@playwright/test";
import { fillStorage, readStored, writeStored } from "../dev/browserStorage.js";
import { driveApp } from "./support/app.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { editRecipe } from "./support/site.js";
import { test } from "./support/test.js";

const NOTES_KEY = "arrowroot.notes";

const FORMAT_1 = new URL("../mobile/test/fixtures/format1/storage.json", import.meta.url);

const store = (page, key, text) => writeStored(page, { [key]: text });

test("what 1.0 left in localStorage moves over once, and opens with no host", async ({
  app,
  page,
  site,
}) => {
  const values = JSON.parse(await readFile(FORMAT_1));
  const leaveValues = () => page.evaluate((each) => void Object.assign(localStorage, each), values);
  site.answer("/catalog/", () => {});
  await page.goto(`${site.url}/app.webmanifest`);
  await leaveValues();
  await app.open("/notes");
  await app.sees(/More ginger/);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  await app.open("/settings");
  await app.press("Delete my data");
  await app.choose("Delete");
  await app.sees("Your data is deleted");
  // As a browser would that was killed before it had flushed their removal.
  await leaveValues();
  await app.open("/recipe/soup");
  await app.sees("Butternut Squash Soup");
  await expect(app.text(/More ginger/)).toBeHidden();
});

test("a note that was confirmed outlasts the browser being killed at once", async ({
  site,
  launchOptions,
}, testInfo) => {
  async function startBrowser() {
    const options = { ...launchOptions, serviceWorkers: "block" };
    const browser = await chromium.launchPersistentContext(testInfo.outputPath("profile"), options);
    return { browser, app: driveApp(browser.pages()[0], site.url) };
  }
  const first = await startBrowser();
  const session = await first.browser.browser().newBrowserCDPSession();
  await first.app.visit(SOUP);
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  await first.app.writeNote("More sage.");
  const closed = first.browser.waitForEvent("close");
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
  await closed;

  const second = await startBrowser();
  await second.app.visit(SOUP);
  await second.app.sees("More sage.");
  await second.browser.close();
});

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
    const makeRoom = await fillStorage(page);
    await app.press("Notes");
    await app.textbox("Your note").fill("More sage.");
    await app.press("Save");
    await app.sees(/Couldn't save your notes. This device may be out of space/);
    await expect(app.textbox("Your note")).toHaveValue("More sage.");
    expect(await app.text("Note saved").count()).toBe(0);

    await makeRoom();
    await app.press("Save");
    await app.sees("Note saved");
    await expect(page.getByRole("alert")).toBeHidden();
    await app.restart();
    await app.sees("More sage.");
  });

  test("a change is not confirmed until Retry stores it", async ({ app, page }) => {
    await app.visit(SOUP);
    const makeRoom = await fillStorage(page);
    await app.press("Add to Queue");
    await expect(page.getByRole("alert")).toContainText("Couldn't save your queue.");
    expect(await app.text("Added to your queue").count()).toBe(0);

    await makeRoom();
    await app.press("Retry");
    await app.sees("Saved");
    await app.open("/queue");
    await expect(app.queueRow(SOUP)).toBeVisible();
  });

  test("a larger catalog is refused, and the old one stays", async ({ app, page, site }) => {
    const { version } = site;
    await app.open("/settings");
    await fillStorage(page);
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
  await app.restart();
  expect((await app.fileSavedBy(() => app.press("Export"))).text).toBe(damaged);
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
  expect(await readStored(page, NOTES_KEY)).toBe(newer);
});

test("an unreadable catalog is downloaded again", async ({ app, page, site }) => {
  await app.visit(SOUP);
  await app.press("Add to Queue");
  await store(page, "arrowroot.catalog", "not a catalog");
  await app.restart();
  await expect(app.button("Remove from Queue")).toBeVisible();
  expect(site.requests.filter((path) => path.startsWith("/catalog/v"))).toHaveLength(2);
});

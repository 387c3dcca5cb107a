// The published pages, and the way to them from the app.
import { expect } from "@playwright/test";
import { setTextSize } from "../dev/chromium.js";
import { violationsOn } from "./support/axe.js";
import { findMisfits } from "./support/findMisfits.js";
import { LOAF, PICCATA, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const PRINT_BATCHES = 4;
const BLANK_PICTURE = '<svg xmlns="http://www.w3.org/2000/svg"/>';

const addressOf = (site, { id }) => site.url + site.catalog.recipePageUrl.replace("{id}", id);
const shownText = (page) => page.getByRole("main").innerText();

async function sharedText(page, app) {
  await page.evaluate(() => {
    navigator.share = async ({ text }) => (window.sharedText = text);
  });
  await app.button("Share").click();
  return (await page.waitForFunction(() => window.sharedText)).jsonValue();
}

test("Share sends the recipe as chosen, with a link to its page", async ({ page, app, site }) => {
  await app.visit(SOUP);
  await app.radio("8 servings").click();
  await app.radio("Metric").click();
  await app.swapSwitch.click();
  const text = await sharedText(page, app);
  expect(text).toContain("Serves 8, made with coconut oil");
  expect(text).toContain("• 500 ml coconut milk");
  expect(text).not.toMatch(/\bbutter\b|°F|dairy/);

  const link = text.split("\n").at(-1);
  expect(link).toBe(addressOf(site, SOUP));
  await page.goto(link);
  await expect(app.heading(SOUP.title)).toBeVisible();
});

test("Share sends no link for a catalog that has no pages", async ({ page, app, site }) => {
  await site.release((catalog) => delete catalog.recipePageUrl);
  await app.visit(SOUP);
  const text = await sharedText(page, app);
  expect(text).toContain("• 2 tbsp butter");
  expect(text).not.toContain("http");
});

test.describe("with scripts off", () => {
  test.use({ javaScriptEnabled: false });

  test("a page switches its units and fat, and prints as chosen", async ({ page, site }) => {
    const author = site.catalog.authors.find(({ id }) => id === site.recipe(SOUP).authorId);
    await page.goto(site.url + author.siteUrl);
    await page.getByRole("link", { name: SOUP.title }).click();
    await expect(page).toHaveURL(addressOf(site, SOUP));
    expect(await shownText(page)).toMatch(/2 tbsp\s+butter.*Contains: dairy/s);

    await page.getByRole("radio", { name: "Metric" }).check();
    await page.getByRole("radio", { name: "Coconut oil" }).check();
    await page.emulateMedia({ media: "print" });
    const text = await shownText(page);
    expect(text).toMatch(/made with coconut oil.*250 ml.*Contains: coconut/s);
    expect(text).not.toMatch(/the butter\b|°F|Contains: dairy/);
  });
});

for (const [colorScheme, width] of [
  ["light", 320],
  ["dark", 1280],
]) {
  test.describe(`${colorScheme}, at ${width}`, () => {
    test.use({ colorScheme, viewport: { width, height: 800 } });

    test("pages are accessible, and fit the width", async ({ page, site }) => {
      const main = site.catalog.recipes.find(({ serveWith }) => serveWith?.length > 0);
      for (const address of [
        site.url + site.catalog.authors[0].siteUrl,
        ...[SOUP, LOAF, main].map((recipe) => addressOf(site, recipe)),
      ]) {
        await page.goto(address);
        for (const summary of await page.locator("summary").all()) await summary.click();
        expect(await violationsOn(page), address).toEqual([]);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
      }
    });
  });
}

test("pages fit a phone with text at 200%", async ({ page, site }) => {
  await setTextSize(page, 200);
  for (const address of [
    site.url + site.catalog.authors[0].siteUrl,
    ...[SOUP, LOAF, PICCATA].map((recipe) => addressOf(site, recipe)),
  ]) {
    await page.goto(address);
    const misfits = await page.getByRole("main").evaluate(findMisfits);
    // That check looks for a list to scroll, and here it is the window that scrolls.
    expect(
      misfits.filter((each) => !each.startsWith("out of reach")),
      address,
    ).toEqual([]);
  }
});

for (let batch = 0; batch < PRINT_BATCHES; batch += 1) {
  test(`each recipe of batch ${batch + 1} prints on one sheet`, async ({ page, site }) => {
    test.slow();
    // A picture's box has a fixed size, and a real one would be slow to put in a PDF.
    site.answer("/catalog/images/", (response) => response.type("svg").send(BLANK_PICTURE));
    const recipes = site.catalog.recipes.filter((_, index) => index % PRINT_BATCHES === batch);
    for (const recipe of recipes) {
      await page.goto(addressOf(site, recipe));
      for (const format of ["Letter", "A4"]) {
        const sheets = String(await page.pdf({ format })).match(/\/Type \/Page\b/g);
        expect.soft(sheets, `${recipe.id} on ${format}`).toHaveLength(1);
      }
    }
  });
}

import { expect } from "@playwright/test";
import { CHICKEN, LOAF, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const NO_MATCH = "No recipes match — clear a filter.";

test("avoiding coconut hides its milk, and outlasts a restart", async ({ app, page }) => {
  await app.open();
  await app.press("Filters");
  await app.overlay().getByRole("checkbox", { name: "Soup" }).click();
  await app.press("Avoid an ingredient");
  await page.getByRole("searchbox", { name: "Search all ingredients" }).fill("coco");
  await app.checkbox(/^Coconut Covers/).click();
  await app.choose("Done");
  await app.choose(/^Show /);

  await app.restart();
  await expect(app.checkbox("Soup")).not.toBeChecked();
  await app.search(SOUP.title);
  await app.sees(NO_MATCH);
  await app.press("Remove filter: No coconut");
  await expect(app.cards).toContainText([SOUP.title]);
});

test("Clear takes the diet and the filters, and Undo brings both back", async ({ app, site }) => {
  const showButton = app.button(/^Show /);
  await app.open();
  await app.setFilters("Nut-free", "Freezable");
  await app.press("Filters, 2 active");
  const narrowed = await showButton.innerText();

  await app.press("Clear");
  await app.sees("0 active");
  await expect(showButton).toHaveText(`Show ${site.catalog.recipes.length} recipes`);
  await app.press("Undo");
  await app.sees("2 active");
  await expect(showButton).toHaveText(narrowed);
});

test("an empty result offers the filter that is in the way, but never the diet", async ({
  app,
}) => {
  await app.open();
  await app.setFilters("Nut-free", "Dessert");
  await app.search(SOUP.title);
  await app.sees(NO_MATCH);
  await app.press("Remove Dessert (1 recipe)");
  await expect(app.cards).toContainText([SOUP.title]);

  await app.search(LOAF.title);
  await app.sees(NO_MATCH);
  await expect(app.button(/^Remove .*\(/)).toBeHidden();
});

test("typing keeps the focus while the results change under it", async ({ app, page }) => {
  await app.open();
  await page.getByRole("searchbox").click();
  await page.keyboard.type("shallotz");
  await app.sees(NO_MATCH);
  await page.keyboard.press("Backspace");
  await expect(app.cards.filter({ hasText: CHICKEN.title })).toContainText("With shallot");
  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("Browse is where it was left after a look at a recipe", async ({ app, page }) => {
  await app.open();
  await app.cards.first().hover();
  const [firstName] = await app.drawnCards();
  await page.mouse.wheel(0, 3000);
  await expect(app.button(firstName)).toBeHidden();
  const card = app.button((await app.drawnCards())[0]);
  await card.click();

  await app.press("Back");
  await expect(card).toBeInViewport();
});

test("a recipe that conflicts with the diet warns wherever it is kept", async ({ app }) => {
  await app.open("/settings/diet");
  await app.checkbox("Nut-free").click();
  await app.visit(LOAF);
  await app.sees("Not nut-free");
  await app.checkbox("Favorite").click();
  await app.press("Add to Queue");
  await app.press("Back");

  await app.tab("Queue");
  await expect(app.queueRow(LOAF)).toContainText("Not nut-free");
  await app.openFromMore("Favorites");
  await expect(app.screen).toContainText(new RegExp(`Favorites.*${LOAF.title}.*Not nut-free`));
});

test("the credit opens the author's page, and the author is a filter", async ({ app, site }) => {
  const { authors, recipes } = site.catalog;
  const author = authors.find(({ id }) => id === site.recipe(CHICKEN).authorId);
  const own = recipes.filter(({ authorId }) => authorId === author.id);
  await app.visit(CHICKEN);
  await app.press(`by ${author.displayName}`);
  await app.sees(author.introduction);
  const link = await app.linkOpenedBy(() => app.press(`Visit ${author.siteName}`));
  expect(link.href).toBe(site.url + author.siteUrl);
  const onTheirPage = await app.everyCard(own.length);

  await app.open();
  await app.setFilters(author.displayName);
  await expect(app.resultCount).toHaveText(`${own.length} of ${recipes.length} recipes`);
  await expect(app.cards.filter({ hasNotText: author.displayName })).toHaveCount(0);
  expect(new Set(await app.everyCard(own.length))).toEqual(new Set(onTheirPage));
});

test("an allergy never leaves the diet without a way back", async ({ app }) => {
  await app.open();
  await app.setFilters("Nut-free");
  await app.press("Remove filter: Nut-free");
  await app.sees("“Nut-free” is no longer in your household's diet");
  await app.press("Undo");

  await app.press("Filters, 1 active");
  await app.press("Clear");
  await app.overlay().getByRole("checkbox", { name: "Dessert" }).click();
  await app.choose(/^Show /);
  await app.sees("Your household's diet was cleared too");
  await app.press("Undo");
  await expect(app.button("Remove filter: Nut-free")).toBeVisible();
  await expect(app.checkbox("Dessert")).toBeChecked();
});

test("a list made before the diet was set warns of the conflict", async ({ app }) => {
  await app.open();
  await app.shopFor(LOAF);
  await app.tab("Browse");
  await app.setFilters("Nut-free");
  await app.tab("Shopping");
  await app.sees(`${LOAF.title} Not nut-free`);
});

import { expect } from "@playwright/test";
import { CHICKEN, LOAF, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const NO_MATCH = "No recipes match — clear a filter.";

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
  await app.settle();
  const card = app.button((await app.drawnCards())[0]);
  await card.click();

  await app.press("Back");
  await expect(card).toBeInViewport();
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
  const onTheirPage = await app.everyCard();
  expect(onTheirPage).toHaveLength(own.length);

  await app.open();
  await app.setFilters(author.displayName);
  await expect(app.resultCount).toHaveText(`${own.length} of ${recipes.length} recipes`);
  await expect(app.cards.filter({ hasNotText: author.displayName })).toHaveCount(0);
  expect(new Set(await app.everyCard())).toEqual(new Set(onTheirPage));
});

test("a slip shows what was meant at once, and things to use up find a use", async ({
  app,
  page,
}) => {
  await app.open();
  await app.search("zuchini");
  await app.sees(NO_MATCH);
  await expect(app.cards.first()).toContainText("Zucchini");
  await expect(app.cards.first()).toBeInViewport({ ratio: 1 });
  await app.press("Did you mean zucchini?");
  await expect(page.getByRole("searchbox")).toHaveValue("zucchini");
  await expect(app.text(NO_MATCH)).toBeHidden();

  await app.search("cabbage chicken thighs");
  await app.sees(NO_MATCH);
  await expect(app.cards.filter({ hasText: "Has 2 of your 3" }).first()).toBeVisible();
  await expect(app.cards.filter({ hasText: "cabbage" }).first()).toBeInViewport();
});

test("a card is queued at the household's size and fat, and shows that it is", async ({ app }) => {
  const queued = app.checkbox(`Queue ${SOUP.title}`);
  await app.open("/settings/diet");
  await app.press("More servings");
  await app.press("More servings");
  await app.addPerson("Partner", "Dairy-free");
  await app.press("Back");
  await app.search(SOUP.title);
  await queued.click();
  await expect
    .poll(async () => JSON.stringify(await app.storedRecords()))
    .toMatch(/"servings":6,"fat":"[a-z-]+"/);

  await app.restart();
  await app.search(SOUP.title);
  await expect(queued).toBeChecked();
  await queued.click();
  await expect(queued).not.toBeChecked();
  await app.press("Undo");
  await expect(queued).toBeChecked();
});

test("the first screen leads to the kitchens and Favorites, and invites only once", async ({
  app,
  site,
}) => {
  const [{ displayName, tagline }] = site.catalog.authors;
  const kitchen = app.button(`${displayName}: ${tagline}`);
  const invitation = app.text("Who do you cook for?");
  await app.open();
  await kitchen.click();
  await expect(app.heading(displayName)).toBeVisible();
  await app.press("Back");
  await app.press("Favorites");
  await app.sees("Star a recipe to keep it here.");
  await app.press("Back");

  await app.checkbox("Main").click();
  await expect(kitchen.or(invitation)).toHaveCount(0);
  await app.checkbox("Main").click();
  await app.press("Dismiss the invitation");
  await expect(invitation).toBeHidden();
  await app.restart();
  await expect(kitchen).toBeVisible();
  await expect(invitation).toBeHidden();
});

test("every active filter is in view, and a tap removes it", async ({ app }) => {
  const filters = ["Nut-free", "Egg-free", "Nightshade-free", "Sweetener-free", "Portable"];
  await app.open();
  await app.setFilters(...filters, "Condiment");
  await expect(app.checkbox("Condiment")).toBeInViewport({ ratio: 1 });
  for (const name of filters) {
    await expect(app.button(`Remove filter: ${name}`)).toBeInViewport({ ratio: 1 });
  }
  await app.press("Remove filter: Egg-free");
  await app.checkbox("Breakfast").click();
  await expect(app.checkbox("Condiment")).toBeInViewport({ ratio: 1 });
  await expect(app.button("Filters, 6 active")).toBeVisible();
});

test("matches that someone cannot eat are counted, and a tap shows them marked", async ({
  app,
}) => {
  const marked = app.cards.filter({ hasText: "Not for Youngest" });
  await app.open("/settings/diet");
  await app.addPerson("Youngest", "Nut-free", "Egg-free");
  await app.press("Back");
  await app.search("courgette");
  await expect(app.cards.first()).toContainText("Nut-freeEgg-free");
  await expect(app.heading(/^\d+ more do(es)?n't fit your household$/)).toBeVisible();
  await expect(marked).toHaveCount(0);

  await app.press("Show recipes that don't fit");
  await expect(marked.first()).toBeInViewport({ ratio: 1 });
  await app.search(LOAF.title);
  await app.sees(NO_MATCH);
  await app.sees("Found 1 recipe, but it doesn't fit your household");
  await expect(app.cards).toHaveCount(0);
});

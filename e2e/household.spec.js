import { expect } from "@playwright/test";
import { LOAF, PANCAKES, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const NO_MATCH = "No recipes match — clear a filter.";

/** Starts on the Household screen, adds each `[name, ...flags]` and goes on to Browse. */
async function setUp(app, ...people) {
  await app.open("/settings/diet");
  for (const person of people) await app.addPerson(...person);
  await app.press("Back");
}

const countText = ({ catalog: { recipes } }, ...flags) => {
  const fitting = recipes.filter(({ freeOf }) => flags.every((flag) => freeOf[flag]));
  return `${fitting.length} of ${recipes.length} recipes`;
};

const searchFoods = (app, text) => app.overlay().getByRole("searchbox").fill(text);

test("five servings and a nut- and egg-free child take nine taps", async ({ app, site }) => {
  await app.open();
  await app.press(/^Who do you cook for/);
  await app.press("More servings");
  await app.press("More servings");
  await app.sees("5");
  await app.press("Add a person");
  await app.press("Child");
  await app.checkbox("Nut-free").click();
  await app.checkbox("Egg-free").click();
  await app.choose("Save");
  await app.press("Back");

  await app.restart();
  await expect(app.resultCount).toHaveText(countText(site, "nut", "egg"));
  await expect(app.button(/^Who do you cook for/)).toBeHidden();
  await app.visit(PANCAKES);
  await expect(app.radio("6 servings")).toBeChecked();
  await app.sees(/^Not for Child: .*egg/);
  await app.visit(LOAF);
  await expect(app.radio(`${site.recipe(LOAF).baseServings} servings`)).toBeChecked();
});

test("Clear takes the filters, with Undo, and never a child's allergy", async ({ app, site }) => {
  await setUp(app, ["Youngest", "Nut-free"]);
  await app.setFilters("Egg-free", "Freezable");
  await app.press("Filters, 2 active");
  await app.press("Clear");
  await app.sees("0 active");
  await app.press("Undo");
  await app.sees("2 active");
  await app.press("Clear");
  await expect(app.overlay()).toContainText("Youngest: nut-free");
  // A later choice ends the offer, even once that choice is taken back.
  await app.checkbox("Portable").check();
  await app.checkbox("Portable").uncheck();
  await expect(app.button("Undo")).toBeHidden();
  await app.choose(/^Show /);
  await expect(app.resultCount).toHaveText(countText(site, "nut"));

  await app.search(LOAF.title);
  await app.sees(NO_MATCH);
  await expect(app.button(/^Remove /)).toBeHidden();
});

test("one tap keeps the free-of filters for the household", async ({ app, site }) => {
  await app.open();
  await app.setFilters("Nut-free");
  await app.restart();
  await app.press("Filters, 1 active");
  await app.press("Keep for my household");
  await app.sees("0 active");
  await app.press(/^Your household Everyone: nut-free/);
  await app.sees(`${countText(site, "nut")} fit everyone`);
  await expect(app.overlay()).toBeHidden();
});

test("an author's page marks the recipes that someone cannot eat", async ({ app, site }) => {
  const { authorId } = site.recipe(PANCAKES);
  const own = site.catalog.recipes.filter((recipe) => recipe.authorId === authorId);
  await setUp(app, ["Youngest", "Egg-free"]);
  await app.open(`/author/${authorId}`);
  const cards = await app.everyCard();
  expect(cards).toHaveLength(own.length);
  expect(cards.filter((card) => card.includes("Not for Youngest: "))).toHaveLength(
    own.filter(({ freeOf }) => !freeOf.egg).length,
  );
});

test("a warning names the food, and where it hides", async ({ app, site }) => {
  const hasOnion = ({ families }) => families?.includes("onion");
  const onlyInBroth = site.catalog.recipes.find(
    ({ ingredients }) =>
      `${ingredients.filter(hasOnion).map(({ name }) => name)}` === "chicken bone broth",
  );
  await app.open("/settings/diet");
  await app.press(/^Everyone/);
  await app.checkbox("FODMAP-free").click();
  await app.press("Avoid an ingredient");
  await searchFoods(app, "onions");
  await app.overlay().getByRole("checkbox").first().click();
  await app.choose("Done");
  await app.choose("Save");
  await app.visit(onlyInBroth);
  await app.sees(/^Not FODMAP-free: .*chicken bone broth.*\. Has onion, in the broth$/);
});

test("avoiding nuts takes the whole class, and stopping can be undone", async ({ app, site }) => {
  const nuts = app.overlay().getByRole("checkbox").first();
  await app.open();
  await app.press("Filters");
  await app.press("Avoid an ingredient");
  await searchFoods(app, "nuts");
  await expect(nuts).toHaveText(/^NutsCovers .*almond/);
  await nuts.check();
  await nuts.uncheck();
  await app.sees("“Nut-free” is no longer in your household's diet");
  await app.press("Undo");
  await expect(nuts).toBeChecked();
  await app.choose("Done");
  await app.choose(/^Show /);
  await expect(app.resultCount).toHaveText(countText(site, "nut"));
});

test("someone who is not eating is left out of Browse alone, until a restart", async ({ app }) => {
  await setUp(app, ["Youngest", "Nut-free"]);
  await app.press("Household: Fits everyone");
  await app.checkbox(/^Youngest/).click();
  await app.choose(/^Show /);
  await expect(app.button("Household: Without Youngest")).toBeVisible();
  await app.search(LOAF.title);
  await expect(app.cards.filter({ hasText: LOAF.title })).toContainText("Not for Youngest");
  await app.restart();
  await expect(app.button("Household: Fits everyone")).toBeVisible();
});

test("a person can be renamed, and removed with Undo", async ({ app }) => {
  await app.open("/settings/diet");
  await app.addPerson("Child", "Dairy-free");
  await app.press("Child Dairy-free with swaps");
  await app.textbox("Name").fill(" ");
  await app.press("Save");
  await app.sees(/^Type a name/);
  await app.textbox("Name").fill("Eldest");
  await app.choose("Save");

  await app.press(/^Eldest/);
  await app.choose("Remove Eldest");
  await expect(app.button(/^Eldest/)).toBeHidden();
  await app.press("Undo");
  await expect(app.button("Eldest Dairy-free with swaps")).toBeVisible();
});

for (const width of [320, 390]) {
  test(`ticking an allergy moves no other, at ${width} wide`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 844 });
    await app.open("/settings/diet");
    await app.press(/^Everyone/);
    await app.checkbox("Nut-free").waitFor();
    await app.settle();
    const chips = await app.checkbox(/-free$/).all();
    const places = () => Promise.all(chips.map((chip) => chip.boundingBox()));
    const before = await places();
    for (const chip of chips) await chip.check();
    expect(await places()).toEqual(before);
  });
}

test("several warnings fold into one line above the shopping list", async ({ app }) => {
  for (const recipe of [PANCAKES, LOAF]) {
    await app.visit(recipe);
    await app.press("Add to Shopping List");
  }
  await setUp(app, ["Youngest", "Egg-free"]);
  await app.tab("Shopping");
  await app.sees("2 recipes don't fit your household");
  const warnings = app.screen.getByText(/Not for Youngest: egg/);
  await expect(warnings).toHaveCount(0);
  await app.press("Show the warnings");
  await expect(warnings).toHaveCount(2);
});

test("a recipe warns wherever it was kept before the allergy was known", async ({ app }) => {
  await app.recordEverything(PANCAKES);
  await setUp(app, ["Youngest", "Egg-free"]);
  for (const tab of ["Queue", "Shopping", "History"]) {
    await app.tab(tab);
    await app.sees(/Not for Youngest: egg/);
  }
  await app.open("/favorites");
  await app.sees("Not for Youngest: egg");
});

test("a favorite is dairy-free with its swap or warns of its butter, never both", async ({
  app,
}) => {
  await setUp(app, ["Partner", "Dairy-free"]);
  await app.visit(SOUP);
  await app.checkbox("Favorite").click();
  await app.press("Back");
  await app.press("Favorites");
  const favorite = app.screen.getByRole("group", { name: SOUP.title });
  await expect(favorite).toContainText("Dairy-free with swap");
  await expect(favorite).not.toContainText("Not for");

  await favorite.getByRole("button").first().click();
  await app.swapSwitch.click();
  await app.press("Add to Queue");
  await app.press("Back");
  await expect(favorite).toContainText("Not for Partner: butter (dairy)");
  await expect(favorite).not.toContainText("Dairy-free");
});

test.describe("in Australia", () => {
  test.use({ locale: "en-AU" });

  test("a fresh install is metric, with southern seasons", async ({ app }) => {
    await app.open("/settings");
    await expect(app.radio("Metric")).toBeChecked();
    await expect(app.radio("Southern")).toBeChecked();
  });
});

import { checkCatalog } from "@arrowroot/recipe-rules";
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { test } from "node:test";
import { createDesk, MONDAY, TUESDAY } from "./support/content.js";

test("a first publish writes a catalog that the phone accepts", async (t) => {
  const desk = createDesk(t);
  const { notices } = await desk.publish({ now: MONDAY });
  const catalog = desk.catalog();
  assert.deepEqual(desk.manifest(), {
    version: catalog.version,
    publishedAt: MONDAY.toJSON(),
    recipeCount: 1,
  });
  assert.deepEqual(checkCatalog(catalog, desk.manifest()), []);
  assert.equal(catalog.recipes[0].imageUrl, "");
  assert.deepEqual(notices, [{ title: "No picture yet", names: ["carrot-soup"] }]);
  assert.deepEqual(catalog.resources, [
    {
      id: "duck-fat",
      category: "Fats",
      name: "Duck Fat",
      description: "For roasting. The label should list nothing else.",
      whereToFind: "Butchers.",
      url: null,
    },
  ]);
});

test("retyping a recipe without changing it takes no new version", async (t) => {
  const desk = createDesk(t);
  const { manifest } = await desk.publish({ now: MONDAY });
  desk.writeRecipe("carrot-soup", { courses: "Soup" });
  assert.equal((await desk.publish({ now: TUESDAY })).isNewVersion, false);
  assert.deepEqual(desk.manifest(), manifest);
});

test("only a changed recipe gets a new date, and the old version stays as it was", async (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("stew");
  await desk.publish({ now: MONDAY });
  const address = desk.catalogAddress();
  const first = desk.published(address);
  desk.writeRecipe("stew", { cook: 25 });
  await desk.publish({ now: TUESDAY });
  const dates = desk.catalog().recipes.map(({ updatedAt }) => updatedAt);
  assert.deepEqual(dates, [MONDAY.toJSON(), TUESDAY.toJSON()]);
  assert.deepEqual(desk.published(address), first);
});

test("publishing tells what was added, removed and lost", async (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("stew");
  await desk.publish();
  desk.remove("recipes/stew.yaml");
  desk.writeRecipe("mash");
  desk.writeRecipe("carrot-soup", {
    sizes: [4, 8, 12],
    ingredients: ["2 tbsp butter", "1 cup walnuts"],
    steps: ["Fry the walnuts in the butter."],
  });
  const { changes } = await desk.publish();
  assert.deepEqual(
    changes.map(({ title, names }) => `${title}: ${names}`),
    [
      "Changed recipes: carrot-soup",
      "No longer nut-free: carrot-soup",
      "Now contains nut: carrot-soup",
      "No longer offered for 2: carrot-soup",
      "Lost a swap: carrot-soup",
      "Added recipes: mash",
      "Removed recipes: stew",
      "Changed authors: corner-kitchen",
    ],
  );
});

test("content with a problem writes nothing", async (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("stew", { description: "Good over rice." });
  await assert.rejects(desk.publish(), /stew\.yaml:3: The diet rules out 'rice'/);
  assert.equal(existsSync(desk.outDir), false);
});

for (const action of ["download", "store"]) {
  test(`a catalog too large for a phone to ${action} is refused`, async (t) => {
    const desk = createDesk(t);
    await desk.publish();
    desk.writeRecipe("stew");
    const limits = { download: Infinity, store: Infinity, [action]: 500 };
    await assert.rejects(
      desk.publish({ limits }),
      new RegExp(`to ${action}, and a phone takes 500`),
    );
    assert.equal(desk.manifest().recipeCount, 1);
  });
}

test("a contributor with no site gets a page on which all text stays text", async (t) => {
  const desk = createDesk(t);
  const words = `<script>"&bcc=% مطبخ 🍋`;
  desk.write("authors.yaml", JSON.stringify([{ id: "ours", name: words, introduction: words }]));
  desk.writeRecipe("carrot-soup", { author: "ours", title: words });
  await desk.publish();
  const [{ siteUrl, displayName }] = desk.catalog().authors;
  const page = String(desk.published(siteUrl));
  assert.equal(displayName, words);
  assert.match(siteUrl, /^\/catalog\/authors\/ours-\w+\.html$/);
  assert.doesNotMatch(page, /<script/);
  assert.match(page, /<h3 dir="auto">&lt;script&gt;&quot;&amp;bcc=% مطبخ 🍋<\/h3>/);
});

test("a contributor's own site is linked as it is", async (t) => {
  const desk = createDesk(t);
  await desk.publish();
  const { siteName, siteUrl } = desk.catalog().authors[1];
  assert.deepEqual([siteName, siteUrl], ["Hill Bakery's journal", "https://example.com/hill"]);
});

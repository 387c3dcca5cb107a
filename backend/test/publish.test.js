import { checkCatalog } from "@arrowroot/recipe-rules";
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { CLI, createDesk, picture } from "./support/content.js";

const MONDAY = new Date("2027-03-01T09:00:00Z");
const TUESDAY = new Date("2027-03-02T09:00:00Z");

test("a first publish writes a catalog that the phone accepts", async (t) => {
  const desk = createDesk(t);
  const { notices } = await desk.publish({ now: MONDAY });
  const catalog = desk.catalog();
  assert.deepEqual(desk.manifest(), { version: 1, publishedAt: MONDAY.toJSON(), recipeCount: 1 });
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
  const first = desk.published("/catalog/v1.json");
  desk.writeRecipe("stew", { cook: 25 });
  await desk.publish({ now: TUESDAY });
  const dates = desk.catalog().recipes.map(({ updatedAt }) => updatedAt);
  assert.deepEqual(dates, [MONDAY.toJSON(), TUESDAY.toJSON()]);
  assert.deepEqual(desk.published("/catalog/v1.json"), first);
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
    ],
  );
});

test("a rollback is the old content under a higher number", async (t) => {
  const desk = createDesk(t);
  for (const cook of [20, 99, 20]) {
    desk.writeRecipe("carrot-soup", { cook });
    await desk.publish();
  }
  assert.deepEqual([desk.manifest().version, desk.catalog().recipes[0].cookMin], [3, 20]);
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
    assert.equal(desk.manifest().version, 1);
  });
}

test("a damaged manifest stops publishing, and losing it does not restart the count", async (t) => {
  const desk = createDesk(t);
  const manifestFile = path.join(desk.outDir, "catalog/manifest.json");
  await desk.publish();
  writeFileSync(manifestFile, "{");
  await assert.rejects(desk.publish(), /manifest\.json: This published file cannot be read/);
  rmSync(manifestFile);
  assert.equal((await desk.publish()).manifest.version, 2);
});

test("two publishers at once never share a number", async (t) => {
  const [desk, other] = [createDesk(t), createDesk(t)];
  other.writeRecipe("stew");
  const results = await Promise.all([desk.publish(), other.publish({ outDir: desk.outDir })]);
  assert.deepEqual(results.map(({ manifest }) => manifest.version).sort(), [1, 2]);
  assert.deepEqual(checkCatalog(desk.catalog(), desk.manifest()), []);
});

function publishUntilKilled({ contentDir, outDir }, renames) {
  const preload = new URL("support/dieAtRename.js", import.meta.url).href;
  const args = ["--import", preload, CLI, "publish", "--content", contentDir, "--out", outDir];
  return spawnSync(process.execPath, args, { env: { ...process.env, DIE_AT_RENAME: renames } });
}

function assertServedWhole(desk, title) {
  const catalog = desk.catalog();
  const [recipe] = catalog.recipes;
  assert.deepEqual(checkCatalog(catalog, desk.manifest()), []);
  assert.equal(recipe.title, title);
  for (const address of [recipe.imageUrl, recipe.thumbnailUrl, catalog.authors[0].siteUrl]) {
    assert.ok(desk.published(address).length > 0);
  }
}

test("killed before any file lands, publishing leaves the last version whole", async (t) => {
  let kills = 0;
  for (; ; kills += 1) {
    const desk = createDesk(t);
    const edit = async (title) => {
      desk.writeRecipe("carrot-soup", { title });
      desk.write("pictures/carrot-soup.png", await picture(title, 40, 30).png().toBuffer());
    };
    await edit("red");
    await desk.publish();
    await edit("green");
    if (publishUntilKilled(desk, kills + 1).signal !== "SIGKILL") {
      assertServedWhole(desk, "green");
      break;
    }
    assertServedWhole(desk, "red");

    const leftBehind = readdirSync(path.join(desk.outDir, "catalog"));
    // Ages the dead publisher's lock, to save waiting for it to go stale.
    utimesSync(path.join(desk.outDir, "catalog.lock"), 0, 0);
    await edit("blue");
    const { manifest } = await desk.publish();
    assert.ok(!leftBehind.includes(`v${manifest.version}.json`), "a number was used again");
    assertServedWhole(desk, "blue");
  }
  assert.equal(kills, 7, "two pictures, a page, three forms of the catalog, and the manifest");
});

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

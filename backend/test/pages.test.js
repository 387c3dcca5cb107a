import assert from "node:assert/strict";
import { readdirSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { html } from "../src/publish/pages/html.js";
import { recipePage } from "../src/publish/pages/recipePage.js";
import { createDesk, picture, TUESDAY } from "./support/content.js";
import { startHost } from "./support/host.js";

const ORIGIN = "https://recipes.test";
const WITH_NUTS = { ingredients: ["1 cup walnuts"], steps: ["Toast the walnuts."] };

const dataOf = (page) => JSON.parse(page.match(/ld\+json">(.*?)<\/script>/s)[1]);

function filesOf({ outDir }) {
  return readdirSync(outDir, { recursive: true })
    .map((name) => [name, statSync(path.join(outDir, name))])
    .filter(([, stats]) => stats.isFile())
    .map(([name, { ino, mtimeMs }]) => [name, ino, mtimeMs]);
}

test("the template escapes all but its own results", () => {
  for (const [value, text] of [
    [`<a href="x">'&`, "&lt;a href=&quot;x&quot;&gt;&#39;&amp;"],
    [["<", html`<b>${">"}</b>`, 0, null, false, undefined], "&lt;<b>&gt;</b>0"],
    [{ text: "</script>&" }, String.raw`{"text":"\u003c/script\u003e\u0026"}`],
  ]) {
    assert.equal(html`${value}`.text, text);
  }
});

test("every text of a recipe stays text, on its page and in its data", async (t) => {
  const desk = createDesk(t);
  await desk.publish();
  const words = `</script><!--<i x="'&amp; $& مطبخ 🍋`;
  const filled = (fields) => Object.fromEntries(fields.split(" ").map((field) => [field, words]));
  const [soup] = desk.catalog().recipes;
  const food = { ...soup.ingredients[1], ...filled("name plural note buyingNote foodId") };
  const line = { ...food, ...filled("group standInNote"), isNoteVital: true };
  const recipe = {
    ...soup,
    ...filled("title description servingNote keeping cookerNote imageUrl thumbnailUrl"),
    tags: [words],
    cautions: [words],
    source: filled("name url"),
    ingredients: [{ ...line, swaps: [food], standIns: [{ ...food, allergens: [] }] }],
    steps: [filled("textUS textMetric")],
  };
  const page = recipePage(recipe, { author: filled("displayName siteUrl"), sides: [recipe] });
  assert.doesNotMatch(page, /<i x|<!--|x="'/);
  assert.equal(page.match(/<\/script/g).length, 1);
  const { name, keywords, author, recipeInstructions } = dataOf(page);
  assert.deepEqual([name, keywords, author.name, recipeInstructions[0].text], Array(4).fill(words));
});

test("a page credits its source and keeps its headings, and its author's links to it", async (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("carrot-soup", {
    ...WITH_NUTS,
    source: { name: "Hill", url: "https://hill.test/?a=1&b=2" },
    ingredients: ["For the topping:", "1 cup walnuts"],
  });
  await desk.publish();
  const { authors, recipePageUrl } = desk.catalog();
  const address = recipePageUrl.replace("{id}", "carrot-soup");
  assert.ok(desk.published(authors[0].siteUrl).includes(`href="${address}"`));
  for (const part of [
    'href="https://hill.test/?a=1&amp;b=2">Hill<',
    `href="${authors[0].siteUrl}"`,
    'href="arrowroot://recipe/carrot-soup"',
    ">For the topping</h3>",
    "Contains: tree nuts",
  ]) {
    assert.ok(desk.published(address).includes(part), part);
  }
});

test("an origin makes the data's addresses whole, and takes no new version", async (t) => {
  const desk = createDesk(t);
  desk.write("pictures/carrot-soup.png", await picture("red").png().toBuffer());
  await desk.publish();
  const [{ imageUrl }] = desk.catalog().recipes;
  assert.equal(dataOf(desk.page("carrot-soup")).image, imageUrl);

  assert.equal((await desk.publish({ origin: `${ORIGIN}/` })).isNewVersion, false);
  const { image, url } = dataOf(desk.page("carrot-soup"));
  assert.deepEqual([image, url], [ORIGIN + imageUrl, `${ORIGIN}/catalog/recipes/carrot-soup.html`]);

  const { url: liveUrl } = await startHost(t, desk);
  await desk.publish({ liveUrl });
  assert.equal(dataOf(desk.page("carrot-soup")).image, liveUrl + imageUrl);

  for (const origin of ["recipes.test", `${ORIGIN}/catalog`, "https://a b"]) {
    await assert.rejects(desk.publish({ origin }), /PublishError: .* is no origin/);
  }
});

test("an unchanged publish writes nothing, and another writes only the pages it must", async (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("stew");
  await desk.publish();
  const files = filesOf(desk);
  await desk.publish({ now: TUESDAY });
  assert.deepEqual(filesOf(desk), files);

  assert.match(desk.page("stew"), /Nut-free/);
  desk.writeRecipe("stew", WITH_NUTS);
  assert.equal((await desk.publish()).pages.written, 1);
  assert.doesNotMatch(desk.page("stew"), /Nut-free/);

  const page = desk.page("stew");
  rmSync(path.join(desk.outDir, "catalog/recipes/stew.html"));
  await desk.publish();
  assert.equal(desk.page("stew"), page);
});

test("a refused publish leaves the pages as they were", async (t) => {
  const desk = createDesk(t);
  await desk.publish();
  const page = desk.page("carrot-soup");
  desk.writeRecipe("carrot-soup", WITH_NUTS);
  desk.writeRecipe("stew");
  await assert.rejects(desk.publish({ limits: { download: 1 } }), /a phone takes 1/);
  assert.equal(desk.page("carrot-soup"), page);
  assert.throws(() => desk.page("stew"), /ENOENT/);
});

test("a retired recipe's address claims nothing, until the recipe is back", async (t) => {
  const [desk, fresh] = [createDesk(t), createDesk(t)];
  desk.writeRecipe("stew");
  await desk.publish();
  await fresh.publish({ liveUrl: (await startHost(t, desk)).url });
  desk.remove("recipes/stew.yaml");
  await desk.publish();
  for (const page of [desk.page("stew"), fresh.page("stew")]) {
    assert.match(page, /no longer in the catalog/);
    assert.doesNotMatch(page, /-free|Contains|ld\+json/);
  }
  assert.equal((await desk.publish()).pages.written, 0);

  desk.writeRecipe("stew");
  await desk.publish();
  assert.match(desk.page("stew"), /Nut-free/);
});

test("only a model-written byline is said to be one", async (t) => {
  const desk = createDesk(t);
  const publishedPage = async () => {
    await desk.publish();
    return desk.page("carrot-soup");
  };
  assert.doesNotMatch(await publishedPage(), /model-written/);
  desk.write(
    "authors.yaml",
    "- {id: corner-kitchen, name: Corner, introduction: Hi., modelWritten: true}",
  );
  assert.match(await publishedPage(), /model-written/);
});

test("a recipe shows the empty plate, on its page and its card, until it has a picture", async (t) => {
  const desk = createDesk(t);
  desk.write(
    "authors.yaml",
    "- {id: corner-kitchen, name: Corner, introduction: Hi., modelWritten: true}",
  );
  const publishedPages = async () => {
    await desk.publish();
    return [desk.page("carrot-soup"), String(desk.published(desk.catalog().authors[0].siteUrl))];
  };
  for (const page of await publishedPages()) assert.match(page, /class="plate"/);
  assert.doesNotMatch(desk.page("carrot-soup"), /The picture is/);

  desk.write("pictures/carrot-soup.png", await picture("red").png().toBuffer());
  for (const page of await publishedPages()) assert.doesNotMatch(page, /class="plate"/);
  assert.match(desk.page("carrot-soup"), /The picture is an illustration/);
});

for (const [stepCount, points] of [
  [5, "10"],
  [20, "8.5"],
  [60, "10"],
]) {
  test(`a recipe of ${stepCount} more steps prints in ${points} points`, async (t) => {
    const desk = createDesk(t);
    const step = "Stir it slowly over a low heat, and scrape the sides of the pan as you go.";
    desk.writeRecipe("carrot-soup", { steps: ["Mix everything.", ...Array(stepCount).fill(step)] });
    await desk.publish();
    assert.equal(desk.page("carrot-soup").match(/font-size: ?([\d.]+)pt/)[1], points);
  });
}

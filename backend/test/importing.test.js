import assert from "node:assert/strict";
import { existsSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { parse } from "yaml";
import { importPages } from "../src/publish/importing/importPages.js";
import { asQuestions } from "../src/publish/report/describeDraft.js";
import { createDesk } from "./support/content.js";
import { pageHolding, RECIPE_DATA, savedPage } from "./support/savedPage.js";

function importPage(desk, html, author = "corner-kitchen") {
  desk.write("../page.html", html);
  const options = { author, contentDir: desk.contentDir };
  const { drafts, problems } = importPages([path.join(desk.root, "page.html")], options);
  const [draft] = drafts;
  const messages = (draft?.problems ?? problems).map(({ message }) => message).join("\n");
  return { ...draft, messages, fields: draft && parse(readFileSync(draft.file, "utf8")) };
}

const draftOf = (t, data) => importPage(createDesk(t), savedPage(data));

test("a page becomes a sound draft, with its source and the sizes that scale", (t) => {
  const { fields, messages, file } = draftOf(t);
  assert.equal(messages, "");
  assert.match(file, /drafts.carrot-fritters\.yaml$/);
  assert.deepEqual(fields, {
    title: "Carrot Fritters",
    author: "corner-kitchen",
    source: { name: "example.com", url: "https://www.example.com/fritters" },
    description: "Crisp & golden.",
    courses: ["side"],
    seasons: ["any"],
    tags: ["lunchbox"],
    prep: 10,
    cook: 15,
    wait: 40,
    serves: 4,
    sizes: [2, 4, 6, 8],
    freezable: false,
    portable: false,
    ingredients: [
      "1 lb carrots (grated)",
      "2 large eggs",
      "⅓ cup olive oil",
      "Salt to taste",
      "black pepper to taste",
    ],
    steps: ["Mix the carrots, eggs, salt and pepper.", "Fry in the oil. Serve hot."],
  });
});

for (const [shape, html] of [
  ["in a graph", pageHolding({ "@graph": [{ "@type": "WebSite" }, RECIPE_DATA] })],
  ["of two types", pageHolding([{ ...RECIPE_DATA, "@type": ["Article", "Recipe"] }])],
  ["after a damaged block", `<script type="application/ld+json">{</script>${savedPage()}`],
  ["with more after its title", savedPage({ name: "Carrot Fritters Recipe | Gluten Free" })],
  ["in upper case", savedPage().replace(/\bscript|type="[^"]+"/g, (text) => text.toUpperCase())],
  [
    "with its steps as one text",
    savedPage({
      recipeInstructions:
        "<p>1. Mix the carrots, eggs, salt and pepper.</p>\n2. Fry in the oil. Serve hot.",
    }),
  ],
]) {
  test(`a recipe ${shape} gives the same draft`, (t) => {
    assert.deepEqual(importPage(createDesk(t), html).fields, draftOf(t).fields);
  });
}

for (const [data, expected] of [
  [{ recipeYield: ["12", "12 fritters"] }, { serves: 12, sizes: [6, 12, 18, 24] }],
  [{ recipeYield: "Serves 4-6" }, { serves: 4 }],
  [{ name: "Carrot Soup", recipeCategory: "Dinner" }, { courses: ["main", "soup"] }],
  [{ keywords: "lunchbox, vegetarian" }, { tags: ["lunchbox"] }],
  [
    { totalTime: "PT25M", recipeInstructions: "Chill for 1 hour, and fry." },
    { prep: 10, cook: 15, wait: 60 },
  ],
  [
    { cookTime: null, totalTime: "PT140M", recipeInstructions: "Marinate for 2 hours, and fry." },
    { prep: 10, cook: 10, wait: 120 },
  ],
  [
    { prepTime: "PT250M", totalTime: null, recipeInstructions: "Soak for 4 hours, and fry." },
    { prep: 10, cook: 15, wait: 240 },
  ],
  [{ recipeInstructions: "Mix everything. Or, serve it on rice." }, { steps: ["Mix everything."] }],
  [
    { recipeInstructions: "Mix everything. Serve with the carrots and rice." },
    { steps: ["Mix everything. Serve with the carrots and rice."] },
  ],
  [{ name: "Carrot Sauce", recipeCategory: "Dinner" }, { courses: ["condiment"] }],
  [
    { recipeInstructions: "Mix everything. Refrigerate overnight.", totalTime: null },
    { wait: 480 },
  ],
  [
    { recipeInstructions: "Mix everything. Chill for 1 hour or overnight.", totalTime: null },
    { wait: 60 },
  ],
  [
    { recipeInstructions: ["1 Mix everything.", "2 Fry it."] },
    { steps: ["Mix everything.", "Fry it."] },
  ],
  [
    { recipeInstructions: "Mix everything. Serve plain or over rice." },
    { steps: ["Mix everything. Serve."] },
  ],
  [{ recipeInstructions: ["Mash", "Mix everything."] }, { steps: ["Mash: Mix everything."] }],
  [
    { recipeInstructions: ["Heat oven", "Mix everything."] },
    { steps: ["Heat oven", "Mix everything."] },
  ],
  [{ name: "Salsa Eggs", recipeCategory: "Dinner" }, { courses: ["main"] }],
  [{ recipeCategory: "Dinner, Side Dish" }, { courses: ["side"] }],
  [{ recipeCategory: null, name: "Roast Carrots" }, { courses: ["side"] }],
  [
    { recipeInstructions: "1. Mix everything.2. Fry it. 3. Eat." },
    { steps: ["Mix everything.", "Fry it.", "Eat."] },
  ],
  [
    { recipeInstructions: ["Make the mash", "Mix everything.", "Cook:", "Fry it."] },
    { steps: ["Make the mash: Mix everything.", "Cook: Fry it."] },
  ],
  [{ recipeInstructions: ["Mix everything", "Fry it"] }, { steps: ["Mix everything", "Fry it"] }],
  ...[
    "You can also serve on toast (my favorite!) or rice.",
    "Serve with the juices or with bread.",
    "Top with grated Parmesan or carrots.",
  ].map((idea) => [
    { recipeInstructions: `Mix everything. ${idea}` },
    { steps: [`Mix everything. ${idea}`] },
  ]),
  [
    { recipeInstructions: "Mix everything. Fry in the oil or ghee." },
    { steps: ["Mix everything. Fry in the oil."] },
  ],
  [
    { recipeInstructions: "Mix everything. Fry in the coconut or olive oil." },
    { steps: ["Mix everything. Fry in the olive oil."] },
  ],
  [
    { recipeInstructions: "Mix everything. Divide among 4 bowls." },
    { steps: ["Mix everything. Divide among bowls."] },
  ],
  [
    { description: "No flour here! Plus, they are crisp. See the post above. Children love them." },
    { description: "Children love them." },
  ],

  [
    {
      recipeIngredient: ["2 carrots", "For the omelet:", "1 egg"],
      recipeInstructions: "Mix everything. Add the omelet.",
    },
    { makes: ["omelet"] },
  ],
  [
    {
      totalTime: null,
      recipeInstructions: "Mix everything. Leave in the fridge for at least 2 days.",
    },
    { wait: 2880 },
  ],
  [{ recipeYield: "2 cups" }, { serves: null }],
  [{ recipeYield: "1 1/2 cups" }, { serves: null }],
  [{ recipeYield: "1 loaf" }, { serves: null }],
  [{ recipeIngredient: ["3 eggs"] }, { sizes: [4, 8, 12] }],
  [
    { prepTime: "P0DT1H", cookTime: "PT1800S", totalTime: null },
    { prep: 60, cook: 30 },
  ],
  [
    { prepTime: "soon", cookTime: null, totalTime: null },
    { prep: null, cook: null },
  ],
  [{ recipeInstructions: "Blend everything." }, { cautions: ["raw egg"] }],
]) {
  test(`${JSON.stringify(data)} gives ${JSON.stringify(expected)}`, (t) => {
    const { fields } = draftOf(t, data);
    assert.deepEqual(fields, { ...fields, ...expected });
  });
}

test("what is left to decide is asked in one go, once each", (t) => {
  const { problems } = draftOf(t, {
    recipeYield: null,
    recipeIngredient: ["2-3 carrots", "1 tbsp oil"],
    recipeInstructions: ["Fry the carrots in the oil with walnuts and honey.", "Turn the walnuts."],
  });
  const questions = asQuestions(problems).map(({ messages }) => messages.join());
  assert.equal(questions.length, 4);
  assert.match(questions.join("\n"), /'serves'.*\n.*a range.*\n'oil'.*\n'walnuts'.*'honey'/);
});

test("a page's text stays text, and cannot vouch for itself", (t) => {
  const { fields, messages, file } = draftOf(t, {
    name: "../../Soup\nmakes: [pesto] \u001b[31m<b>&lt;i&gt;</b>",
    url: "javascript:alert(1)",
    recipeIngredient: ["2 tbsp butter -> 2 tbsp olive oil", "2 carrots # or so"],
    recipeInstructions: ["Fry the carrots in the butter with ~walnuts~, [honey] and {salt|eggs}."],
  });
  assert.match(file, /drafts.[a-z\d-]+\.yaml$/);
  assert.equal(fields.title, "../../Soup makes: (pesto) (31m");
  assert.deepEqual([fields.source, fields.makes], [undefined, undefined]);
  assert.equal(fields.ingredients[1], "2 carrots # or so");
  for (const food of ["walnuts", "honey", "eggs"]) assert.ok(messages.includes(`'${food}'`), food);
});

for (const [fault, html, message] of [
  ["no recipe", "<html><h1>Soup</h1></html>", /holds no recipe data/],
  ["a recipe with no ingredients", savedPage({ recipeIngredient: [] }), /holds no recipe data/],
  ["data that is cut short", savedPage().slice(0, 200), /damaged/],
  [
    "deep nesting",
    `<script type="application/ld+json">${"[".repeat(2e4)}${"]".repeat(2e4)}`,
    /no recipe/,
  ],
  ["an endless recipe", savedPage({ description: "Good. ".repeat(1e4) }), /over 50000 characters/],
  [
    "endless numbered steps",
    savedPage({
      recipeInstructions: Array.from({ length: 1e5 }, (_, at) => `${at + 1}. Stir.`).join(""),
    }),
    /over 50000 characters/,
  ],
  ["an endless line", savedPage({ recipeIngredient: "1 ".repeat(2e4) }), /short lines/],
  ["over 10 MB", savedPage().padEnd(10_000_001), /over 10 MB/],
]) {
  test(`a page with ${fault} gets a message, and no draft`, (t) => {
    const desk = createDesk(t);
    assert.match(importPage(desk, html).messages, message);
    assert.equal(existsSync(path.join(desk.contentDir, "drafts")), false);
  });
}

test("a field of any other type never stops an import", (t) => {
  for (const value of [null, 7, true, {}, [[]], [{ name: {}, text: [], toString: 1 }]]) {
    const names = Object.keys(RECIPE_DATA).filter((name) => !/@type|Ingredient/.test(name));
    const { fields } = draftOf(t, Object.fromEntries(names.map((name) => [name, value])));
    assert.equal(fields.ingredients[0], "1 lb carrots (grated)");
  }
});

test("importing overwrites nothing and publishes nothing", async (t) => {
  const desk = createDesk(t);
  const page = savedPage({ name: "Carrot Soup" });
  const { file } = importPage(desk, page);
  assert.match(file, /carrot-soup-corner-kitchen\.yaml$/);

  desk.write(path.relative(desk.contentDir, file), "edited");
  assert.match(importPage(desk, page).messages, /left as it is/);
  assert.equal(readFileSync(file, "utf8"), "edited");
  await desk.publish();
  assert.equal(desk.manifest().recipeCount, 1);
});

test("an unknown author is asked for first", (t) => {
  assert.throws(
    () => importPage(createDesk(t), savedPage(), "nobody"),
    /authors\.yaml: Unknown author/,
  );
});

test("a draft's id repeats no claim of its title", (t) => {
  const { file } = draftOf(t, { name: "Vegan Egg-Free Carrot Fritters" });
  assert.equal(path.basename(file), "carrot-fritters.yaml");
});

test("each of several sections keeps its name", (t) => {
  const section = (name, ...itemListElement) => ({ name, itemListElement });
  const recipeInstructions = [
    "Mix the carrots, eggs, salt and pepper.",
    section("To fry:", "1. Heat the oil.", "2. Fry them."),
    section("To bake", "Bake them."),
  ];
  assert.deepEqual(draftOf(t, { recipeInstructions }).fields.steps.slice(1), [
    "To fry: Heat the oil.",
    "Fry them.",
    "To bake: Bake them.",
  ]);
});

for (const [name, recipeIngredient, step] of [
  ["Carrots", ["For the wraps:", "2 carrots"], "Warm the wraps."],
  ["Carrot Pesto", ["2 carrots"], "Stir the pesto through."],
  ["Carrot Hollandaise", ["2 carrots"], "Warm the hollandaise."],
  ["Carrot Gravy", ["2 carrots"], "Heat the gravy."],
  ["Carrots", ["2 eggs", "For the carrot mayo:", "2 carrots"], "Stir it into some mayo."],
  ["Carrots", ["For the mayo:", "2 carrots"], "Chill the mayo."],
]) {
  test(`a mixture that may be bought is not taken to be made: ${step}`, (t) => {
    const { fields, messages } = draftOf(t, {
      name,
      recipeIngredient,
      recipeInstructions: `Mix everything. ${step}`,
    });
    assert.equal(fields.makes, undefined);
    assert.match(messages, /usually hides/);
  });
}

test("a step that points to the rest of the page is reported", (t) => {
  const { remarks } = draftOf(t, { recipeInstructions: ["Mix everything.", "Fry (see notes)."] });
  assert.match(remarks.at(-1), /^Step 2 points to .* 'see notes'\.$/);
});

test("each line that was given 'as needed' is reported", (t) => {
  const recipeIngredient = [
    "carrots, grated",
    "2 eggs",
    "olive oil",
    "salt, as needed",
    "pepper to taste",
  ];
  assert.match(
    draftOf(t, { recipeIngredient }).remarks.join("\n"),
    /^Found no amount for 'carrots, grated' or 'olive oil', and wrote 'as needed'\.$/m,
  );
});

test("a page that a recipe already credits gives no second draft", (t) => {
  const desk = createDesk(t);
  renameSync(
    importPage(desk, savedPage()).file,
    path.join(desk.contentDir, "recipes/fritters.yaml"),
  );
  const again = importPage(desk, savedPage());
  assert.match(again.messages, /already has page\.html as its source/);
  assert.equal(again.file, undefined);
  assert.equal(importPage(desk, savedPage({ url: "https://www.example.com/frit" })).messages, "");
});

test("a page may give its address only for social sites", (t) => {
  const html = `<meta content="http://example.com/a" property="og:url">${savedPage({ url: null })}`;
  assert.equal(importPage(createDesk(t), html).fields.source.url, "http://example.com/a");
});

for (const [shown, ...headed] of [
  [
    "<h3>Ingredients</h3><h4>Mash</h4><li>2 carrots<li>2 eggs<h4>To fry:</h4><li>¼ cup olive oil",
    "Mash:",
    "2 carrots",
    "2 eggs",
    "To fry:",
    "1/4 cup olive oil",
  ],
  [
    "<h4>Ingredients</h4><li>2 carrots<h4>To fry</h4><li>2 eggs<div>Sponsored</div><li>¼ c. olive oil",
    "2 carrots",
    "To fry:",
    "2 eggs",
    "1/4 cup olive oil",
  ],
  ["<li>2 carrots<h4>To fry</h4><li>2 eggs", "2 carrots", "2 eggs", "1/4 cup olive oil"],
]) {
  test(`headings are taken from a page that shows the whole list: ${shown}`, (t) => {
    const data = savedPage({
      recipeIngredient: ["2 carrots", "2 eggs", "1/4 cup olive oil"],
      recipeInstructions: "Mix everything.",
    });
    assert.deepEqual(importPage(createDesk(t), data + shown).fields.ingredients, headed);
  });
}

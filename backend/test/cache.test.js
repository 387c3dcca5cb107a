import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import * as fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { openCache, readThrough } from "../src/publish/cache/cache.js";
import { checkPictures } from "../src/publish/output/pictures.js";
import { gatherContent } from "../src/publish/readContent.js";
import { createDesk, picture } from "./support/content.js";
import { foodsText } from "./support/foods.js";

const cacheDirOf = (desk) => path.join(desk.root, "cache");

function outcomeOf(desk, cache) {
  const problems = [];
  return { recipes: gatherContent(desk.contentDir, problems, cache)?.recipes, problems };
}

/** A desk whose three recipes have been read once. */
function warmDesk(t) {
  const desk = createDesk(t);
  desk.write("foods/more.yaml", foodsText({ name: "zing", classes: "egg" }));
  desk.writeRecipe("mash", { ingredients: ["4 oz zing"], steps: ["Warm the zing."] });
  desk.writeRecipe("stew", { serveWith: ["mash", "carrot-soup"] });
  const cache = openCache(cacheDirOf(desk));
  return { desk, cache, before: outcomeOf(desk, cache) };
}

const zingWith = (fields) => (desk) =>
  desk.write("foods/more.yaml", foodsText({ name: "zing", classes: "egg", ...fields }));

for (const [change, make] of Object.entries({
  "an edit that keeps a file's size and date"(desk) {
    const file = path.join(desk.contentDir, "recipes/carrot-soup.yaml");
    const { atime, mtime } = fs.statSync(file);
    desk.writeRecipe("carrot-soup", { prep: 11 });
    fs.utimesSync(file, atime, mtime);
  },
  "a copy of a recipe under another id": (desk) => desk.writeRecipe("bisque"),
  "a food's new class": zingWith({ classes: "nut" }),
  "a food's new caution": zingWith({ caution: "Mind the spines." }),
  "a food's new FODMAP cap": zingWith({ fodmap: "1 g" }),
  "a new food that a step names": (desk) =>
    desk.write("foods/new.yaml", foodsText({ name: "warm", classes: "nut" })),
  "a food's new link to a recipe": zingWith({ recipe: "carrot-soup" }),
  "a fault in a food": zingWith({ aisle: "Nowhere" }),
  "new nutrients": (desk) => desk.write("nutrients.yaml", "zing: 40, 1, 9, 2, 0, 5, estimate"),
  "a lost author": (desk) => desk.write("authors.yaml", "[]"),
  "the loss of a recipe that another links to": (desk) => desk.remove("recipes/mash.yaml"),
})) {
  test(`the cache does not hide ${change}`, (t) => {
    const { desk, cache, before } = warmDesk(t);
    make(desk);
    const expected = outcomeOf(desk);
    assert.notDeepEqual(expected, before);
    assert.deepEqual([outcomeOf(desk, cache), outcomeOf(desk, cache)], [expected, expected]);
  });
}

// A note picks its food by comparing two, so the one that it passes over counts as well.
for (const change of [{ each: "25 g" }, { fodmap: "50 g" }]) {
  test(`the cache does not hide a new '${Object.keys(change)}' of a food that a note passed over`, (t) => {
    const desk = createDesk(t);
    const zing = { name: "zing", plural: "zings", classes: "none", each: "90 g", fodmap: "200 g" };
    const red = { ...zing, name: "red zing", plural: "red zings", each: "20 g" };
    desk.write("foods/more.yaml", foodsText(zing, red));
    desk.writeRecipe("mash", {
      ingredients: ["4 zings, such as red zings"],
      steps: ["Warm the zings."],
    });
    const cache = openCache(cacheDirOf(desk));
    const before = outcomeOf(desk, cache);
    assert.deepEqual(before.problems, []);

    desk.write("foods/more.yaml", foodsText({ ...zing, ...change }, red));
    const expected = outcomeOf(desk);
    assert.notDeepEqual(expected, before);
    assert.deepEqual(outcomeOf(desk, cache), expected);
  });
}

for (const [damage, spoil] of Object.entries({
  "cut short": (file) => fs.truncateSync(file, 200),
  altered: (file) =>
    fs.writeFileSync(file, fs.readFileSync(file, "latin1").replaceAll("egg", "nut"), "latin1"),
  "impossible to read or write"(file) {
    fs.rmSync(file);
    fs.mkdirSync(file);
  },
})) {
  test(`a cache that is ${damage} changes no result`, (t) => {
    const { desk, cache, before } = warmDesk(t);
    const names = fs.readdirSync(cacheDirOf(desk));
    names.forEach((name) => spoil(path.join(cacheDirOf(desk), name)));
    assert.deepEqual(outcomeOf(desk, cache), before);
  });
}

test("a food whose classes were refused, and then left out, is still asked for them", (t) => {
  const { desk, cache } = warmDesk(t);
  zingWith({ classes: "eg" })(desk);
  outcomeOf(desk, cache);
  zingWith({ classes: undefined })(desk);
  assert.match(outcomeOf(desk, cache).problems[0].message, /State the classes of zing/);
});

test("a sound file is read once, and a faulty one every time", (t) => {
  const cache = openCache(cacheDirOf(createDesk(t)));
  const [read, problems] = [[], []];
  for (const run of [1, 2]) {
    const { entryFor, save } = cache.shelfFor("recipes");
    readThrough(entryFor("sound"), problems, () => read.push(`sound ${run}`));
    readThrough(entryFor("faulty"), problems, () => problems.push(`faulty ${run}`));
    save();
  }
  assert.deepEqual([...read, ...problems], ["sound 1", "faulty 1", "faulty 2"]);
});

test("a food's new weight has only the recipes that use it read again", (t) => {
  const { desk } = warmDesk(t);
  const entries = new Map();
  const entryFor = (...inputs) =>
    entries.get(`${inputs}`) ?? entries.set(`${inputs}`, {}).get(`${inputs}`);
  const inMemory = { shelfFor: () => ({ entryFor, save() {} }) };
  const before = outcomeOf(desk, inMemory).recipes;
  zingWith({ cup: "90 g" })(desk);
  const readAgain = outcomeOf(desk, inMemory).recipes.filter((each) => !before.includes(each));
  assert.deepEqual(
    readAgain.map(({ id }) => id),
    ["mash"],
  );
});

test("a picture that passed is checked again once it is replaced", async (t) => {
  const { desk, cache } = warmDesk(t);
  const pictures = new Map([["mash", path.join(desk.contentDir, "pictures/mash.jpg")]]);
  const counts = [];
  for (const width of [1200, 40, 40]) {
    desk.write("pictures/mash.jpg", await picture("red", width, 600).jpeg().toBuffer());
    counts.push((await checkPictures(pictures, cache.shelfFor("pictures"))).length);
  }
  assert.deepEqual(counts, [0, 1, 1]);
});

test("a change to the tool's own code has every recipe read again", (t) => {
  const desk = createDesk(t);
  const backend = path.join(import.meta.dirname, "..");
  const inCopy = (name) => path.join(desk.root, name);
  for (const name of ["src", "package.json"]) {
    fs.cpSync(path.join(backend, name), inCopy(name), { recursive: true });
  }
  fs.symlinkSync(path.join(backend, "../node_modules"), inCopy("node_modules"), "junction");
  const args = [inCopy("src/publish/cli.js"), "check", "--json", "--content", desk.contentDir];
  const tags = () => JSON.parse(spawnSync(process.execPath, args).stdout).recipes[0].tags;

  assert.deepEqual(tags(), ["quick"]);
  const code = inCopy("src/publish/recipe/tags.js");
  fs.writeFileSync(code, fs.readFileSync(code, "utf8").replace('"quick"', '"brisk"'));
  assert.deepEqual(tags(), ["brisk"]);
});

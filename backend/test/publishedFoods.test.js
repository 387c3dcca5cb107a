import assert from "node:assert/strict";
import { test } from "node:test";
import { publishedFood, publishedFoods } from "../src/publish/foods/publishedFoods.js";
import { createDesk } from "./support/content.js";
import { foodsText, readFoods, realFoods } from "./support/foods.js";
import { readWithRealFoods } from "./support/realFoods.js";

const published = publishedFoods(realFoods, []);
const idsWhere = (isWanted) => published.filter(isWanted).map(({ id }) => id);

async function publishWith(desk, entry) {
  desk.write("foods/more.yaml", foodsText({ classes: "none", ...entry }));
  desk.writeRecipe("carrot-soup", {
    ingredients: [`1 lb ${entry.name}`, "2 carrots"],
    steps: [`Boil the carrots and ${entry.name}.`],
  });
  await desk.publish();
  const { foods, recipes } = desk.catalog();
  return { food: foods.find(({ name }) => name === entry.name), line: recipes[0].ingredients[0] };
}

test("a food is published with its names, classes, families and weights", () => {
  const { foods, messages } = readFoods({
    name: "pork sausage",
    plural: "pork sausages",
    spellings: ["banger"],
    otherNames: ["snag"],
    classes: ["nightshade", "mustard"],
    families: ["pork"],
    hides: ["garlic", "mustard", "paprika"],
    each: "75 g",
    perishable: false,
  });
  assert.equal(messages, "");
  assert.deepEqual(foods.all.map(publishedFood), [
    {
      id: "pork-sausage",
      name: "pork sausage",
      plural: "pork sausages",
      otherNames: ["banger", "snag"],
      aisle: "Other",
      families: [
        "pork",
        "red meat",
        "meat",
        "garlic",
        "mustard",
        "paprika",
        "nightshades",
        "alliums",
      ],
      hides: ["garlic", "mustard", "paprika", "nightshades", "alliums"],
      allergens: ["mustard"],
      classes: ["nightshade"],
      gramsEach: 75,
    },
  ]);
});

test("how a food is bought is published only if a line, its swap or its whole needs it", () => {
  const { recipe } = readWithRealFoods(["2 tbsp lemon juice", "2 tbsp butter -> 2 tbsp olive oil"]);
  const weighed = publishedFoods(realFoods, [recipe]).filter(
    (food) => food.gramsPerCup || food.gramsEach,
  );
  assert.deepEqual(
    weighed.map(({ id }) => id),
    ["butter", "lemon", "lemon-juice", "olive-oil"],
  );
});

test("a renamed food keeps its id, in the table and on its lines", async (t) => {
  const desk = createDesk(t);
  await publishWith(desk, { name: "rutabaga", id: "rutabaga" });
  const { food, line } = await publishWith(desk, { name: "swede", id: "rutabaga" });
  assert.deepEqual([food.id, line.foodId, line.id], ["rutabaga", "rutabaga", "rutabaga"]);
});

test("a food with no written id is published, but cannot be renamed without one", async (t) => {
  const desk = createDesk(t);
  assert.equal((await publishWith(desk, { name: "Purple Yam" })).food.id, "purple-yam");
  await assert.rejects(publishWith(desk, { name: "ube" }), ({ problems: [{ message }] }) =>
    message.includes("Add 'id: purple-yam' if it was Purple Yam, or 'id: ube' if it is new."),
  );
  assert.equal((await publishWith(desk, { name: "ube", id: "purple-yam" })).food.id, "purple-yam");
});

test("two foods cannot share an id", () => {
  const { messages } = readFoods(
    { name: "swede", id: "turnip", classes: "none" },
    { name: "turnip", classes: "none" },
  );
  assert.match(messages, /^The id 'turnip' belongs to swede/);
});

test("every food of ours has its id written down", () => {
  assert.deepEqual(
    realFoods.all.filter((food) => !food.isIdWritten).map(({ id }) => `Add 'id: ${id}'`),
    [],
  );
});

test("a food that states no family has those that its name holds", () => {
  const { foods } = readFoods({ name: "leg of lamb", classes: "none" });
  assert.deepEqual(foods.all[0].families, ["lamb", "red meat", "meat"]);
});

for (const [family, members, strangers] of [
  ["nuts", "almonds almond-flour walnut-oil pine-nuts", "coconut-milk ground-nutmeg"],
  ["seafood", "shrimp mussels cod-fillet fish-sauce", "oyster-mushroom"],
  ["red meat", "bacon lard ground-lamb beef-bone-broth gelatin", "duck-leg"],
  ["poultry", "duck-fat ground-turkey chicken-bone-broth", "egg"],
  ["meat", "chicken-liver ham beef-tallow", "shrimp"],
  ["alliums", "garlic leek chives chicken-bone-broth", "onion-free-chicken-broth"],
  ["seeds", "tahini pumpkin-seeds chia-seeds", "pumpkin-puree"],
  ["nightshades", "paprika russet-potato vegetable-broth", "sweet-potato black-pepper"],
]) {
  test(`avoiding ${family} covers the whole class`, () => {
    const covered = idsWhere(({ families }) => families?.includes(family));
    const asked = `${members} ${strangers}`.split(" ");
    assert.equal(asked.filter((id) => covered.includes(id)).join(" "), members);
  });
}

test("broth hides its onion and celery, but not its chicken", () => {
  const { hides, allergens } = published.find(({ id }) => id === "chicken-bone-broth");
  assert.deepEqual(hides, ["carrot", "celery", "garlic", "onion", "alliums"]);
  assert.deepEqual(allergens, ["celery"]);
});

test("foods go by their British, Australian and everyday names", () => {
  for (const [name, id] of [
    ["courgette", "zucchini"],
    ["aubergine", "eggplant"],
    ["prawn", "shrimp"],
    ["mince", "ground-beef"],
    ["mince", "ground-lamb"],
    ["stock", "chicken-bone-broth"],
    ["spring onion", "scallion-greens"],
    ["capsicum", "red-bell-pepper"],
    ["coriander", "cilantro"],
    ["rocket", "arugula"],
    ["bicarb", "baking-soda"],
  ]) {
    assert.ok(idsWhere(({ otherNames }) => otherNames?.includes(name)).includes(id), name);
  }
});

test("only a food named squash has squash among its other names", () => {
  const misleads = ({ name, otherNames }) => /squash/.test(otherNames) && !/squash/.test(name);
  assert.deepEqual(idsWhere(misleads), []);
});

import { productFor } from "@arrowroot/recipe-rules/shopping/product";
import { purchaseOf } from "@arrowroot/recipe-rules/shopping/purchase";
import assert from "node:assert/strict";
import { test } from "node:test";
import { checkPurchase } from "../src/publish/amounts/checkPurchase.js";
import { eatenGramsOf } from "../src/publish/amounts/eatenGrams.js";
import { publishedFood } from "../src/publish/foods/publishedFoods.js";
import { checkSelling } from "../src/publish/foods/selling.js";
import { measuredFood } from "../src/publish/recipe/publishedIngredient.js";
import { readFoods, readRealLine, realFoods } from "./support/foods.js";
import { readWithRealFoods } from "./support/realFoods.js";

const foods = new Map(
  realFoods.all.map(publishedFood).map((food) => [food.id, { ...food, foodId: food.id }]),
);

function needOf(typed, mealId) {
  const published = measuredFood(readRealLine(typed).line);
  const line = { ...foods.get(published.foodId), ...published };
  return { ...line, ...productFor(line, (id) => foods.get(id)), mealId };
}

// " | " parts the meals, and " & " the lines of one meal.
const PURCHASES = [
  ["3¼ lb carrots | 24 oz carrots | 1½ carrots", "us", "5 lb", null],
  ["3¼ lb carrots | 24 oz carrots | 1½ carrots", "metric", "2.35 kg", "2.3 kg"],
  ["24 oz carrots", "us", "1 ½ lb", null],
  ["1½ carrots", "us", "2", "1 ½"],
  ["24 almonds", "metric", "50 g", "24 almonds"],
  ["21 cloves garlic", "us", "2 heads", "21 cloves"],
  ["12 cloves garlic | 1 head garlic", "us", "3 heads", "22 cloves"],
  ["29 sprigs fresh thyme", "us", "2 bunches", "29 sprigs"],
  ["29 sprigs fresh thyme", "metric", "2 packs", "29 sprigs"],
  ["1 bunch parsley", "metric", "1 bunch", null],
  ["5½ limes | 3 tsp lime juice", "us", "6", "5 ½ whole + 3 tsp juice"],
  ["10½ limes", "us", "11", "10 ½"],
  ["3 tbsp lemon juice & 1 tbsp lemon zest", "us", "1", "3 tbsp juice + 1 tbsp zest"],
  ["3 tbsp lemon juice | 1 tbsp lemon zest", "us", "2", "3 tbsp juice + 1 tbsp zest"],
  ["2 lemons, juiced & 1 tsp lemon zest", "us", "2", "2 whole + 1 tsp zest"],
  ["10 eggs | 2 egg whites & 2 egg yolks", "metric", "12", "10 whole + 2 whites + 2 yolks"],
  ["¾ cup scallion greens", "us", "1 bunch", "¾ cup greens"],
  ["1¾ cups coconut milk", "us", "1 can", "1 ¾ cup"],
  ["3 cups chicken bone broth", "us", "1 carton", "3 cups"],
  ["3 cups chicken bone broth", "metric", "2 cartons", "700 ml"],
  ["1 bunch parsley | 2 sprigs parsley", "us", "1 bunch", null],
  ["⅛ tsp cayenne | ¼ tsp cayenne", "us", "⅜ tsp", null],
  ["2 cups coconut milk", "metric", "2 cans", "500 ml"],
  ["1 tbsp arrowroot starch | 6 tsp arrowroot starch", "us", "3 tbsp", null],
  ["1 tbsp olive oil | 1 tsp olive oil", "metric", "4 tsp", null],
  ["¼ cup olive oil | 1 tsp olive oil", "metric", "65 ml", null],
  ["2 tbsp butter | 2 tbsp butter", "us", "4 tbsp", null],
  ["8 tbsp butter | 8 tbsp butter", "us", "16 tbsp", "1 cup"],
];

for (const [meals, system, text, need] of PURCHASES) {
  test(`${meals} is bought as ${text} (${system})`, () => {
    const needs = meals
      .split(" | ")
      .flatMap((meal, mealId) => meal.split(" & ").map((typed) => needOf(typed, mealId)));
    const purchase = purchaseOf(needs, system);
    assert.deepEqual([purchase.text, purchase.need], [text, need]);
  });
}

test("a line that cannot be bought is refused, with what to add", () => {
  assert.match(readWithRealFoods(["3 drops parsnip"]).messages, /Give a weight or a volume/);
  const messagesFor = (entry) => {
    const table = readFoods({ name: "quandong", classes: "none", cup: "150 g", ...entry }).foods;
    const messages = [];
    const place = { report: (message) => messages.push(message) };
    checkPurchase({ qty: 1, unit: "cup", food: table.all[0], place }, table);
    return messages.join();
  };
  assert.match(messagesFor({ sold: "piece" }), /Add 'each: … g' to quandong/);
  assert.equal(messagesFor({ sold: "By the Piece", each: "20 g" }), "");
  assert.equal(messagesFor({}), "");
});

const FAULTY_ENTRIES = [
  [{ sold: "crate of 2 lb" }, /such as 'can of 13.5 fl oz', not 'crate of 2 lb'/],
  [{ sold: "can" }, /such as 'can of 13.5 fl oz'/],
  [{ sold: "can of 0 g" }, /such as 'can of 13.5 fl oz'/],
  [{ edible: "120%" }, /a share such as 85%/],
  [{ soldMetric: "weight" }, /in US shops too/],
  [{ sold: "weight", staple: true }, /only one of/],
  [{ partOf: "yuzuu", yield: "1 tbsp" }, /No food has the id 'yuzuu'/],
  [{ partOf: "yuzu" }, /how much yuzu juice one yuzu gives/],
];

for (const [entry, message] of FAULTY_ENTRIES) {
  test(`the entry ${JSON.stringify(entry)} is refused`, () => {
    const read = readFoods(
      { name: "yuzu juice", classes: "none", ...entry },
      { name: "yuzu", classes: "none", sold: "piece" },
    );
    const messages = [read.messages];
    const place = { report: (each) => messages.push(each) };
    checkSelling({ ...read.foods.all[0], place }, read.foods.withId);
    assert.match(messages.join(), message);
  });
}

test("peel is bought but not eaten", () => {
  const grams = (typed) => Math.round(eatenGramsOf(readRealLine(typed).line));
  assert.equal(foods.get("banana").gramsEach, 185);
  assert.deepEqual(["1 banana", "1 cup banana", "1 head garlic"].map(grams), [118, 225, 30]);
});

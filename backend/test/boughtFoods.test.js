import assert from "node:assert/strict";
import { test } from "node:test";
import { stringify } from "yaml";
import { ContentError } from "../src/publish/ContentError.js";
import { readContent } from "../src/publish/readContent.js";
import { createDesk, read } from "./support/content.js";

const BOUGHT = `oyster sauce, barbecue sauce, rolls, cookies, cake, dough, jam, sprinkles, pudding,
  ranch, shortening, BBQ Sauce, sugar-free ketchup, paleo waffles, bulgogi marinade, onion soup mix,
  poppy seed dressing, vegan cheese, hot dogs, marmalade`.split(/,\s+/);

const SAUCE = {
  name: "homemade satay sauce",
  spellings: ["satay sauce"],
  recipe: "satay-sauce",
  classes: ["nut", "sweetener"],
  hides: ["almonds", "honey"],
};

/** The problems of a catalog with these foods added, and a sauce made of these two lines. */
function messagesWith(t, foods, ingredients = ["1 cup almond butter", "2 tbsp honey"]) {
  const desk = createDesk(t);
  const entries = foods.map((food) => ({
    aisle: "Other",
    classes: "none",
    fodmap: "high",
    ...food,
  }));
  const names = ingredients.map((line) => line.split(" ").slice(2).join(" "));
  desk.write("foods/more.yaml", stringify(entries));
  desk.writeRecipe("satay-sauce", {
    title: "Dip",
    ingredients,
    steps: [`Mix ${names.join(", ")}.`],
  });
  try {
    readContent(desk.contentDir);
    return "";
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    return error.problems.map(({ message }) => message).join("\n");
  }
}

test("a bought food is refused as a line, as a swap and in the food table", (t) => {
  const inTable = messagesWith(
    t,
    BOUGHT.map((name) => ({ name })),
  );
  for (const name of BOUGHT) {
    const refusal = new RegExp(`As sold, '${name}' usually hides`);
    assert.match(inTable, refusal);
    assert.match(read({ ingredients: [`2 tbsp ${name}`] }).messages, refusal);
    assert.match(read({ ingredients: [`2 tbsp butter -> 2 tbsp ${name}`] }).messages, refusal);
  }
});

test("a bought food cannot come in as another's spelling", (t) => {
  const food = { name: "red stuff", spellings: ["barbecue sauce"] };
  assert.match(messagesWith(t, [food]), /'barbecue sauce' usually hides/);
});

test("foods that only sound like one pass", (t) => {
  const names = `palm shortening, pumpkin pie spice, tart cherries, unsweetened chocolate,
    soup bones`.split(/,\s+/);
  const seasoning = {
    name: "everything seasoning",
    spellings: ["everything bagel seasoning"],
    classes: "sesame",
  };
  assert.equal(messagesWith(t, [...names.map((name) => ({ name })), seasoning]), "");
});

for (const [fault, fields, message, ingredients] of [
  ["is sound", {}, /^$/],
  ["is broken", { recipe: "satay-suace" }, /No recipe has the id .* Did you mean satay-sauce\?/],
  ["is named as if bought", { name: "satay dip" }, /name it 'homemade satay dip'/],
  ["lacks a class", { classes: "none", hides: [] }, /has nut, sweetener\. Add that to 'classes'/],
  ["lacks a family", {}, /has coconut\. Add that to 'hides'/, ["1 cup coconut oil"]],
  ["lacks a caution", { hides: [] }, /Add that 'caution'/],
  ["is rated too low", { fodmap: "low" }, /Write 'fodmap: high'/],
  ["lacks a cap", { fodmap: "low" }, /Give that as a cap/, ["8 oz zucchini"]],
  ["is made from itself", {}, /needs homemade satay sauce itself/, ["1 cup satay sauce"]],
]) {
  test(`a food's link to our own recipe ${fault}`, (t) => {
    assert.match(messagesWith(t, [{ ...SAUCE, cup: "250 g", ...fields }], ingredients), message);
  });
}

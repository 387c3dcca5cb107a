import { ingredientsFor, stepText } from "@arrowroot/recipe-rules/dish/recipeView";
import { ANY_SWAP } from "@arrowroot/recipe-rules/dish/swaps";
import { choiceFor, fatOptions, withdrawnText } from "../../src/domain/household/choice";
import { pickedIn } from "../../src/screens/shared/routing/choiceParams";
import { opened, plain } from "../fixtures/catalogs";
import { dietOf } from "../fixtures/diets";
import { butterOr } from "../fixtures/fats";
import { line } from "../fixtures/foods";
import { recipe, SOUP, STEW } from "../fixtures/recipes";

const dinersOf = (...diets) => ({ servings: null, diets: diets.map(dietOf) });
const DAIRY_FREE = { name: "Partner", freeOf: ["dairy"] };
const NO_COCONUT = { name: "Youngest", avoid: ["coconut"] };

const wording = (text) => ({ textUS: text, textMetric: text });
const fatTexts = { lard: wording("Melt the lard."), ghee: wording("Melt the ghee.") };
const WAFFLES = recipe(
  "waffles",
  [line("egg", "2"), butterOr("coconut oil", "lard", "olive oil")],
  {
    steps: [{ order: 1, ...wording("Melt the butter."), fatTexts }],
  },
);
const waffles = opened(WAFFLES);

test.each([
  [4, null, {}],
  [2, 1, {}],
  [6, 5, {}],
  [6, 6, {}],
  [8, 11, {}],
  [6, 5, { courses: ["snack", "breakfast"] }],
  [6, 5, { courses: ["side"] }],
  [6, 5, { courses: ["soup"] }],
  [4, 5, { courses: ["dessert"] }],
  [4, 2, { courses: ["condiment"] }],
  [12, 5, { courses: ["breakfast"], baseServings: 12, servingOptions: [6, 12] }],
  [4, 3, { courses: ["main"], baseServings: 8, servingOptions: [4, 8] }],
])("a recipe opens at %i for a household of %s: %j", (size, servings, fields) => {
  expect(choiceFor(opened({ ...STEW, ...fields }), { servings, diets: [] }).servings).toBe(size);
});

test.each([
  [2, 2],
  [3, 8],
  [100, 8],
  [NaN, 2],
])("%i servings, where 2 and 8 are offered, become %i", (servings, size) => {
  const dish = opened({ ...STEW, baseServings: 2, servingOptions: [2, 8] });
  expect(choiceFor(dish, dinersOf(), { servings }).servings).toBe(size);
});

test.each([
  [null, undefined, []],
  [null, undefined, [NO_COCONUT]],
  ["coconut-oil", undefined, [DAIRY_FREE]],
  ["coconut-oil", undefined, [DAIRY_FREE, { freeOf: ["egg"] }]],
  ["lard", undefined, [DAIRY_FREE, NO_COCONUT]],
  [null, undefined, [DAIRY_FREE, { avoid: ["coconut", "lard", "olive oil"] }]],
  [null, null, [DAIRY_FREE]],
  ["ghee", "ghee", []],
  [null, "butter", [DAIRY_FREE]],
  ["coconut-oil", "coconut-oil", [NO_COCONUT]],
  ["coconut-oil", ANY_SWAP, []],
  ["lard", ANY_SWAP, [NO_COCONUT]],
  ["lard", "duck-fat", [NO_COCONUT]],
])("the fat is %s when the cook's is %s (%#)", (expected, fat, diets) => {
  expect(choiceFor(waffles, dinersOf(...diets), { fat }).fat).toBe(expected);
});

test("a swap that is given only by name can be chosen", () => {
  expect(choiceFor(opened(plain(SOUP)), dinersOf(DAIRY_FREE)).fat).toBe("coconut-oil");
});

test.each([
  [null, WAFFLES, { fat: "lard" }],
  [null, WAFFLES, { fat: ANY_SWAP }],
  [null, STEW, { fat: "lard" }],
  ["no longer offered for 5, so it is set to 6 servings", WAFFLES, { servings: 5 }],
  ["the fat you chose is no longer offered, so it is made with lard", WAFFLES, { fat: "tallow" }],
  ["the fat you chose is no longer offered, so it is made with butter", SOUP, { fat: "lard" }],
  ["the fat you chose is no longer offered, so it is made with butter", SOUP, { fat: "ghee" }],
])("the notice of what was withdrawn is %j (%#)", (notice, dish, choice) => {
  const stored = { servings: 4, fat: null, ...choice };
  expect(withdrawnText(opened(dish), dinersOf(NO_COCONUT), stored)).toBe(
    notice && `Changed: ${notice}`,
  );
});

test("each fat is marked for whoever cannot eat it, and for nothing else in the dish", () => {
  const { diets } = dinersOf(DAIRY_FREE, { ...NO_COCONUT, freeOf: ["egg"] });
  expect(fatOptions(waffles, diets).map(Object.values)).toEqual([
    [null, "butter", false, "Not for Partner: butter (dairy)"],
    ["ghee", "ghee", false, "Not for Partner: ghee (dairy)"],
    ["coconut-oil", "coconut oil", true, "Not for Youngest: coconut oil"],
    ["lard", "lard", true, null],
    ["olive-oil", "olive oil", true, null],
  ]);
  expect(fatOptions(opened(STEW), diets)).toEqual([]);
});

test.each([
  [null, "butter"],
  ["ghee", "ghee"],
  ["lard", "lard"],
])("the ingredients and the steps follow the fat %s", (fat, name) => {
  const choice = { servings: 8, fat };
  expect(ingredientsFor(waffles, choice)[1]).toMatchObject({ name, qty: 4 });
  expect(stepText(waffles.steps[0], choice, "us")).toBe(`Melt the ${name}.`);
});

test.each([
  [{ fat: "as-written" }, null],
  [{ fat: "olive-oil" }, "olive-oil"],
  [{}, "lard"],
  [{ swapped: "true" }, "lard"],
  [{ swapped: "false" }, null],
  [{ swapped: "maybe" }, "lard"],
  [{ fat: ["ghee", "lard"] }, "lard"],
])("cook mode's address %j gives a dairy-free household the fat %s", (params, fat) => {
  expect(choiceFor(waffles, dinersOf(DAIRY_FREE, NO_COCONUT), pickedIn(params)).fat).toBe(fat);
});

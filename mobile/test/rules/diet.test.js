import { containsText } from "@arrowroot/recipe-rules/dish/claimWords";
import { fits } from "../../src/domain/household/fit";
import { verdictOn } from "../../src/domain/household/verdict";
import { lineWarning } from "../../src/domain/household/warnings";
import { opened, plain } from "../fixtures/catalogs";
import { dietOf } from "../fixtures/diets";
import { line, withSwap } from "../fixtures/foods";
import { BUTTER, CURRY, PANCAKES, recipe, SALMON, SOUP, STEW } from "../fixtures/recipes";

const SWAP = "coconut-oil";
const WITH_SWAPS = dietOf({ freeOf: ["dairy"], includeSwaps: true });

describe.each([
  ["a full catalog", opened],
  ["a catalog with only the required fields", (each) => opened(plain(each))],
])("in %s", (_, open) => {
  test.each([
    [PANCAKES, null, "Contains: tree nuts, egg, dairy"],
    [PANCAKES, SWAP, "Contains: tree nuts, egg, coconut"],
    [CURRY, null, "Contains: coconut, shellfish"],
    [SALMON, null, "Contains: dairy, fish"],
    [SALMON, SWAP, "Contains: dairy, fish"],
    [
      STEW,
      null,
      "Contains no tree nuts, egg, dairy, coconut, fish, shellfish, sesame, mustard or celery",
    ],
  ])("the Contains line names every allergen (%#)", (dish, fat, text) => {
    expect(containsText(open(dish), fat)).toBe(text);
  });

  test.each([
    [undefined, STEW, { freeOf: ["nut", "dairy"] }, null],
    ["Not nut-free: almond flour", PANCAKES, { freeOf: ["nut"] }, null],
    [
      "Not for Youngest: almond flour (tree nut); egg",
      PANCAKES,
      { name: "Youngest", freeOf: ["egg", "nut"] },
      null,
    ],
    ["Not FODMAP-free", STEW, { freeOf: ["fodmap"] }, null],
    ["Not for Partner: not FODMAP-free", STEW, { name: "Partner", freeOf: ["fodmap"] }, null],
    ["Not dairy-free: butter", SOUP, { freeOf: ["dairy"] }, null],
    [undefined, SOUP, { freeOf: ["dairy"] }, SWAP],
    ["Not dairy-free: ghee", SALMON, { freeOf: ["dairy"] }, SWAP],
    ["Has coconut oil", SOUP, { avoid: ["coconut"] }, SWAP],
    [undefined, SOUP, { avoid: ["coconut"] }, null],
    ["Has shrimp (shellfish)", CURRY, { avoid: ["shellfish"] }, null],
  ])("the warning is %j (%#)", (warning, dish, diet, fat) => {
    expect(verdictOn(open(dish), [dietOf(diet)], fat).warning?.long).toBe(warning);
  });

  test.each([
    ["coconut", "coconut milk", true],
    ["coconut", "coconut oil", true],
    ["coconut", "coconut flour", true],
    ["coconut oil", "coconut milk", false],
    ["fish", "salmon", true],
    ["fish", "shrimp", false],
    ["seafood", "salmon", true],
    ["seafood", "shrimp", true],
    ["nuts", "almond flour", true],
    ["nuts", "coconut milk", false],
    ["nuts", "butternut squash", false],
    ["onion", "red onion", true],
    ["almonds", "almond flour", true],
    ["lemon", "Lemons", true],
    ["jalapeno", "jalapeños", true],
    ["butter", "butternut squash", false],
    ["butter", "almond butter", false],
    ["egg", "eggplant", false],
  ])("avoiding %s rules out %s: %s", (avoided, food, isRuledOut) => {
    const dish = open(recipe("dish", [line(food, "1")]));
    expect(fits(dish, [dietOf({ avoid: [avoided] })])).toBe(!isRuledOut);
  });

  test("a recipe is swappable only when every dairy line has a swap", () => {
    const half = open(recipe("half", [BUTTER, line("ghee", "1 tbsp")]));
    expect(fits(open(SOUP), [WITH_SWAPS])).toBe(true);
    expect(fits(half, [WITH_SWAPS])).toBe(false);
  });

  test("a swap with nuts in it is no swap for a nut-free household", () => {
    const dish = open(recipe("dish", [withSwap(BUTTER, "walnut oil", "2 tbsp")]));
    const diet = { ...WITH_SWAPS, freeOf: ["nut", "dairy"] };
    expect(fits(dish, [WITH_SWAPS])).toBe(true);
    expect(fits(dish, [diet])).toBe(false);
    expect(verdictOn(dish, [diet], "walnut-oil").warning.long).toBe("Not nut-free: walnut oil");
  });
});

const BROTH = { ...line("chicken bone broth", "1 cup"), families: ["chicken", "onion"] };

test("a hidden food is named with where it hides, and its line is marked", () => {
  const dish = opened(recipe("dish", [line("lamb", "1 lb"), BROTH]));
  dish.foods[1].hides = ["onion"];
  const { conflicts, warning } = verdictOn(dish, [dietOf({ avoid: ["onion"] })], null);
  expect(warning.long).toBe("Has onion, in the broth");
  expect([0, 1].map((position) => lineWarning(conflicts, position))).toEqual([null, warning.long]);
});

test("a missing FODMAP flag names the foods behind it", () => {
  const dish = opened({ ...STEW, flagCauses: { fodmap: ["red-onion"] } });
  const warningFor = (name) =>
    verdictOn(dish, [dietOf({ name, freeOf: ["fodmap"] })], null).warning.long;
  expect(warningFor()).toBe("Not FODMAP-free: red onions");
  expect(warningFor("Partner")).toBe("Not for Partner: red onions (high FODMAP)");
});

test("a card leads with the allergy and counts the rest, which the long warning names", () => {
  const diets = [
    { avoid: ["honey"] },
    { name: "Partner", freeOf: ["dairy", "nut"] },
    { name: "Youngest", freeOf: ["nut"] },
    { freeOf: ["nut"] },
  ].map(dietOf);
  expect(verdictOn(opened(PANCAKES), diets, null).warning).toEqual({
    short: "Not for Partner or Youngest: almond flour (tree nut), and 2 more",
    long: "Not for Partner or Youngest: almond flour (tree nut). Not for Partner: butter (dairy). Has honey",
  });
});

test("an avoided allergen comes before a diet on a card", () => {
  const diets = [{ freeOf: ["fodmap"] }, { name: "Youngest", avoid: ["shellfish"] }].map(dietOf);
  expect(verdictOn(opened(CURRY), diets, null).warning.short).toBe(
    "Not for Youngest: shrimp (shellfish), and 1 more",
  );
});

test("an allergen that only the recipe declares is avoided too", () => {
  const dish = opened({ ...STEW, allergens: ["fish"] });
  expect(verdictOn(dish, [dietOf({ avoid: ["seafood"] })], null).warning.long).toBe("Has seafood");
});

test("a food is still avoided after it is renamed", () => {
  const dish = opened(recipe("dish", [{ ...line("coriander leaf", "1"), foodId: "cilantro" }]));
  expect(fits(dish, [dietOf({ avoid: ["cilantro"] })])).toBe(false);
});

test("a strict Dairy-free filter wins over a person who takes swaps", () => {
  expect(fits(opened(SOUP), [WITH_SWAPS, dietOf({ freeOf: ["dairy"] })])).toBe(false);
});

test.each([
  [["Dairy-free"], STEW, [WITH_SWAPS], null],
  [["Dairy-free with swap"], SOUP, [WITH_SWAPS], SWAP],
  [["Dairy-free with swap"], SOUP, [], null],
  [[], SOUP, [WITH_SWAPS], null],
  [[], SOUP, [dietOf({ avoid: ["coconut"] })], null],
  [[], SALMON, [], null],
])("the dairy badges are %j (%#)", (expected, dish, diets, fat) => {
  const labels = verdictOn(opened(dish), diets, fat).badges.map(({ label }) => label);
  expect(labels.filter((label) => label.includes("Dairy"))).toEqual(expected);
});

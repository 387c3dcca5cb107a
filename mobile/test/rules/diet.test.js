import { dietBadges } from "../../src/domain/household/badges";
import {
  containsText,
  dietWarning,
  findAvoidChoices,
  fitsDiet,
  NO_DIET,
} from "../../src/domain/household/diet";
import { defaultChoice } from "../../src/domain/plan/queue";
import { catalogOf, opened, plain } from "../fixtures/catalogs";
import { line, withSwap } from "../fixtures/foods";
import { BUTTER, CURRY, PANCAKES, recipe, SALMON, SOUP, STEW } from "../fixtures/recipes";

const dietOf = (fields) => ({ ...NO_DIET, ...fields });
const WITH_SWAPS = dietOf({ freeOf: ["dairy"], includeSwaps: true });

describe.each([
  ["a full catalog", opened],
  ["a catalog with only the required fields", (each) => opened(plain(each))],
])("in %s", (_, open) => {
  test.each([
    [PANCAKES, false, "Contains: tree nuts, egg, dairy"],
    [PANCAKES, true, "Contains: tree nuts, egg, coconut"],
    [CURRY, false, "Contains: coconut, shellfish"],
    [SALMON, false, "Contains: dairy, fish"],
    [SALMON, true, "Contains: dairy, fish"],
    [
      STEW,
      false,
      "Contains no tree nuts, egg, dairy, coconut, fish, shellfish, sesame, mustard or celery",
    ],
  ])("the Contains line names every allergen (%#)", (dish, swapped, text) => {
    expect(containsText(open(dish), swapped)).toBe(text);
  });

  test.each([
    [null, STEW, { freeOf: ["nut", "dairy"] }, false],
    ["Not nut-free or egg-free.", PANCAKES, { freeOf: ["nut", "egg"] }, false],
    ["Not FODMAP-free.", STEW, { freeOf: ["fodmap"] }, false],
    ["Not dairy-free without the swap.", SOUP, { freeOf: ["dairy"] }, false],
    [null, SOUP, { freeOf: ["dairy"] }, true],
    ["Not dairy-free.", SALMON, { freeOf: ["dairy"] }, false],
    ["Not dairy-free.", SALMON, { freeOf: ["dairy"] }, true],
    ["Not dairy-free.", SOUP, { freeOf: ["dairy"], avoid: ["coconut"] }, false],
    ["Has coconut oil, which you avoid.", SOUP, { avoid: ["coconut"] }, true],
    [null, SOUP, { avoid: ["coconut"] }, false],
    ["Has shrimp, which you avoid.", CURRY, { avoid: ["shellfish"] }, false],
  ])("the warning is %j (%#)", (warning, dish, diet, swapped) => {
    expect(dietWarning(open(dish), dietOf(diet), swapped)).toBe(warning);
  });

  test.each([
    ["coconut", "coconut milk", true],
    ["coconut", "coconut oil", true],
    ["coconut", "coconut flour", true],
    ["coconut oil", "coconut milk", false],
    ["fish", "salmon", true],
    ["fish", "shrimp", false],
    ["onion", "red onion", true],
    ["almonds", "almond flour", true],
    ["lemon", "Lemons", true],
    ["jalapeno", "jalapeños", true],
    ["butter", "butternut squash", false],
    ["butter", "almond butter", false],
    ["egg", "eggplant", false],
  ])("avoiding %s rules out %s: %s", (avoided, food, isRuledOut) => {
    const dish = open(recipe("dish", [line(food, "1")]));
    expect(fitsDiet(dish, dietOf({ avoid: [avoided] }))).toBe(!isRuledOut);
  });

  test("a recipe is swappable only when every dairy line has a swap", () => {
    const half = open(recipe("half", [BUTTER, line("ghee", "1 tbsp")]));
    expect(fitsDiet(open(SOUP), WITH_SWAPS)).toBe(true);
    expect(fitsDiet(half, WITH_SWAPS)).toBe(false);
    expect(defaultChoice(half, WITH_SWAPS).swapped).toBe(false);
  });

  test("a swap with nuts in it is no swap for a nut-free household", () => {
    const dish = open(recipe("dish", [withSwap(BUTTER, "walnut oil", "2 tbsp")]));
    const diet = { ...WITH_SWAPS, freeOf: ["nut", "dairy"] };
    expect(fitsDiet(dish, WITH_SWAPS)).toBe(true);
    expect(fitsDiet(dish, diet)).toBe(false);
    expect(defaultChoice(dish, diet).swapped).toBe(false);
    expect(dietWarning(dish, diet, true)).toBe("Not nut-free.");
  });
});

test.each([
  [{}, false],
  [{ freeOf: ["dairy"] }, true],
  [{ freeOf: ["dairy"], avoid: ["coconut"] }, false],
])("for the diet %j the swap starts on: %s", (diet, swapped) => {
  expect(defaultChoice(opened(SOUP), dietOf(diet))).toEqual({ servings: 4, swapped });
});

test("a recipe with butter never wears the plain Dairy-free badge", () => {
  const dairyBadges = (dish) =>
    dietBadges(opened(dish), WITH_SWAPS)
      .map(({ label }) => label)
      .filter((label) => label.includes("Dairy"));
  expect([STEW, SOUP, SALMON].map(dairyBadges)).toEqual([
    ["Dairy-free"],
    ["Dairy-free with swap"],
    [],
  ]);
});

test("ingredients to avoid are picked from the catalog's foods, widest first", () => {
  const { foods } = catalogOf();
  const [widest, ...others] = findAvoidChoices(foods, "Coco");
  expect(widest).toMatchObject({ name: "coconut", covers: ["coconut oil", "coconut milk"] });
  expect(others.map(({ name }) => name)).toEqual(["coconut milk", "coconut oil"]);
  expect(findAvoidChoices(foods, "water")).toEqual([]);
});

import {
  courseAndSeasonText,
  footnotes,
  ingredientLines,
  prepAndCookText,
  sizeCaveat,
  stepText,
  wordsFor,
} from "@arrowroot/recipe-rules/dish/recipeView";
import { durationText } from "@arrowroot/recipe-rules/wording";
import { webAddress } from "../../src/domain/catalog/catalog";
import { CATALOG_URL, opened, plain } from "../fixtures/catalogs";
import { line } from "../fixtures/foods";
import { BUTTER, recipe, SOUP } from "../fixtures/recipes";
import { readIngredients } from "../support/readIngredients";

const AS_WRITTEN = { servings: 4, fat: null };
const SWAPPED = { servings: 4, fat: "coconut-oil" };

test.each([
  [4, "us", ["2 lb butternut squash", "1 cup broth", "2 tbsp butter", "2 cups water", "salt"]],
  [6, "us", ["3 lb butternut squash", "1 ½ cup broth", "3 tbsp butter", "3 cups water", "salt"]],
  [8, "us", ["4 lb butternut squash", "2 cups broth", "4 tbsp butter", "4 cups water", "salt"]],
  [8, "metric", ["1800 g butternut squash", "480 ml broth", "56 g butter", "960 ml water", "salt"]],
])("the soup for %i in %s units", (servings, units, lines) => {
  expect(readIngredients(SOUP, { servings, units })).toEqual(lines);
});

test("an amount that does not scale stays, and one with no metric value is marked", () => {
  const dish = recipe("dish", [{ ...BUTTER, scalable: false }, line("honey", "1 tbsp")]);
  expect(readIngredients(dish, { servings: 8, units: "metric", fat: "coconut-oil" })).toEqual([
    "21 g coconut oil",
    "2 tbsp (US) honey",
  ]);
});

describe("a swap", () => {
  const butterLine = (dish, choice) => ingredientLines(opened(dish), choice, "us")[2];

  test("shows under its ingredient, at its own scaled amount", () => {
    expect(butterLine(SOUP, { ...AS_WRITTEN, servings: 8 })).toMatchObject({
      amount: "4 tbsp",
      name: "butter",
      swapText: "Non-dairy swap: 3 tbsp coconut oil",
    });
  });

  test("becomes the ingredient when it is switched on", () => {
    expect(butterLine(SOUP, SWAPPED)).toMatchObject({
      amount: "1 ½ tbsp",
      name: "coconut oil",
      swapText: "Non-dairy swap for 2 tbsp butter",
    });
  });

  test("given only by name stands in at the same amount", () => {
    expect(butterLine(plain(SOUP), SWAPPED)).toMatchObject({
      amount: "2 tbsp",
      name: "coconut oil",
    });
  });

  test("changes the butter in the steps, and not the butternut", () => {
    expect(opened(SOUP).steps.map((step) => stepText(step, SWAPPED, "metric"))).toEqual([
      "Roast the butternut squash at 200°C.",
      "Blend with the broth, water and coconut oil.",
    ]);
  });

  test.each([
    [AS_WRITTEN, "us", "Brown at 350°F."],
    [AS_WRITTEN, "metric", "Brown at 180°C."],
    [SWAPPED, "us", "Melt at 350°F."],
    [SWAPPED, "metric", "Melt at 180°C."],
  ])("uses the author's own wording: %j, %s", (choice, units, text) => {
    const step = {
      order: 1,
      textUS: "Brown at 350°F.",
      textMetric: "Brown at 180°C.",
      swapTextUS: "Melt at 350°F.",
      swapTextMetric: "Melt at 180°C.",
    };
    expect(stepText(opened({ ...SOUP, steps: [step] }).steps[0], choice, units)).toBe(text);
  });
});

test("away from the base size, a line says which size the times and pan are for", () => {
  expect(sizeCaveat(SOUP, { servings: 4 })).toBeNull();
  expect(sizeCaveat(SOUP, { servings: 8 })).toMatch(/are for 4 servings\. Use a larger pan/);
  expect(sizeCaveat(SOUP, { servings: 2 })).toMatch(/are for 4 servings\. Use a smaller pan/);
});

test.each([
  [{ fitsEverySize: true }, false],
  [{ cookMin: 0 }, false],
  [{ cookMin: 0, fitsEverySize: false }, true],
])("a doubled recipe with %j has that line: %s", (fields, hasLine) => {
  expect(sizeCaveat(opened({ ...SOUP, ...fields }), { servings: 8 }) !== null).toBe(hasLine);
});

describe("a line's small print", () => {
  const milk = {
    ...line("coconut milk", "3/4 cup", "190 ml"),
    note: "chilled to 40°F",
    noteMetric: "chilled to 4°C",
    buyingNote: "No guar gum; a can holds 1¾ cups",
    buyingNoteMetric: "No guar gum; a can holds 400 ml",
    isNoteVital: true,
  };
  const leek = { ...line("leek", "2"), note: "sliced", buyingNote: "Slim ones" };
  const dish = opened(recipe("dish", [milk, leek, BUTTER]));
  const halved = (units) => ingredientLines(dish, { servings: 2, fat: null }, units);

  test("follows the units", () => {
    expect(halved("us")[0]).toMatchObject({
      amount: "⅜ cup",
      measure: "6 tbsp",
      note: milk.note,
      buyingNote: milk.buyingNote,
    });
    expect(halved("metric")[0]).toMatchObject({
      amount: "95 ml",
      measure: null,
      note: milk.noteMetric,
      buyingNote: milk.buyingNoteMetric,
    });
  });

  test("leaves a buying note that nothing depends on to the list", () => {
    expect(halved("metric")[1]).toMatchObject({ note: "sliced", buyingNote: null });
  });

  test("says how to measure the swap too", () => {
    expect(halved("us")[2].swapText).toBe("Non-dairy swap: ¾ tbsp coconut oil (2 ¼ tsp)");
  });
});

test.each([
  ["unsalted, cold", "Unsalted, with no sugar, wheat or tomato", "With no sugar, wheat or tomato"],
  ["unsalted", "Unsalted", null],
  ["cold", "Unsalted, with no sugar", "Unsalted, with no sugar"],
])("under the note %p, a buying note says nothing twice", (note, buyingNote, shown) => {
  const broth = { ...line("broth", "1 cup"), note, buyingNote, isNoteVital: true };
  expect(wordsFor(broth, "us")).toMatchObject({ note, buyingNote: shown });
});

test.each([
  [false, "us", []],
  [true, "us", [expect.stringMatching(/FODMAP-free .* at one serving/)]],
  [false, "metric", [expect.stringMatching(/tbsp is 15 ml/)]],
])("footnotes say only what applies: FODMAP-free %s, in %s units", (fodmap, units, expected) => {
  const dish = opened(
    recipe("dish", [line("olive oil", "1 tbsp", "1 tbsp")], { freeOf: { fodmap } }),
  );
  expect(footnotes(dish, ingredientLines(dish, AS_WRITTEN, units), units)).toEqual(expected);
});

test.each([
  [10, 75, 85, "10 min prep, 1 h 15 min cook"],
  [10, 0, 130, "10 min prep"],
  [10, 0, 10, "no cooking"],
])("%i to prepare and %i to cook, of %i, read %s", (prepMin, cookMin, totalMin, text) => {
  expect(prepAndCookText({ prepMin, cookMin, totalMin })).toBe(text);
});

test("a course that this release does not know leaves no stray dot", () => {
  const dish = opened({ ...SOUP, courses: ["brunch"], seasons: ["winter"] });
  expect(courseAndSeasonText(dish)).toBe("winter");
});

test.each([
  [0, "0 min"],
  [60, "60 min"],
  [75, "1 h 15 min"],
  [120, "2 h"],
  [160, "2 h 40 min"],
  [10_110, "7 days"],
])("%i minutes read %s", (minutes, text) => {
  expect(durationText(minutes)).toBe(text);
});

test.each([
  ["/catalog/a.webp", `${CATALOG_URL}/catalog/a.webp`],
  ["catalog/a.webp", `${CATALOG_URL}/catalog/a.webp`],
  ["https://other.test/a", "https://other.test/a"],
  [" http://other.test ", "http://other.test"],
  ["Https://other.test/A", "https://other.test/A"],
  ["javascript:alert(1)", null],
  ["tel:5550100", null],
  ["//other.test/a", null],
  ["", null],
  [null, null],
])("the catalog's address %j opens as %j", (address, opensAs) => {
  expect(webAddress(address, CATALOG_URL)).toBe(opensAs);
});

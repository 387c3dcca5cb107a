import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { NO_CATALOG } from "../../src/domain/catalog/catalog";
import {
  alreadyCoveredText,
  coverText,
  findAvoidChoices,
} from "../../src/domain/household/avoidChoices";
import { isAvoiding, NO_DIET, withAvoidToggled } from "../../src/domain/household/diet";
import { fits } from "../../src/domain/household/fit";
import { catalogOf, plain } from "../fixtures/catalogs";
import { dietOf } from "../fixtures/diets";
import { RECIPES } from "../fixtures/recipes";
import { openRealCatalog } from "../support/realCatalog";

const catalog = openRealCatalog();
const bestFor = (query, within = catalog) => findAvoidChoices(within, query)[0];

/** Those of `unwanted` that are in a recipe which fits the `diets`. */
function stillServed(unwanted, diets) {
  const left = catalog.summaries.filter((summary) => fits(summary, diets));
  const leftIds = new Set(left.flatMap(({ foods }) => foods.map(({ foodId }) => foodId)));
  return unwanted.filter(({ foodId }) => leftIds.has(foodId));
}

test.each([
  ["nuts", "nuts", "almond flour"],
  ["Tree nut", "nuts", "pine nuts"],
  ["seafood", "seafood", "fish sauce"],
  ["coco", "coconut", "coconut aminos"],
  ["onions", "onion", "chicken bone broth"],
  ["liver", "liver", "chicken liver"],
  ["milk", "dairy", "ghee"],
  ["prawns", "shrimp", "shrimp"],
  ["courgette", "zucchini", "zucchini"],
])("%s first offers %s, which covers %s", (query, name, covered) => {
  expect(bestFor(query).name).toBe(name);
  expect(bestFor(query).foods.map((food) => food.name)).toContain(covered);
});

test("a food leads to its families, and a family to its foods", () => {
  const namesFor = (query) => findAvoidChoices(catalog, query).map(({ name }) => name);
  expect(namesFor("prawn")).toEqual(expect.arrayContaining(["shellfish", "seafood"]));
  expect(namesFor("nuts")).toEqual(expect.arrayContaining(["almonds", "cashews"]));
});

test.each([
  ["coconut", "coconut milk", "Already covered by “no coconut”"],
  ["seafood", "shellfish", "Already covered by “no seafood”"],
  ["nuts", "pecans", "Already covered by “nut-free”"],
  ["shellfish", "seafood", null],
  ["coconut", "cocoa", null],
  ["coconut", "coconut", null],
])("with %s avoided, %s says %s", (avoided, query, text) => {
  expect(alreadyCoveredText(bestFor(query), withAvoidToggled(NO_DIET, bestFor(avoided)))).toBe(
    text,
  );
});

test.each(["nuts", "egg", "nightshades", "celery"])("what %s is said to cover is gone", (query) => {
  const diets = [withAvoidToggled(NO_DIET, bestFor(query))];
  const covered = findAvoidChoices(catalog, query)
    .filter((choice) => alreadyCoveredText(choice, diets[0]))
    .flatMap(({ foods }) => foods);
  expect(covered).not.toEqual([]);
  expect(stillServed(covered, diets)).toEqual([]);
});

test("whatever is picked, no recipe with a food that it covers is left", () => {
  for (const choice of findAvoidChoices(catalog, "")) {
    const diets = [{ ...withAvoidToggled(NO_DIET, choice), includeSwaps: false }];
    expect(stillServed(choice.foods, diets)).toEqual([]);
  }
});

test.each(FREE_OF_FLAGS)("a %s-free diet keeps every recipe that has the flag", (flag) => {
  const diets = [dietOf({ freeOf: [flag] })];
  const misjudged = catalog.summaries.filter((each) => fits(each, diets) !== each.freeOf[flag]);
  expect(misjudged.map(({ id }) => id)).toEqual([]);
});

test("a name that release 1.0 stored shows as ticked, and can be unticked", () => {
  const diet = dietOf({ avoid: ["almonds"] });
  expect(isAvoiding(diet, bestFor("almond"))).toBe(true);
  expect(withAvoidToggled(diet, bestFor("almond")).avoid).toEqual([]);
});

test("a catalog with only the required fields still offers whole classes", () => {
  expect(coverText(bestFor("seafood", catalogOf(plain(RECIPES))))).toBe("Covers shrimp and salmon");
});

test("with no catalog there is nothing to offer", () => {
  expect(["", "nuts"].flatMap((query) => findAvoidChoices(NO_CATALOG, query))).toEqual([]);
});

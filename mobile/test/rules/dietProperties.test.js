// The household's rules against a plain table of who cannot eat what, which shares no code with them.
import { containsText } from "@arrowroot/recipe-rules/dish/claimWords";
import { ingredientsFor } from "@arrowroot/recipe-rules/dish/recipeView";
import fc from "fast-check";
import { recipeIn } from "../../src/domain/catalog/catalog";
import { choiceFor, fatOptions } from "../../src/domain/household/choice";
import { fits } from "../../src/domain/household/fit";
import { verdictOn } from "../../src/domain/household/verdict";
import { lineWarning } from "../../src/domain/household/warnings";
import { catalogOf, plain } from "../fixtures/catalogs";
import { dietOf } from "../fixtures/diets";
import { butterOr } from "../fixtures/fats";
import { line } from "../fixtures/foods";
import { recipe } from "../fixtures/recipes";
import { forAll } from "../support/forAll";

const RULED_OUT_BY = {
  "almond flour": ["nut", "nuts", "almonds"],
  beef: ["beef"],
  butter: ["dairy", "butter"],
  "butternut squash": [],
  "coconut oil": ["coconut"],
  egg: ["egg"],
  ghee: ["dairy"],
  "olive oil": ["olive oil"],
  "red onion": ["onion"],
  salmon: ["fish", "seafood"],
  shrimp: ["seafood"],
  "walnut oil": ["nut", "nuts"],
};
const FLAGS = ["nut", "dairy", "egg"];
const SWAPS = ["coconut oil", "walnut oil", "olive oil"];
const AVOIDABLE = [...new Set(Object.values(RULED_OUT_BY).flat())].filter(
  (word) => !FLAGS.includes(word),
);

const canEat = ({ freeOf, avoid }, food) =>
  ![...freeOf, ...avoid].some((word) => RULED_OUT_BY[food].includes(word));
const allCanEat = (people, foods) =>
  people.every((person) => foods.every((food) => canEat(person, food)));

function shouldFit({ foods, swaps }, people) {
  if (swaps.length === 0) return allCanEat(people, foods);
  const dairyFree = people.filter(({ freeOf }) => freeOf.includes("dairy"));
  const takesSwaps = dairyFree.length > 0 && dairyFree.every(({ includeSwaps }) => includeSwaps);
  return (takesSwaps ? swaps : ["butter"]).some((fat) => allCanEat(people, [...foods, fat]));
}

const anyDish = fc.record({
  foods: fc.subarray(Object.keys(RULED_OUT_BY), { minLength: 1, maxLength: 3 }),
  swaps: fc.shuffledSubarray(SWAPS),
});
const anyPerson = fc.record({
  freeOf: fc.subarray(FLAGS, { maxLength: 2 }),
  includeSwaps: fc.constantFrom(true, true, false),
  avoid: fc.subarray(AVOIDABLE, { maxLength: 2 }),
});
const anyCase = [
  fc.array(anyDish, { minLength: 8, maxLength: 8 }),
  fc.array(anyPerson, { minLength: 1, maxLength: 3 }),
  fc.boolean(),
];

const published = ({ foods, swaps }, id) =>
  recipe(`${id}`, [
    ...foods.map((food) => line(food, "1")),
    ...(swaps.length > 0 ? [butterOr(...swaps)] : []),
  ]);

const forAllDishes = (check) =>
  forAll(anyCase, (dishes, unnamed, isPlain) => {
    const recipes = dishes.map(published);
    const catalog = catalogOf(isPlain ? plain(recipes) : recipes);
    const people = unnamed.map((person, index) => ({ ...person, name: `Person ${index}` }));
    const diets = people.map(dietOf);
    dishes.forEach(({ foods, swaps }, id) => {
      const dish = recipeIn(catalog, `${id}`);
      const potWith = (fat) => ingredientsFor(dish, { servings: 4, fat }).map(({ name }) => name);
      // A catalog with only the required fields knows only the first swap.
      check({ dish, diets, people, potWith, foods, swaps: isPlain ? swaps.slice(0, 1) : swaps });
    });
  });

test("a recipe is offered exactly when all can eat it, and opens with a fat that they can", async () => {
  const fatsOffered = new Set();
  await forAllDishes(({ dish, diets, people, potWith, ...facts }) => {
    expect(fits(dish, diets)).toBe(shouldFit(facts, people));
    if (!fits(dish, diets)) return;
    const { fat } = choiceFor(dish, { diets });
    expect(allCanEat(people, potWith(fat))).toBe(true);
    fatsOffered.add(fat);
  });
  expect(fatsOffered.size).toBe(SWAPS.length + 1);
});

test("no swap that anyone avoids is chosen for them, also in place of a withdrawn one", () =>
  forAllDishes(({ dish, diets, people, potWith }) => {
    const chosen = [undefined, "tallow"].flatMap(
      (fat) => choiceFor(dish, { diets }, { fat }).fat ?? [],
    );
    expect(
      allCanEat(
        people,
        chosen.map((fat) => potWith(fat).at(-1)),
      ),
    ).toBe(true);
  }));

test("with any fat, a warning names exactly those who cannot eat it, and marks those lines", () =>
  forAllDishes(({ dish, diets, people, potWith }) => {
    for (const { fat } of [{ fat: null }, ...fatOptions(dish, diets)]) {
      const pot = potWith(fat);
      const { warning, conflicts } = verdictOn(dish, diets, fat);
      expect(people.filter(({ name }) => warning?.long.includes(name))).toEqual(
        people.filter((person) => !allCanEat([person], pot)),
      );
      expect(pot.filter((_, position) => lineWarning(conflicts, position))).toEqual(
        pot.filter((food) => !allCanEat(people, [food])),
      );
    }
  }));

test("with any fat, no badge contradicts a warning, and the Contains line is what is in the pot", () =>
  forAllDishes(({ dish, diets, potWith }) => {
    for (const { fat } of [{ fat: null }, ...fatOptions(dish, diets)]) {
      const { badges, conflicts } = verdictOn(dish, diets, fat);
      const claims = badges.map(({ label }) => label.toLowerCase().split("-")[0]);
      expect(conflicts.filter(({ flag }) => claims.includes(flag))).toEqual([]);

      const [, listed = ""] = containsText(dish, fat).split(":");
      expect(FLAGS.filter((flag) => listed.includes(` ${flag}`))).toEqual(
        FLAGS.filter((flag) => potWith(fat).some((food) => RULED_OUT_BY[food].includes(flag))),
      );
    }
  }));

import { nutritionOf } from "@arrowroot/recipe-rules/dish/nutrition";
import { opened } from "../fixtures/catalogs";
import { SOUP } from "../fixtures/recipes";

const FIGURES = {
  nutrition: [340, 10, 30, 4, 20, 1200],
  fatNutrition: { "coconut-oil": [250, 10, 30, 4, 10, 1200] },
};
const shown = (fields, fat = null) =>
  nutritionOf(opened({ ...SOUP, ...fields }), { servings: 8, fat });

test("the figures are for one serving, and say what they leave out", () => {
  expect(shown(FIGURES)).toMatchObject({
    figures: { energy: { number: "340", unit: "kcal" }, sodium: { number: "1,200", unit: "mg" } },
    energySources: [
      { name: "protein", share: 40 / 340 },
      { name: "fat", share: 180 / 340 },
      { name: "carbohydrate", share: 120 / 340 },
    ],
    basis: "One serving",
    omission: expect.stringMatching(/^Leaves out the unmeasured .*salt\.$/),
  });
});

test("a swap has its own figures, or else those as written", () => {
  expect(shown(FIGURES, "coconut-oil").figures.energy.number).toBe("250");
  expect(shown({ nutrition: FIGURES.nutrition }, "coconut-oil").figures.energy.number).toBe("340");
});

test("a recipe with no figures shows none, and one with no energy has no sources", () => {
  expect(shown({})).toBeNull();
  expect(shown({ nutrition: [0, 0, 0, 0, 0, 5] }).energySources).toEqual([]);
});

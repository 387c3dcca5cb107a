// Shopping lists from the editor's own content. No recipe is named, so any may come or go.
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { ingredientsFor } from "@arrowroot/recipe-rules/dish/recipeView";
import { fatsOf } from "@arrowroot/recipe-rules/dish/swaps";
import { AISLES } from "@arrowroot/recipe-rules/vocabulary";
import fc from "fast-check";
import { foodIn, recipeIn } from "../../src/domain/catalog/catalog";
import { groupList } from "../../src/domain/shopping/groups";
import { NEWLY_LISTED } from "../../src/domain/shopping/listedMeals";
import { itemsOf } from "../../src/domain/shopping/listItems";
import { withCurrentNeeds } from "../../src/domain/shopping/needs";
import { rowText } from "../../src/domain/shopping/rowText";
import { openRealCatalog } from "../support/realCatalog";
import { gramsNeeded, gramsOf, readAmount } from "../support/shopScales";

const SAFETY_WORDS = /\bpasteurized|for eating raw|nut-free/g;
const WEIGHT_STEPS = { lb: 1 / 4, g: 50, kg: 0.05 };

const catalog = openRealCatalog();

/** Each recipe's meals: one for every size and fat. */
const MEALS = catalog.summaries.map((summary) =>
  summary.servingOptions.flatMap((servings) =>
    [null, ...fatsOf(summary).swaps.map(({ foodId }) => foodId)].map((fat) => {
      const meal = { ...NEWLY_LISTED, id: summary.id, recipeId: summary.id, servings, fat };
      const [listed] = withCurrentNeeds([meal], catalog, { servings: null, diets: [] });
      const lines = ingredientsFor(recipeIn(catalog, summary.id), meal)
        .filter(({ neverBought }) => !neverBought)
        .map((line) => ({ ...line, mealId: meal.id }));
      return { listed, lines };
    }),
  ),
);

function amountFault(amount, lines, food, units) {
  const shelf = units === "metric" && food.soldMetric ? { ...food, sold: food.soldMetric } : food;
  const meals = [...groupBy(lines, ({ mealId }) => mealId).values()];
  const needs = meals.map((own) => gramsNeeded(own, food, units));
  const [least, most] = ["least", "most"].map((bound) =>
    needs.reduce((sum, need) => sum + need[bound], 0),
  );
  if (most === 0 || /^(a pinch|less than)/.test(amount)) return null;
  const [qty, unit] = readAmount(amount) ?? [];
  if (!qty) return "is not one amount";
  // The need alone is shown to the nearest eighth of a spoon, or gram.
  const rounding = food.sold ? 0 : ({ g: 1 / 2, ml: 1 / 2 }[unit] ?? 1 / 16);
  if (gramsOf(qty + rounding, unit, shelf) < least * 0.9499) return "is short";
  const pack = food.sold ? (WEIGHT_STEPS[unit] ?? 1) : Math.max(1, qty / 20);
  return gramsOf(qty - pack, unit, shelf) > most * 1.0001 ? "is a pack too much" : null;
}

function faultsOf(meals, units) {
  const layout = { view: "aisle", pantry: [], aisleOrder: AISLES };
  const items = itemsOf(meals.map(({ listed }) => listed));
  const rows = groupList(items, layout).flatMap((group) =>
    group.rows.map((row) => rowText(row, units)),
  );
  const byFood = groupBy(
    meals.flatMap(({ lines }) => lines),
    (line) => (line.partOf ?? line).foodId,
  );
  return [...byFood].flatMap(([foodId, lines]) => {
    const food = foodIn(catalog, foodId);
    const own = rows.filter(({ name }) => name === food.name || name === food.plural);
    if (own.length !== 1) return `${food.name} has ${own.length} rows`;
    const [{ amount, notes }] = own;
    const lost = lines
      .flatMap((line) => [
        ...(line.note?.match(SAFETY_WORDS) ?? []),
        (units === "metric" && line.buyingNoteMetric) || line.buyingNote || "",
      ])
      .find((words) => !notes.join().toLowerCase().includes(words.toLowerCase()));
    // An editor need not say how a food is bought, and its lines may then not add up.
    const fault = lost
      ? `lost "${lost}"`
      : (food.sold || food.staple) && amountFault(amount, lines, food, units);
    return fault ? `${amount} ${food.name} ${fault} (${lines.map(({ mealId }) => mealId)})` : [];
  });
}

describe.each(["us", "metric"])("in %s shops, each food is one right purchase", (units) => {
  test("for every recipe at every size and fat", () => {
    expect(MEALS.flat().flatMap((meal) => faultsOf([meal], units))).toEqual([]);
  });

  test("for 1,000 random weeks", () => {
    const anyDish = fc.tuple(fc.nat(MEALS.length - 1), fc.nat());
    const anyWeek = fc.uniqueArray(anyDish, { selector: ([at]) => at, minLength: 5, maxLength: 9 });
    const weeks = fc
      .sample(fc.noBias(anyWeek), { seed: 126, numRuns: 1000 })
      .map((dishes) => dishes.map(([at, choice]) => MEALS[at][choice % MEALS[at].length]));
    expect(weeks.flatMap((meals) => faultsOf(meals, units))).toEqual([]);
  });
});

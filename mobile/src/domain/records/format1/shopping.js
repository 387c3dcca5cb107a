// Format 1 stored a row for each recipe line, and deleted those that were cleared.
import { groupBy, omit, pick } from "@arrowroot/recipe-rules/collections";
import { foodIdOf } from "@arrowroot/recipe-rules/foodId";
import { productFor } from "@arrowroot/recipe-rules/shopping/product";
import { dayOf } from "../../calendar";
import { balanceOf } from "../../shopping/balance";
import { isTyped, NEWLY_LISTED, typedItem } from "../../shopping/listedMeals";
import { isSome, portionOf, withPortion } from "../../shopping/portions";
import { fatOf, mealIdOf, withSnapshot } from "./fields";

const groupsOf = (rows, keyOf) => [...groupBy(rows, keyOf).values()];

/** One line's checked and unchecked rows, as one need. */
function needOf(rows) {
  const [row] = rows;
  const total = (field) => rows.reduce((sum, each) => sum + each[field], 0) || null;
  const need = {
    ...pick(row, ["name", "plural", "aisle", "unitMetric", "note", "buyingNote", "insteadOf"]),
    lineId: row.ingredientId,
    foodId: foodIdOf(row.name),
    qty: total("qty"),
    unitUS: row.unit,
    qtyMetric: total("qtyMetric"),
    noteMetric: null,
    buyingNoteMetric: null,
  };
  return { ...need, ...productFor(need, () => undefined) };
}

function mealOf(rows) {
  const first = withSnapshot(rows[0]);
  const meal = {
    ...NEWLY_LISTED,
    ...pick(first, ["recipeId", "recipeSnapshot", "servings", "addedAt"]),
    id: mealIdOf(first.recipeId),
    fat: fatOf(first.swapped),
    needs: groupsOf(rows, (row) => [row.ingredientId, row.name, row.unit].join()).map(needOf),
    format1Hash: first.edition,
  };
  return rows
    .filter(({ checked }) => checked)
    .map((row) => ({
      ...portionOf(needOf([row])),
      gotOn: row.checkedOn ?? dayOf(new Date(row.addedAt)),
      isCleared: false,
    }))
    .reduce(withPortion, meal);
}

export function upgradeShopping(rows) {
  const ofRecipes = rows.filter((row) => !isTyped(row));
  return [
    ...groupsOf(ofRecipes, ({ recipeId }) => recipeId).map(mealOf),
    ...rows.filter(isTyped).map((row) => ({ ...typedItem(row), checked: row.checked })),
  ];
}

/**
 * Finishes a meal's upgrade once its recipe is at hand: what it `needs` beyond its rows had been
 * cleared, and so was got. If the recipe has changed since, only lines with no row at all count.
 */
export function withMissingRowsGot(meal, needs, { ingredientsHash }) {
  if (meal.format1Hash === undefined) return meal;
  const rows = meal.needs.map(portionOf);
  const hasRow = (line) =>
    rows.some(({ lineId, foodId }) => lineId === line.lineId || foodId === line.foodId);
  return balanceOf({ needs, got: rows })
    .lines.filter(
      (line) => isSome(line.open) && (meal.format1Hash === ingredientsHash || !hasRow(line)),
    )
    .map((line) => ({
      ...pick(line, ["foodId", "lineId", "unit"]),
      qty: line.open,
      gotOn: dayOf(new Date(meal.addedAt)),
      isCleared: true,
    }))
    .reduce(withPortion, omit(meal, ["format1Hash"]));
}

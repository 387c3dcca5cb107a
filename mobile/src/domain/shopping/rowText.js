import {
  nameAfterAmount,
  noteIn,
  piecesToBuy,
  showAmount,
  totalsByUnit,
} from "@arrowroot/recipe-rules/amounts";
import { unique } from "@arrowroot/recipe-rules/collections";
import { recipeSummaryIn } from "../catalog/catalog";
import { REMOVED_TITLE } from "../records/recipeSnapshot";
import { listOf } from "../wording";
import { isTyped } from "./listedMeals";

const distinct = (items, field) => unique(items.map((item) => item[field]).filter(Boolean));

const notesOf = (items, field, units) =>
  unique(items.map((item) => noteIn(item, field, units)).filter(Boolean));

const sumText = (totals, units) => totals.map((total) => showAmount(total, units).text).join(" + ");

/** The sum in kitchen measures, or null if it needs none. */
function measureText(totals, units) {
  const shown = totals.map((total) => showAmount(total, units));
  if (shown.every(({ measure }) => measure === null)) return null;
  return shown.map(({ text, measure }) => measure ?? text).join(" + ");
}

function unmeasuredText(items, hasAmount, units) {
  const unmeasured = items.filter(({ qty, qtyMetric }) => qty === null && qtyMetric === null);
  if (unmeasured.length === 0) return "";
  const notes = listOf(notesOf(unmeasured, "note", units));
  if (hasAmount) return `, plus ${notes || "extra"}`;
  return notes && `, ${notes}`;
}

/** What covers a row that ends in a fractional count: " (buy 2)", " (buy 1 lb + 2)". */
function buyText(totals, units) {
  const count = totals.at(-1);
  const qty = count && piecesToBuy(count);
  if (!qty) return "";
  // "½ can" needs only "1", but "200 ml" needs "1 can".
  const unitUS = showAmount(count, units).unit === count.unitUS ? null : count.unitUS;
  const wholes = [...totals.slice(0, -1), { qty, unitUS, qtyMetric: null }];
  return ` (buy ${sumText(wholes, units)})`;
}

/** What a row reads: its `amount` ("¼ cup + 2 tbsp"), the `name` after it, and `notes` for the shop. */
export function rowText({ items }, units) {
  const [first] = items;
  if (isTyped(first)) return { amount: "", name: first.name, notes: [] };

  const totals = totalsByUnit(items, units);
  const last = totals.at(-1) ?? first;
  const replaced = distinct(items, "insteadOf");
  const isAllSwap = items.every(({ insteadOf }) => insteadOf);
  const swapNote = `${isAllSwap ? "Instead" : "Partly instead"} of ${listOf(replaced)}`;
  return {
    amount: sumText(totals, units),
    name:
      nameAfterAmount(first, last) +
      buyText(totals, units) +
      unmeasuredText(items, totals.length > 0, units),
    notes: [
      measureText(totals, units),
      replaced.length > 0 && swapNote,
      ...notesOf(items, "buyingNote", units),
    ].filter(Boolean),
  };
}

/** The titles of the recipes that need a row. */
export const recipesNeeding = ({ items }, catalog) =>
  distinct(items, "recipeId").map((id) => recipeSummaryIn(catalog, id)?.title ?? REMOVED_TITLE);

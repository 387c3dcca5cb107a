import {
  nameAfterAmount,
  piecesToBuy,
  showAmount,
  totalsByUnit,
} from "@arrowroot/recipe-rules/amounts";
import { listingIn } from "../catalog";
import { unique } from "../collections";
import { REMOVED_TITLE } from "../recipeChanges";
import { listOf } from "../wording";
import { amountOf, isFreeText } from "./listItems";

const distinct = (items, field) => unique(items.map((item) => item[field]).filter(Boolean));

function unmeasuredText(items, hasAmount) {
  const unmeasured = items.filter(({ qty, qtyMetric }) => qty === null && qtyMetric === null);
  if (unmeasured.length === 0) return "";
  const notes = listOf(distinct(unmeasured, "note"));
  if (hasAmount) return `, plus ${notes || "extra"}`;
  return notes && `, ${notes}`;
}

/** What a row reads: its `amount` ("¼ cup + 2 tbsp"), the `name` after it, and `notes` for the shop. */
export function rowText({ items }, units) {
  const [first] = items;
  if (isFreeText(first)) return { amount: "", name: first.name, notes: [] };

  const totals = totalsByUnit(items.map(amountOf), units);
  const last = totals.at(-1) ?? amountOf(first);
  const pieces = piecesToBuy(last);
  const replaced = distinct(items, "insteadOf");
  const isAllSwap = items.every(({ insteadOf }) => insteadOf);
  const swapNote = `${isAllSwap ? "Instead" : "Partly instead"} of ${listOf(replaced)}`;
  return {
    amount: totals.map((total) => showAmount(total, units).text).join(" + "),
    name:
      nameAfterAmount(first, last) +
      (pieces ? ` (buy ${pieces})` : "") +
      unmeasuredText(items, totals.length > 0),
    notes: [...(replaced.length > 0 ? [swapNote] : []), ...distinct(items, "buyingNote")],
  };
}

/** The titles of the recipes that need a row. */
export const recipesNeeding = ({ items }, catalog) =>
  distinct(items, "recipeId").map((id) => listingIn(catalog, id)?.title ?? REMOVED_TITLE);

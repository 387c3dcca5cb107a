import { nameAfterAmount, noteIn, showAmount } from "@arrowroot/recipe-rules/amounts";
import { groupBy, unique } from "@arrowroot/recipe-rules/collections";
import { purchaseOf } from "@arrowroot/recipe-rules/shopping/purchase";
import { capitalize, countOf, listOf } from "@arrowroot/recipe-rules/wording";
import { titleOf } from "../records/recipeSnapshot";
import { isTyped } from "./listedMeals";
import { isRefill } from "./pantry";

/**
 * @typedef {object} RowText
 * @property {string} name As inside a sentence. `label` is how it starts a line.
 * @property {string} amount Empty for salt to taste.
 * @property {?string} need What stands beneath the amount: "21 cloves", "to taste".
 * @property {string[]} notes What matters in the shop.
 */

const notesOf = (items, field, units) =>
  unique(items.map((item) => noteIn(item, field, units)).filter(Boolean));

function unmeasuredText(items, amount, units) {
  const unmeasured = items.filter(({ qty, qtyMetric }) => qty === null && qtyMetric === null);
  if (unmeasured.length === 0) return null;
  const notes = listOf(notesOf(unmeasured, "note", units));
  return amount ? `plus ${notes || "extra"}` : notes;
}

function swapNote(items) {
  const replaced = items.map(({ insteadOf }) => insteadOf).filter(Boolean);
  const lead = replaced.length === items.length ? "Instead" : "Partly instead";
  return replaced.length > 0 && `${lead} of ${listOf(unique(replaced))}`;
}

export const shopWordsFor = (items, units) =>
  unique(items.flatMap((item) => noteIn(item, "shopWords", units) ?? []));

/** The shop words as `{words, askers}`. Words that the same items ask for stay together. */
function requestsOf(items, units) {
  const wordsByItem = items.map((item) => shopWordsFor([item], units));
  const whoAsks = (word) => String(wordsByItem.map((words) => words.includes(word)));
  return [...groupBy(unique(wordsByItem.flat()), whoAsks).values()].map((words) => ({
    words,
    askers: items.filter((_, index) => wordsByItem[index].includes(words[0])),
  }));
}

/** "Very ripe" or, where only some of the row must be so, "Pasteurized: 2". */
function lineNotes(items, amount, units) {
  const requests = requestsOf(items, units);
  const forSome = requests.filter(({ askers }) => askers.length < items.length);

  function partOf(request) {
    if (!forSome.includes(request)) return null;
    const { text, inline, need } = purchaseOf(request.askers, units);
    if (text !== amount) return inline;
    // The row's one avocado can be all ripe, but not all firm too.
    return forSome.length > 1 ? need : null;
  }
  return requests.map((request) =>
    capitalize([request.words.join(", "), partOf(request)].filter(Boolean).join(": ")),
  );
}

function asPurchase(items, units) {
  const { text, need } = purchaseOf(items, units);
  const { name, plural } = items[0].product;
  return { name: text === "1" ? name : (plural ?? name), amount: text, need };
}

function asRecipeLine([item], units) {
  const { text, measure } = showAmount(item, units);
  return { name: nameAfterAmount(item, item), amount: text, need: measure };
}

/** At home there are no packs, and lemon juice is not lemons. */
const asKept = (items, units) =>
  asPurchase(
    items.map((item) => {
      const product = item.foodId === item.product.foodId ? item.product : item;
      return {
        ...item,
        part: null,
        product: { ...product, sold: null, soldMetric: null, staple: true },
      };
    }),
    units,
  );

const WORDINGS = { purchase: asPurchase, line: asRecipeLine, kept: asKept };

/** @returns {RowText} */
export function rowText({ items: allItems, shows }, units) {
  const items = allItems.filter((item) => !isTyped(item));
  const ranOut = allItems.some(isRefill) ? ["Ran out"] : [];
  if (items.length === 0) {
    const [{ name }] = allItems;
    const label = ranOut.length > 0 ? capitalize(name) : name;
    return { name, label, amount: "", need: null, notes: ranOut };
  }

  const { name, amount, need } = WORDINGS[shows](items, units);
  return {
    name,
    label: capitalize(name),
    amount,
    need: [need, unmeasuredText(items, amount, units)].filter(Boolean).join(", ") || null,
    notes: [
      ...ranOut,
      swapNote(items),
      ...lineNotes(items, amount, units),
      ...notesOf(items, "buyingNote", units),
    ].filter(Boolean),
  };
}

/** A RowText's amount and what stands beneath it, on one line: "3 heads (21 cloves)". */
export const amountWithNeed = ({ amount, need }) =>
  amount && need ? `${amount} (${need})` : amount || need;

/** The one recipe that needs a row, or how many do. Any that has been removed is named. */
export function recipesText({ items }, catalog) {
  const byRecipe = groupBy(
    items.filter((item) => !isTyped(item)),
    ({ recipeId }) => recipeId,
  );
  const titles = [...byRecipe.values()].map(([item]) => titleOf(item, catalog));
  const named = titles.filter(({ was }) => was || titles.length === 1);
  return [
    titles.length > 1 && countOf(titles.length, "recipe"),
    ...unique(named.flatMap(({ title, was }) => [title, was])),
  ]
    .filter(Boolean)
    .join(" · ");
}

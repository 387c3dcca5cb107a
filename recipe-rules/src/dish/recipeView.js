// A recipe in the words that the app and the published pages show.
import { nameAfterAmount, noteIn, scaleAmount, showAmount } from "../amounts.js";
import { groupBy } from "../collections.js";
import { ANY_SEASON } from "../vocabulary.js";
import { capitalize, countOf, durationText } from "../wording.js";
import { costText } from "./claimWords.js";
import { allergensIn } from "./contents.js";
import { fatName, isSwap, replacementFor } from "./swaps.js";

/**
 * @typedef {object} Line An ingredient at the chosen size, fat and units.
 * @property {string} id
 * @property {string} [group] The heading that it stands under.
 * @property {string} amount Empty for salt to taste.
 * @property {?string} measure How to measure an awkward amount.
 * @property {string} name
 * @property {?string} note
 * @property {?string} buyingNote Only one that a badge or safety depends on.
 * @property {?string} swapText
 */

export const COOKER_LABEL = "Slow or pressure cooker";

/** An ingredient, or a `food` that takes its place, for `servings`. */
export const sized = (recipe, servings, ingredient, food = ingredient) =>
  ingredient.scalable ? { ...food, ...scaleAmount(food, servings, recipe.baseServings) } : food;

/** The ingredients at the chosen size and fat. A replaced one has what was written as `insteadOf`. */
export function ingredientsFor(recipe, { servings, fat }) {
  return recipe.ingredients.map((ingredient) => {
    const written = sized(recipe, servings, ingredient);
    const replacement = replacementFor(recipe, ingredient, fat);
    if (!replacement) return written;
    return {
      ...sized(recipe, servings, ingredient, replacement),
      id: written.id,
      insteadOf: written,
    };
  });
}

/** A buying note, less the clauses that the line's own `note` has just said. */
function unsaid(buyingNote, note) {
  if (!buyingNote || !note) return buyingNote;
  const said = note.toLowerCase().split(", ");
  const rest = buyingNote.split(", ").filter((clause) => !said.includes(clause.toLowerCase()));
  return rest.length > 0 ? capitalize(rest.join(", ")) : null;
}

export function wordsFor(food, units) {
  const { text, measure } = showAmount(food, units);
  const note = noteIn(food, "note", units);
  return {
    amount: text,
    measure,
    name: nameAfterAmount(food, food),
    note,
    buyingNote: food.isNoteVital ? unsaid(noteIn(food, "buyingNote", units), note) : null,
  };
}

/** "12 tbsp coconut oil (¾ cup)" */
export function spelledOut(food, units) {
  const { amount, name, measure } = wordsFor(food, units);
  return [amount, name, measure && `(${measure})`].filter(Boolean).join(" ");
}

/** The swap to name under an ingredient that is still dairy: the `preferred` fat, else its first. */
export const swapUnder = (recipe, ingredient, fat, preferred) =>
  isSwap(recipe, fat)
    ? undefined
    : (replacementFor(recipe, ingredient, preferred) ?? ingredient.swaps?.[0]);

/** @returns {Line[]} */
export function ingredientLines(recipe, choice, units, preferredSwap = null) {
  function swapText(ingredient, { insteadOf }) {
    const swap = swapUnder(recipe, ingredient, choice.fat, preferredSwap);
    if (swap) {
      return `Non-dairy swap: ${spelledOut(sized(recipe, choice.servings, ingredient, swap), units)}`;
    }
    const lead = isSwap(recipe, choice.fat) ? "Non-dairy swap for" : "Instead of";
    return insteadOf ? `${lead} ${spelledOut(insteadOf, units)}` : null;
  }
  return ingredientsFor(recipe, choice).map((food, position) => ({
    id: food.id,
    group: recipe.ingredients[position].group ?? undefined,
    ...wordsFor(food, units),
    swapText: swapText(recipe.ingredients[position], food),
  }));
}

/** Each Line as `textOf` words it, with each heading as a line of its own: "For the sauce:". */
export const withHeadings = (lines, textOf) =>
  [...groupBy(lines, ({ group }) => group)].flatMap(([group, members]) => [
    ...(group ? [`${group}:`] : []),
    ...members.map(textOf),
  ]);

/** "⅜ cup (6 tbsp) cassava flour, sifted" */
export function lineText({ amount, measure, name, note }) {
  const food = [amount, measure && `(${measure})`, name].filter(Boolean).join(" ");
  return note ? `${food}, ${note}` : food;
}

/** Another sweetener, `food`, in the place of an ingredient. */
export function standInWords(recipe, { servings, fat }, units, ingredient, food) {
  const { note, buyingNote } = wordsFor(food, units);
  return {
    name: food.name,
    text: spelledOut(sized(recipe, servings, ingredient, food), units),
    advice: [buyingNote && `${buyingNote}.`, note].filter(Boolean).join(" "),
    cost: costText(food, allergensIn(recipe, fat)),
  };
}

/** "Serves 6, made with olive oil" */
export const servesText = (recipe, { servings, fat }) =>
  fat ? `Serves ${servings}, made with ${fatName(recipe, fat)}` : `Serves ${servings}`;

export const stepText = (step, { fat }, units) =>
  (step.fatTexts?.[fat] ?? step)[units === "metric" ? "textMetric" : "textUS"];

export function sizeCaveat({ baseServings, cookMin, fitsEverySize }, { servings }) {
  if (servings === baseServings || (fitsEverySize ?? cookMin === 0)) return null;
  const advice =
    servings > baseServings ? "Use a larger pan or work in batches" : "Use a smaller pan";
  return `Times and pan sizes are for ${countOf(baseServings, "serving")}. ${advice}, and go by the signs of doneness.`;
}

/** What a metric cook must know of the tablespoons in `lines`, or null. */
export function spoonNote(lines, units) {
  const hasTablespoons = lines.some(({ amount, measure }) => /tbsp/.test([amount, measure].join()));
  return units === "metric" && hasTablespoons
    ? "A tbsp is 15 ml, or 3 tsp. An Australian one is 20 ml."
    : null;
}

/** The small print under a recipe's `lines`. */
export function footnotes(recipe, lines, units) {
  return [
    recipe.freeOf.fodmap && "FODMAP-free means low in FODMAPs at one serving.",
    spoonNote(lines, units),
  ].filter(Boolean);
}

export const courseAndSeasonText = ({ courses, seasons }) =>
  [courses.join(", "), seasons.includes(ANY_SEASON) ? "any season" : seasons.join(", ")]
    .filter(Boolean)
    .join(" · ");

/** "10 min prep, 1 h 15 min cook" */
export function prepAndCookText({ prepMin, cookMin, totalMin }) {
  if (cookMin === 0 && prepMin === totalMin) return "no cooking";
  return Object.entries({ prep: prepMin, cook: cookMin })
    .filter(([, minutes]) => minutes > 0)
    .map(([stage, minutes]) => `${durationText(minutes)} ${stage}`)
    .join(", ");
}

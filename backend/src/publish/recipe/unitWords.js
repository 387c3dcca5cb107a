import { standardUnit, UNITS } from "@arrowroot/recipe-rules/units";
import { firstRefusal } from "../firstRefusal.js";

const REFUSED_UNITS = [
  [/^t\b/i, "could be a teaspoon or a tablespoon. Write tsp or tbsp."],
  [/^(k?g|[mcd]?l)\b/i, "is metric. Write the US amount; the metric one is worked out."],
  [
    /^(fl\.? ?oz|fluid ounces?|pints?|quarts?|gallons?)\b/i,
    "is not used here. Write cups or tbsp.",
  ],
  [/^(can|tin|jar|package|packet|bag|stick)s?\b/i, "comes in many sizes. Write cups, tbsp or oz."],
  [
    /^(pinch|dash|splash|handful|knob|drizzle|heap(ed|ing)|scant)(e?s)?\b/i,
    "cannot be scaled. Write a level measure (⅛ tsp), or no amount and a note ('to taste').",
  ],
];

/** Why the unit that `text` starts with cannot be used, if it starts with such a unit. */
export const refusalOfUnit = (text) =>
  firstRefusal(REFUSED_UNITS, text.replace(/^[a-z]+/i, standardUnit));

/** The unit that a word spells ("Tbsp.", "tablespoons"), if it is one that a line may use. */
export function unitNamed(word) {
  const unit = standardUnit(word);
  return UNITS.has(unit) && !refusalOfUnit(unit) ? unit : undefined;
}

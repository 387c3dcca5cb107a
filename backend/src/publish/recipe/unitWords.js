import { UNITS } from "@arrowroot/recipe-rules/units";

// Cans differ in size, so a line gives their contents by cup or weight instead.
const COUNTED = [...UNITS].filter(([unit, { counted }]) => counted && unit !== "can");

const SPELLINGS = {
  cup: ["cups", "c"],
  tbsp: ["tbsps", "tbs", "tbl", "tblsp", "tablespoon", "tablespoons"],
  tsp: ["tsps", "teaspoon", "teaspoons"],
  lb: ["lbs", "pound", "pounds"],
  oz: ["ozs", "ounce", "ounces"],
  ...Object.fromEntries(COUNTED.map(([unit, { plural }]) => [unit, [plural]])),
};

const UNIT_BY_WORD = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, words]) =>
    [unit, ...words].map((word) => [word, unit]),
  ),
);

const REFUSED_UNITS = [
  [/^t\b/i, "could be a teaspoon or a tablespoon. Write tsp or tbsp."],
  [
    /^(k?g|[mcd]?l|(kilo)?gram(me)?s?|(milli)?lit(er|re)s?)\b/i,
    "is metric. Write the US amount; the metric one is worked out.",
  ],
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

/** The unit that a word spells ("Tbsp.", "tablespoons"), if any. */
export const unitNamed = (word) => UNIT_BY_WORD.get(word.toLowerCase().replace(/\.$/, ""));

/** Why the unit that `text` starts with cannot be used, if it starts with such a unit. */
export function refusalOfUnit(text) {
  const [pattern, reason] = REFUSED_UNITS.find(([each]) => each.test(text)) ?? [];
  return pattern && `'${text.match(pattern)[0]}' ${reason}`;
}

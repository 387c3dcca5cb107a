// Figures with their units, as authors write them: "1 cup plus 2 tbsp", "500g/1lb 2oz".
import { NUMBER, numberValue, RANGE_JOINER } from "@arrowroot/recipe-rules/numbers";
import { isCounted, standardUnit, unitFacts, UNITS } from "@arrowroot/recipe-rules/units";
import { countIn } from "../../amounts/metricAmount.js";

/**
 * @typedef {object} Quantity
 * @property {number} qty Of a range, its upper end.
 * @property {string|null} unit cup, tbsp, tsp, lb, oz, g, ml or inch. Null for a bare count.
 * @property {string[]} figures As typed: two for a range.
 * @property {string} [word] The unit as typed, in the singular.
 */

/** Units that the catalog does not hold, each as so many of one that it does. */
const OTHER_UNITS = new Map(
  [
    [["tb"], 1, "tbsp"],
    [["dessertspoon", "dsp"], 2, "tsp"],
    [["floz", "flounce", "fluidounce"], 2, "tbsp"],
    [["jigger"], 3, "tbsp"],
    [["pint", "pt"], 2, "cup"],
    [["quart", "qt"], 4, "cup"],
    [["gallon"], 16, "cup"],
    [["gm", "gr"], 1, "g"],
    [["kg"], 1000, "g"],
    [["cl"], 10, "ml"],
    [["dl"], 100, "ml"],
    [["l"], 1000, "ml"],
    [["inch", "inche", "in", '"', "”", "″"], 1, "inch"],
    [["cm", "centimeter", "centimetre"], 0.4, "inch"],
  ].flatMap(([words, times, unit]) => words.map((word) => [word, { word, times, unit }])),
);

const MOST = 200;
const MOST_METRIC = 20_000;

const FIGURES = new RegExp(`^(${NUMBER})(?:-?${RANGE_JOINER}(${NUMBER}))?`, "i");
const UNIT = /^[- ]?(fl\.? ?(?:oz|ounces?)|fluid[- ]ounces?|\p{L}+|["”″])\.?/iu;
const PLUS = /^ ?(?:(plus|and|\+) ?)?/i;
const OR = /^ ?(?:\/|or ) ?(?:about )?/i;

function unitOf(typed) {
  const unit = standardUnit(typed);
  const other = OTHER_UNITS.get(unit.toLowerCase().replace(/[-. ]|s$/g, ""));
  return other ?? (UNITS.has(unit) && !isCounted(unit) && { word: unit, times: 1, unit });
}

/** Sites that scale recipes write a third as 0.33. */
function valueOf(figure) {
  const value = numberValue(figure);
  return /\.(33|66|67)\d*$/.test(figure) && value < 10 ? Math.round(value * 3) / 3 : value;
}

function takeQuantity(text) {
  const match = text.match(FIGURES);
  if (!match) return null;
  const figures = match.slice(1).filter(Boolean);
  const rest = text.slice(match[0].length);
  const [spelling, typedUnit = ""] = rest.match(UNIT) ?? [];
  const { word, times = 1, unit = null } = unitOf(typedUnit) || {};
  const quantity = { qty: valueOf(figures.at(-1)) * times, unit, figures, word };
  return { quantity, rest: unit ? rest.slice(spelling.length) : rest };
}

/** "1 lb 2 oz" and "1 cup plus 2 tbsp" are each one Quantity. */
function takeSum(text) {
  const first = takeQuantity(text);
  const [gap, plus] = first?.rest.match(PLUS) ?? [];
  const second = first?.quantity.unit && takeQuantity(first.rest.slice(gap.length));
  if (!second?.quantity.unit) return first;
  const parts = [first.quantity, second.quantity];
  const units = plus ? parts.map((part) => part.unit) : [second.quantity.unit];
  const unit = units.find((each) => parts.every((part) => countIn(part.unit, each)));
  if (!unit || (!plus && parts[0].word === parts[1].word)) return first;
  const qty = parts.reduce((sum, part) => sum + part.qty * countIn(part.unit, unit), 0);
  const { figures } = parts.find(isRange) ?? first.quantity;
  const inFirstUnit = qty / countIn(first.quantity.unit, unit);
  const total = Number.isInteger(inFirstUnit * 4) ? { qty: inFirstUnit } : { qty, unit };
  return { quantity: { ...first.quantity, ...total, figures }, rest: second.rest };
}

export const isRange = ({ figures }) => figures.length > 1;

export const rangeQuestion = ({ figures }) =>
  `'${figures.join("-")}' is a range. Which should be scaled and bought: ${figures.join(" or ")}?`;

export function limitMessage({ qty, unit }) {
  const most = unitFacts(unit).metric ? MOST_METRIC : MOST;
  if (qty > 0 && qty <= most) return undefined;
  return `The amount must be above zero and at most ${[most, unit].filter(Boolean).join(" ")}.`;
}

/** The Quantities that open the text, each another way to say the first, and the `rest` of it. */
export function takeQuantities(text) {
  const first = takeSum(text);
  if (!first) return { quantities: [], rest: text.trim() };
  const others = OR.test(first.rest) && takeQuantities(first.rest.replace(OR, ""));
  if (others && others.quantities[0]?.unit) {
    return { quantities: [first.quantity, ...others.quantities], rest: others.rest };
  }
  // The weight is enough in "100 g/2 eggs".
  const isCountToo =
    others && others.quantities[0] && first.quantity.unit && /^ ?\//.test(first.rest);
  return { quantities: [first.quantity], rest: isCountToo ? others.rest : first.rest.trim() };
}

// A note reads the same at every size, so "cut into 4 pieces" has to be said of each piece.
import { amountText } from "@arrowroot/recipe-rules/amountText";
import { NUMBER, RANGE_JOINER, roundTo } from "@arrowroot/recipe-rules/numbers";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { GRAMS_PER_OUNCE, gramsOf } from "../../amounts/metricAmount.js";
import { isRange } from "./quantities.js";

const LEAST_OUNCES_WORTH_A_NOTE = 2;
const MOST_FROM_ONE = 12;
const CUT = String.raw`\b(?:cut|sliced|chopped|broken|divided|jointed|torn|trimmed)(?: \p{L}+)? in(?:to)?`;
const PIECES = String.raw`(?:[\p{L}-]+ ){0,2}(?:piece|wedge|slice|chunk|cube|round|ring|strip|stick|chop|medallion|length|portion|section|segment|steak|fillet)s`;
const CUT_INTO = new RegExp(
  String.raw`(?<=${CUT} (?:about )?)(?<least>\d+)(?:${RANGE_JOINER}(?<most>\d+))?(?: (?!(?:inch|in|[cm]m|oz|ounce|g|lb|pound|tb?sp|tablespoon)\b)(?<pieces>${PIECES}))?(?= \p{L}+(?:wise|ways)$|$| about | and )`,
  "iu",
);
const WORKED = String.raw`(?=(?:[a-z]+ly )?(?:[a-z]+ed|cut|left|whole|for \w+)(?:$| (?:in|into|on|for|to|and|whole|\w+wise)\b))`;
const SOME_OF_THEM = new RegExp(String.raw`(?<=^| and )\d+ (?:of them )?${WORKED}`, "gi");
const THINNED = new RegExp(
  `(?:beaten|whisked|mixed) with ${NUMBER} ?t[a-z]+ (?:of )?(?:cold )?water(?= for |$)`,
  "i",
);

/** "About 6 oz each", or nothing for a piece too small to weigh. */
export function weightOfEach(grams, leastOunces = LEAST_OUNCES_WORTH_A_NOTE) {
  const ounces = grams / GRAMS_PER_OUNCE;
  if (!(ounces >= leastOunces)) return undefined;
  const size = ounces < 15.5 ? [Math.round(ounces), "oz"] : [roundTo(ounces / 16, 0.25), "lb"];
  return `about ${amountText(...size)} each`;
}

/** "4 to 6 oz each", if the Quantity is such a range. */
export const rangeOfEach = (size) =>
  isRange(size) &&
  ["oz", "lb"].includes(size.unit) &&
  `${size.figures.join(" to ")} ${size.unit} each`;

/** Of 3 carrots, "2 chopped" are "2/3 of them chopped". */
function asShare(count, qty) {
  const some = parseInt(count);
  const parts = [2, 3, 4, 5, 6, 8].find((each) => Number.isInteger((some * each) / qty));
  return parts && some < qty ? `${(some * parts) / qty}/${parts} of them ` : count;
}

/** A clause of the note on a line of `{qty, unit, metric, food}`, reworded if its meaning is sure. */
export function forEachPiece(clause, line) {
  const { qty, unit, metric, food } = line;
  if (/\b(each|plus)\b/i.test(clause) || !(qty || metric)) return clause;
  if (qty === 1 && unit === null && THINNED.test(clause)) return clause.replace(THINNED, "$& each");

  if (isCounted(unit) && clause.search(SOME_OF_THEM) === 0) {
    return clause.replace(SOME_OF_THEM, (count) => asShare(count, qty));
  }
  const { least, most, pieces = "pieces" } = clause.match(CUT_INTO)?.groups ?? {};
  if (!least) return clause;
  if (isCounted(unit)) {
    // "2 breasts, cut into 8 pieces" may be 8 in all.
    const mayBeInAll =
      qty !== 1 && (most ?? least) > qty && (most || least % qty === 0 || least > MOST_FROM_ONE);
    if (qty === 0.5) return clause.replace(CUT_INTO, "$& per half");
    return mayBeInAll || qty < 1 ? clause : clause.replace(CUT_INTO, "$& each");
  }
  const grams = metric?.unit === "g" ? metric.qty : qty && gramsOf(line);
  // Of a weight of wings or peaches, it is each one that is cut.
  const isOfMany =
    food.forms.includes("canned") ||
    (food.plural && !food.idWords.endsWith("fillet") && grams > 2 * food.each);
  if (!grams || isOfMany) return clause;
  const weight = weightOfEach(grams / (most ?? least), 1);
  const small = pieces.includes(" ") ? pieces : `small ${pieces}`;
  return clause.replace(CUT_INTO, weight ? `${pieces} of ${weight}` : small);
}

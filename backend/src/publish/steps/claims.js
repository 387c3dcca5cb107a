// How much of a food the words before its name ask for.
import { NUMBER, NUMBER_WORD, numberValue } from "@arrowroot/recipe-rules/numbers";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { countIn } from "../amounts/metricAmount.js";
import { unitNamed } from "../amounts/unitWords.js";
import { measureOf } from "../lines/amount/ownMeasures.js";
import { takeQuantities } from "../lines/amount/quantities.js";
import { takeWords } from "../lines/words/lineWords.js";
import { isPerPiece } from "../measures/scalingAmounts.js";
import { pattern } from "../text/pattern.js";
import { inCaseOf } from "../text/spans.js";
import { isWhole, PART_NAMES, shareInWords } from "./fractions.js";

/**
 * @typedef {object} Claim
 * @property {"plain"|"fraction"|"some"|"rest"|"passing"|"none"} kind "The oil", "half the oil",
 *   "most of the oil", "the remaining oil", "until the oil is hot", "[none of] the oil".
 * @property {number} [share] Of a fraction; for "some", the share that is proposed.
 * @property {boolean} [isOfRest] "Half the remaining oil".
 * @property {boolean} [isMore] It cannot be of what went in before: "another tablespoon".
 * @property {boolean} [isIfAny] A rest that need not exist: "more oil", "repeat with the rest".
 */

/** Up to two words such as "finely chopped", which may stand before a food's name. */
export const DESCRIBED = String.raw`(?:(?:\w+ed|\w+ly|hot|cold|warm|fresh|soft|raw|ground|beaten|frozen|torn|whole|crisp|small|medium|large) ){0,2}`;

const PART = `(?:${Object.values(PART_NAMES).join("|")}|fourth)`;
const FRACTION = String.raw`\b(?:one[- ])?half|\b(?<count>an?|another|second|\w+est|${NUMBER_WORD})[- ](?<part>${PART})s?|(?<!\d ?)(?<figure>[¼-¾⅐-⅞]|\d+/\d+)(?:th|rd)?s?`;
const OF_THE = String.raw`(?:of the |of your |of |the |your )(?<rest>remaining |rest of the )?`;
const before = (source) => new RegExp(`(?:${source})${DESCRIBED}$`, "i");

const NONE = before(String.raw`\bnone ${OF_THE}`);
const ALL = before(String.raw`\ball (?:of )?the `);
const PART_OF = before(`(?<!(?:other|remaining|last|final) )(?:${FRACTION}) ${OF_THE}`);
const REST = before(
  String.raw`\b(?:remaining |(?:rest|last|remainder|(?:other|remaining|last|final) \S+) of the )`,
);
const MORE = before(
  String.raw`\b(?:(?:more|additional|extra|leftover) (?:of the )?|(?<=\b(?:garnish|serve)\b[^.;]*)a (?:slice|wedge|sprig) of )`,
);
const REPEATS = /\b(repeat|continu)\w*[^.;]*$/i;
const ROUGH_SHARES = [
  [before(String.raw`\ball but an? (?:\w+ ){1,2}${OF_THE}`), 7 / 8],
  [before(String.raw`\bmost ${OF_THE}`), 3 / 4],
  [before(String.raw`\b(?:pinch|dash) ${OF_THE}`), 1 / 8],
  [before(String.raw`\b(?:some|a little|a few) (?:${OF_THE})?`), 1 / 4],
  [before(String.raw`\b(?:handful|spoonful|squeeze|splash|drizzle|bit) ${OF_THE}`), 1 / 4],
];

// Each stands for a figure of one before a unit: "the remaining tablespoon".
const ARTICLE = "(?:an?|another|additional|remaining|other|last)";
const IS_ARTICLE = pattern(`^${ARTICLE}$`);
const IS_A_SHARE = /(?<!\d ?)(?:[¼-¾⅐-⅞]|\b\d+\/\d+) (?:of )?the /;
const AMOUNT = before(
  String.raw`(?:\b(?:the )?(?:remaining|other|last) |\b(?:the |an )?(?:additional|extra) |\b(?:the|an|another|about) )?(?<![\d/.–-]|\d |\d to |\d or )` +
    String.raw`(?<figure>${NUMBER}|\b${NUMBER_WORD}|\b${ARTICLE})(?: |(?<=\d)(?=g |ml ))(?:(?<unit>[a-z]+)\.? )??(?:\((?:\d+ tbsp; )?\d+ ?(?:g|grams|ml)\) )?(?:of )?(?:the )?(?=(?<described>${DESCRIBED})$)`,
);

function fractionOf({ count, part, figure }) {
  if (figure) return numberValue(figure);
  if (!part) return 1 / 2;
  const name = part.toLowerCase().replace("fourth", "quarter");
  const denominator = Object.keys(PART_NAMES).find((each) => PART_NAMES[each] === name);
  return (numberValue(count) || 1) / denominator;
}

/** The Claim that these words make on the food that follows them, if they give a share. */
export function claimIn(words) {
  if (NONE.test(words)) return { kind: "none" };
  const { groups } = words.match(PART_OF) ?? {};
  const share = groups && fractionOf(groups);
  if (share) return { kind: "fraction", share, isOfRest: Boolean(groups.rest) };
  const [, rough] = ROUGH_SHARES.find(([pattern]) => pattern.test(words)) ?? [];
  if (rough) return { kind: "some", share: rough };
  if (MORE.test(words)) return { kind: "rest", isIfAny: true };
  if (REST.test(words)) return { kind: "rest", isIfAny: REPEATS.test(words) };
  return ALL.test(words) ? { kind: "plain" } : undefined;
}

/** One "quart", or one "stick" of this food, as so many `times` a `unit` that lines have. */
function measureNamed(word, food) {
  const [one] = takeQuantities(`1 ${word}`).quantities;
  if (one.unit) return { times: one.qty, unit: one.unit };
  const [piece] = takeWords(word).words;
  const own = piece && measureOf(food, piece.word);
  return { times: own?.times ?? 1, unit: own?.unit ?? unitNamed(word) };
}

function shareOfLine({ figure, unit: typedUnit }, line) {
  const isArticle = IS_ARTICLE.test(figure);
  const count = isArticle ? 1 : numberValue(figure);
  if (!line.qty) return null;
  if (!typedUnit) return !isArticle && isCounted(line.unit) ? count / line.qty : null;
  const { times, unit } = measureNamed(typedUnit, line.food);
  if (!unit) return null;
  const qty = count * times;
  if (unit === line.metric?.unit) return qty / line.metric.qty;
  const [larger, smaller] = [countIn(unit, line.unit), countIn(line.unit, unit)];
  return larger || smaller ? (qty * (larger ?? 1 / smaller)) / line.qty : null;
}

/**
 * Reads an amount before a food ("1 tbsp of the oil") as a share of its line. Gives the `claim`,
 * and a span whose `wording` holds at every size ("half the ").
 */
export function amountBefore({ start, end, lines }, text) {
  const match = lines.length === 1 && text.slice(0, start).match(AMOUNT);
  // "2/3 of the mango" is a share already, however many there are.
  if (
    !match ||
    IS_A_SHARE.test(match[0]) ||
    isPerPiece(text.slice(0, match.index), text.slice(end))
  )
    return undefined;
  const share = shareOfLine(match.groups, lines[0]);
  const isRest = /\b(remaining|other|last)\b/i.test(match[0]);
  const words = share && (isRest ? "the remaining" : shareInWords(share));
  if (!words) return undefined;
  return {
    start: match.index,
    end: start - match.groups.described.length,
    wording: `${inCaseOf(match[0], words)} `,
    claim: {
      ...(isWhole(share) ? { kind: "plain" } : { kind: "fraction", share }),
      isMore: /another|additional|extra/i.test(match[0]),
    },
  };
}

// Cookbook prose names foods that never enter the dish: as verbs, as comparisons, as absences.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";

const anyOf = (words) => `(?:${wordList(words).join("|")})`;
const isOneOf = (words) => new RegExp(`^${anyOf(words)}$`, "i");

const VERB = isOneOf("bread, cream, date, fish, perch, rice, squash, squashes");
const OPENS_SENTENCE = /(^|[.;!?] |\b(they|it|you|will|should) )(\w+ly )?$/i;
export const OPENS_CLAUSE = /(^|[.,;:!?] |\b(and|or|then|to) )(\w+ly )?$/i;
const OBJECT_FOLLOWS = /^ (the|them|it|each|both|an?|your|half|out)\b/i;
const ADVERB_FOLLOWS =
  /^ (together|until|against|between|flat|with (a fork|the back|your (hand|palm|finger)s?)|\w+ly)\b/i;

const COMPARES = anyOf(`
  (?:size|texture|consistency|thickness|color|shade|look|shape|width|smell|scent) of,
  (?:look|feel|taste|smell|pour|flow|eat|snap|crumble|crisp|cook)(?:s|ing)? (?:\\w+ )?like,
  smells? (?:\\w+ly )?of, resembl(?:es?|ing), as (?!well|much|many|soon|long)\\w+ as,
  (?<!more )than`);
const LEAVES_OUT =
  anyOf(`(?<!have )no, not, nor, without, free of, instead of, place of, in for, none of,
  no need (?:for|of), replac(?:es?|ing), miss(?:es)?, (?<!(?:not|n.t|never) )skips?, job of, work of`);
const MODIFIER = anyOf(`an?, the, any, usual, added, coarse, fine, small, large, thick, thin, heavy,
  soft, softly, whipped, wet, damp, dry, cooked, toasted, melted, runny, dark, pale, strong, plain,
  (?:grains?|drop|speck|trace) of`);
const UNUSED = `(?:${COMPARES}|${LEAVES_OUT})(?: ${MODIFIER})*`;
const UNUSED_BEFORE = new RegExp(`\\b${UNUSED} $`, "i");
const UNUSED_AFTER = /^([- ](sized?|shaped|colored)|-(free|like|brown|gold|green|red|thick))\b/i;
// "No flour, sugar or cream": what holds for the first food holds for the list.
const ITEM = String.raw`[\w-]+(?: [\w-]+)?`;
const UNUSED_LIST_BEFORE = new RegExp(`\\b${UNUSED} ${ITEM}(?:, ${ITEM})*(?:,|(,? n?or)) $`, "i");
const LIST_GOES_ON = new RegExp(`^(?:, ${ITEM})*,? n?or `, "i");

const COLOR = isOneOf("chestnut, chocolate, cream, hazelnut, olive, orange, toffee");
const SHADE_BEFORE = /\b(deep|bright|pale|vivid|burnt|turns|glows?) $/i;
const SHADE_AFTER = /^ (color|green|brown)\b/i;
const BY_MEANS_OF = /^ (\w+ )?(with|by)\b/i;

const USUAL_KIND = anyOf(`all.purpose, self.ra?ising, (?:un)?bleached, plain, white, whole, cake,
  regular, ordinary, normal, real, bought, heavy, light, double, single, skim(?:med)?, low.fat,
  nonfat, evaporated, powdered, (?:cow|goat|sheep)(?:.s)?, egg, or`);
const USUAL_KIND_BEFORE = new RegExp(
  `\\b(?:${USUAL_KIND}|serv(?:e|ed|ing)\\b[^.;]* (?:over|with|on|alongside)) $`,
  "i",
);

/** Whether the words between `before` and `after` are a command: "and butter the pan". */
export const isCommand = (before, after) => OPENS_CLAUSE.test(before) && OBJECT_FOLLOWS.test(after);

function isVerb(words, before, after) {
  if (!VERB.test(words)) return false;
  const mayBeVerb = OPENS_SENTENCE.test(before) || /es$/i.test(words);
  return isCommand(before, after) || (mayBeVerb && ADVERB_FOLLOWS.test(after));
}

function isInUnusedList(before, after) {
  const [list, closingOr] = before.match(UNUSED_LIST_BEFORE) ?? [];
  return Boolean(closingOr || (list && LIST_GOES_ON.test(after)));
}

/** Whether a mention names its food without putting it in the dish. */
export function isFigureOfSpeech(text, { words, start, end }) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  // What does the sweetening is named beside it, and is judged on its own.
  if (/^sweetened$/i.test(words)) return /(-|ly )$/.test(before) || BY_MEANS_OF.test(after);
  return (
    UNUSED_BEFORE.test(before) ||
    UNUSED_AFTER.test(after) ||
    isInUnusedList(before, after) ||
    (COLOR.test(words) && (SHADE_BEFORE.test(before) || SHADE_AFTER.test(after))) ||
    isVerb(words, before, after)
  );
}

/** "The flour" may be the listed almond flour, but "plain flour" or "serve over noodles" is not. */
export const meansTheUsualKind = (text, { start }) => USUAL_KIND_BEFORE.test(text.slice(0, start));

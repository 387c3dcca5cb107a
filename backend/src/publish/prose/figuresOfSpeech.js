// Cookbook prose names foods that never enter the dish: as verbs, as comparisons, as absences.
import { createPhraseFinder } from "@arrowroot/recipe-rules/phrases";

const anyOf = (words) => `(?:${words.trim().split(/,\s*/).join("|")})`;

const IDIOMS = `across the grain, against the grain, with the grain, along the grain, its grain,
  the grain runs, butter knife, bread knife, cheese grater, potato masher, potato ricer,
  ice cream scoop, cookie scoop, cookie cutter, cookie sheet, biscuit cutter, pizza cutter,
  pizza wheel, pastry brush, pastry cutter, pastry blender, pastry bag, tortilla press, muffin tin,
  muffin pan, muffin cup, cake pan, pie plate, pie dish, waffle iron, nut milk bag, apple corer,
  melon baller, pepper mill, candy thermometer, plastic wrap`;

export const findIdioms = createPhraseFinder(IDIOMS.split(/,\s*/).map((idiom) => [idiom, idiom]));

const VERB = new RegExp(
  `^${anyOf("cream, rice, squash, fish, toast, sandwich, wrap, roll, bread, juice, zest, date")}$`,
  "i",
);
const OPENS_SENTENCE = /(^|[.;:!?] |\bthen |\bto )(\w+ly )?$/i;
const OPENS_CLAUSE = /(, |\b(and|or) )(\w+ly )?$/i;
const OBJECT_FOLLOWS = /^ (the|them|it|each|both|an?|half|out)\b/i;

const COMPARES = anyOf(`
  (?:size|texture|consistency|thickness|color|shade|look|shape|width|smell|scent|crunch) of,
  (?:look|feel|taste|smell|pour|flow|eat|snap|crumble|crisp|cook)(?:s|ing)? (?:\\w+ )?(?:like|of),
  resembl(?:es?|ing), as (?!well|much|many|soon)\\w+ as, (?<!more )than`);
const LEAVES_OUT = anyOf(`no, not, nor, without, free of, instead of, place of, in for, none of,
  no need (?:for|of), replac(?:es?|ing), miss(?:es)?, skips?, job of, work of`);
const MODIFIER = anyOf(`an?, the, any, usual, added, coarse, fine, small, large, thick, thin, heavy,
  soft, softly, whipped, wet, damp, dry, cooked, toasted, melted, runny, dark, pale, strong, plain,
  (?:grains?|drop|speck|trace) of`);
const UNUSED_BEFORE = new RegExp(`\\b(?:${COMPARES}|${LEAVES_OUT})(?: ${MODIFIER})* $`, "i");
const UNUSED_AFTER =
  /^([- ](sized?|free|shaped|colored)|-(like|brown|gold|green|red|pink|yellow|dark|thick|soft))\b/i;
const LIST_GAP = /^(,? (or|nor|of)|,)? $/i;
const COLOR_BEFORE = /\b(deep|bright|pale|dark|vivid|burnt|turns?|glows?) $/i;

function isFigure(words, before, after) {
  if (UNUSED_BEFORE.test(before) || UNUSED_AFTER.test(after)) return true;
  if (/^(orange|olive|cream|chestnut|caramel)$/i.test(words)) {
    if (COLOR_BEFORE.test(before) || /^ (color|green|brown)\b/i.test(after)) return true;
  }
  if (!VERB.test(words)) return false;
  return OPENS_SENTENCE.test(before) || (OPENS_CLAUSE.test(before) && OBJECT_FOLLOWS.test(after));
}

/** The mentions, in order, that really put their food in the dish. */
export function withoutFigures(text, mentions) {
  let lastFigure = null;
  return mentions.filter((mention) => {
    const { start, end } = mention;
    const continuesList = lastFigure && LIST_GAP.test(text.slice(lastFigure.end, start));
    const figurative =
      continuesList || isFigure(text.slice(start, end), text.slice(0, start), text.slice(end));
    lastFigure = figurative ? mention : null;
    return !figurative;
  });
}

import { findBannedFoods } from "@arrowroot/recipe-rules/dietRules";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { isFigureOfSpeech, meansTheUsualKind } from "./figuresOfSpeech.js";
import { createListedFinder, likeliestLines, linesYielding } from "./listedFoods.js";

/** What follows the dish itself in a title. */
export const TITLE_SIDES = / (with|over|on|in) .*/i;

const RAW_AISLES = ["Produce", "Meat & Seafood"];
const BROTH = /^(broth|stock)$/i;

const lengthOf = ({ start, end }) => end - start;
const covers = (outer, inner) => outer.start <= inner.start && inner.end <= outer.end;

/** Drops each span that lies within another. Of two equal spans, the first given stays. */
function outermost(spans) {
  const kept = [];
  for (const span of spans.sort((a, b) => lengthOf(b) - lengthOf(a))) {
    if (!kept.some((other) => covers(other, span))) kept.push(span);
  }
  return kept.sort((a, b) => a.start - b.start);
}

/**
 * Reads the foods in one recipe's prose. `read(text)` gives mentions (`{words, start, end}`):
 * - `listed`: of the recipe's own ingredients, each with its `lines`;
 * - `banned`: of foods that the diet rules out, each with its `kind`;
 * - `unlisted`: of other foods, each with the classes that it `adds` to the recipe.
 */
export function createMentionReader({ lines, hasEveryLine, title = "", foods }) {
  const findListed = createListedFinder(lines);
  const classes = new Set(lines.flatMap(({ food }) => food.classes));
  const [titleKey, dishKey] = [title, title.replace(TITLE_SIDES, "")].map(phraseKey);

  const addedBy = (candidates) =>
    candidates[0].classes.filter(
      (each) => !classes.has(each) && candidates.every((food) => food.classes.includes(each)),
    );

  function meaningOf(candidates) {
    if (candidates.length === 0 || candidates.some((food) => food.neverBought)) return {};
    const yielding = linesYielding(candidates[0], lines);
    const adds = addedBy(candidates);
    return yielding.length > 0 && adds.length === 0 ? { lines: yielding } : { adds, candidates };
  }

  // A recipe may speak of what it makes: "the tortillas", "the sauerkraut". And while one of its
  // lines cannot be read, any food of the table may be the one that the line lists.
  const isOwnName = ({ words }) =>
    ` ${titleKey} `.includes(` ${phraseKey(words)} `) ||
    (!hasEveryLine && foods.shortFor(words).length > 0);
  const isTheDish = ({ words, adds, candidates }) =>
    adds.length === 0 &&
    !candidates.some(({ aisle }) => RAW_AISLES.includes(aisle)) &&
    ` ${dishKey}`.endsWith(` ${phraseKey(words)}`);
  const isOwnBroth = (span) =>
    BROTH.test(span.words) && (isOwnName(span) || lines.some(({ food }) => food.neverBought));
  const isOwnFood = (span) => !hasEveryLine || isTheDish(span) || isOwnBroth(span);

  function read(text) {
    const spanOf = ({ start, end }, meaning) => ({
      start,
      end,
      words: text.slice(start, end),
      ...meaning,
    });
    const isUsualKind = (span) => meansTheUsualKind(text, span);
    const banned = findBannedFoods(text).map((at) => spanOf(at, { kind: at.kind }));
    const spans = outermost([
      ...banned.filter(isUsualKind),
      ...findListed(text).map((at) => spanOf(at, { lines: likeliestLines(at.value, text, at) })),
      ...banned,
      ...foods.findIn(text).map((at) => spanOf(at, meaningOf(at.value))),
    ]);
    const foreign = spans.filter(
      (span) => (span.kind || span.adds) && !isFigureOfSpeech(text, span),
    );
    return {
      listed: spans.filter((span) => span.lines),
      banned: foreign.filter(
        (span) => span.kind && (text === title || isUsualKind(span) || !isOwnName(span)),
      ),
      unlisted: foreign.filter((span) => span.adds && !isOwnFood(span)),
    };
  }

  return { lines, read, findListed };
}

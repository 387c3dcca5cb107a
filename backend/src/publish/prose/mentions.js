import { findBannedFoods } from "@arrowroot/recipe-rules/dietRules";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { findIdioms, withoutFigures } from "./figuresOfSpeech.js";
import { createListedFinder, likeliestLines, linesYielding } from "./listedFoods.js";

const SERVED_WITH = /\b(over|with|on|alongside) $/i;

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
 * Reads the foods in one recipe's prose. `read(text)` gives:
 * - `listed`: mentions of the recipe's own lines, each with its `lines`;
 * - `foreign`: mentions of other foods, each with its `words` and its `food` or `bannedAs`;
 * - `rest`: the text with all that was recognized blanked out.
 */
export function createMentionReader({ lines, hasEveryLine, title = "", foods }) {
  const findListed = createListedFinder(lines);
  const titleKey = ` ${phraseKey(title)} `;

  function spansIn(text) {
    const spanOf = ({ start, end }, meaning) => ({
      start,
      end,
      words: text.slice(start, end),
      ...meaning,
    });
    const tableMeaning = (food) => {
      const yielding = linesYielding(food, lines);
      return yielding.length > 0 ? { lines: yielding } : { food };
    };
    return outermost([
      ...findListed(text).map((at) => spanOf(at, { lines: likeliestLines(at.value, text, at) })),
      ...findIdioms(text).map((at) => spanOf(at, {})),
      ...foods.findIn(text).map((at) => spanOf(at, tableMeaning(at.value))),
      ...findBannedFoods(text).map((at) => spanOf(at, { bannedAs: at.kind })),
    ]);
  }

  // While a line cannot be read, any food of the table ("the flour") may be the one it lists.
  function isForeign({ words, food, bannedAs }) {
    if (bannedAs) return hasEveryLine || !foods.isShortName(words);
    return hasEveryLine && food && !food.neverBought;
  }

  function read(text) {
    const spans = spansIn(text);
    const isDishName = ({ words, start }) =>
      text !== title &&
      titleKey.includes(` ${phraseKey(words)} `) &&
      !SERVED_WITH.test(text.slice(0, start));
    const others = spans.filter(isForeign);
    const blank = (rest, span) =>
      rest.slice(0, span.start) + ".".repeat(lengthOf(span)) + rest.slice(span.end);
    return {
      listed: spans.filter((span) => span.lines),
      foreign: withoutFigures(text, others).filter((span) => !isDishName(span)),
      rest: hasEveryLine ? spans.reduce(blank, text) : "",
    };
  }

  return { lines, read, findListed };
}

// What to offer when no recipe has every typed word.
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { bestFirst, searchCatalog, withEveryWord } from "./search";
import { correctTypos } from "./typos";
import { MATCH } from "./words";

/** The positions of the typed words that a recipe has. Only the last may be unfinished. */
function matchedWords(summary, { matches }) {
  const hits = matches.get(summary)?.hits ?? [];
  const isMatched = (hit, at) => hit?.match >= (at === hits.length - 1 ? MATCH.start : MATCH.whole);
  return hits.flatMap((hit, at) => (isMatched(hit, at) ? at : []));
}

/**
 * The recipes with most of the words. The best for each combination of them comes first, so
 * that "cabbage chicken thighs" opens with a use for the thighs and a use for the cabbage.
 */
function withMostWords(candidates, search) {
  const some = candidates.filter((summary) => matchedWords(summary, search).length > 0);
  const byCombination = groupBy(bestFirst(some, search), (each) =>
    matchedWords(each, search).join(),
  );
  const groups = [...byCombination.values()].map((summaries) => ({
    summaries,
    matched: matchedWords(summaries[0], search),
  }));
  const isSubset = (group) =>
    groups.some(
      (other) => other !== group && group.matched.every((at) => other.matched.includes(at)),
    );
  const kept = sortedBy(
    groups.filter((group) => !isSubset(group)),
    ({ matched }) => -matched.length,
  ).map(({ summaries }) => summaries);
  return [...kept.map(([best]) => best), ...kept.flatMap((summaries) => summaries.slice(1))];
}

/**
 * `{near, search, meant}`: the nearest of the `candidates`, the search that found them and, if
 * a typo was corrected, the text that was meant.
 */
export function nearMatches(candidates, asTyped) {
  const meant = correctTypos(asTyped);
  const search = meant ? searchCatalog(asTyped.summaries, meant) : asTyped;
  const whole = bestFirst(withEveryWord(candidates, search), search);
  return { near: whole.length > 0 ? whole : withMostWords(candidates, search), search, meant };
}

/** "Has 2 of your 3", or null for a recipe that has every word. */
export function wordCountText(summary, search) {
  if (search.matches.get(summary).hits.every(Boolean)) return null;
  return `Has ${matchedWords(summary, search).length} of your ${search.words.length}`;
}

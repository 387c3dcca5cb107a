import { unique } from "@arrowroot/recipe-rules/collections";

// About 5 MB, at the published size.
const CARD_BUDGET = 200;
// A recipe with no small picture has its full one on its card.
const CARDS_PER_FULL_PICTURE = 5;
// Leaves most of the connection to the pictures on screen.
const AT_ONCE = 2;
// So many failures in a row mean that the network is at fault, not a picture.
const MOST_FAILURES_IN_A_ROW = 4;

const cardsOf = (summaries) => summaries.map(({ thumbnailUrl }) => thumbnailUrl);

/** The addresses of the pictures of these recipes or authors, the small ones first. */
export const picturesOf = (subjects) =>
  unique([...cardsOf(subjects), ...subjects.map(({ imageUrl }) => imageUrl)]).filter(Boolean);

/** The card pictures of as many of the first `summaries` as the budget allows. */
export function cardsWithinBudget(summaries) {
  let spent = 0;
  const isAffordable = ({ thumbnailUrl, imageUrl }) =>
    (spent += thumbnailUrl === imageUrl ? CARDS_PER_FULL_PICTURE : 1) <= CARD_BUDGET;
  const pictured = unique(summaries).filter(({ thumbnailUrl }) => thumbnailUrl);
  return cardsOf(pictured.filter(isAffordable));
}

/**
 * Gives `keepAll(urls, signal)`, which works through `urls` until `signal` aborts, and resolves to
 * whether all are kept. `keep(url)` resolves to whether one is.
 */
export function createPrefetcher(keep) {
  const attempts = new Map();
  // In the order of their last failure, so that broken ones cannot hold up the rest for good.
  const failed = new Set();

  async function attempt(url) {
    const isKept = await keep(url);
    failed.delete(url);
    if (!isKept) {
      failed.add(url);
      attempts.delete(url);
    }
    return isKept;
  }

  return async function keepAll(urls, signal) {
    const missing = new Set(urls);
    const waiting = [
      ...[...missing].filter((url) => !failed.has(url)),
      ...[...failed].filter((url) => missing.has(url)),
    ];
    let failuresInARow = 0;

    async function work() {
      while (waiting.length > 0 && failuresInARow < MOST_FAILURES_IN_A_ROW && !signal.aborted) {
        const url = waiting.shift();
        if (!attempts.has(url)) attempts.set(url, attempt(url));
        const isKept = await attempts.get(url);
        if (isKept) missing.delete(url);
        failuresInARow = isKept ? 0 : failuresInARow + 1;
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    return missing.size === 0;
  };
}

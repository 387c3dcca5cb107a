import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { goodNow } from "./goodNow";

/** While something is typed, the best match comes first, and what is good now breaks ties. */
export const orderLabels = (isSearching) => ({
  best: isSearching ? "Best match" : "Good now",
  title: "A–Z",
  quickest: "Quickest first",
});

/** `summaries` come A–Z. */
export function orderSummaries(summaries, order, season, today) {
  if (order === "title") return summaries;
  if (order === "quickest") return sortedBy(summaries, ({ totalMin }) => totalMin);
  return goodNow(summaries, season, today);
}

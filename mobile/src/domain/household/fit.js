import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { fatsOf } from "@arrowroot/recipe-rules/dish/swaps";
import { suits } from "./conflicts";
import { isDairyFree, takeSwaps } from "./diet";

// Browse asks about every recipe at every keystroke, so each answer lasts as long as its `diets`.
const judgeFor = weakMemo((diets) => ({
  takesSwaps: takeSwaps(diets),
  asWritten: weakMemo((summary) => suits(summary, diets, null)),
  withSwap: weakMemo(
    (summary) =>
      diets.some(isDairyFree) &&
      fatsOf(summary).swaps.some(({ foodId }) => suits(summary, diets, foodId)),
  ),
}));

/** Whether a swap would make the recipe fit, whether or not the dairy-free have opted in. */
export const fitsOnlyWithSwap = (summary, diets) => judgeFor(diets).withSwap(summary);

/** Whether the recipe may be offered to all of `diets`. */
export function fits(summary, diets) {
  const { takesSwaps, asWritten, withSwap } = judgeFor(diets);
  return asWritten(summary) || (takesSwaps && withSwap(summary));
}

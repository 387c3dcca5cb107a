import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { capitalize } from "../wording";
import { freeOfWord, hasUsableSwap } from "./diet";

export const SWAP_BADGE_LABEL = "Dairy-free with swap";

export const freeOfLabel = (flag) => capitalize(freeOfWord(flag));

/** A recipe's diet badges as `{label, isSwap}`, the household's own diets first. */
export function dietBadges(summary, diet) {
  const flags = FREE_OF_FLAGS.filter((flag) => summary.freeOf[flag]);
  if (hasUsableSwap(summary, diet)) flags.push("dairy");
  return sortedBy(flags, (flag) => !diet.freeOf.includes(flag)).map((flag) => {
    const isSwap = !summary.freeOf[flag];
    return {
      label: isSwap ? SWAP_BADGE_LABEL : freeOfLabel(flag),
      isSwap,
      isWanted: diet.freeOf.includes(flag),
    };
  });
}

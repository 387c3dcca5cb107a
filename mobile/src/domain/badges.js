import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { sortedBy } from "./collections";
import { freeOfWord, hasUsableSwap } from "./diet";
import { capitalize } from "./wording";

export const SWAP_BADGE_LABEL = "Dairy-free with swap";

export const freeOfLabel = (flag) => capitalize(freeOfWord(flag));

/** A recipe's diet badges as `{label, isSwap}`, the household's own diets first. */
export function dietBadges(listing, diet) {
  const flags = FREE_OF_FLAGS.filter((flag) => listing.freeOf[flag]);
  if (hasUsableSwap(listing, diet)) flags.push("dairy");
  return sortedBy(flags, (flag) => !diet.freeOf.includes(flag)).map((flag) => {
    const isSwap = !listing.freeOf[flag];
    return {
      label: isSwap ? SWAP_BADGE_LABEL : freeOfLabel(flag),
      isSwap,
      isWanted: diet.freeOf.includes(flag),
    };
  });
}

// A Choice in a screen's address.
import { ANY_SWAP } from "@arrowroot/recipe-rules/dish/swaps";

// An address cannot hold null, and a missing fat means the household's usual one.
const AS_WRITTEN = "as-written";

// Links made by release 1.0 say `swapped` instead of `fat`.
const SWAPPED_FATS = { true: ANY_SWAP, false: AS_WRITTEN };

/** What the address asks for. Any of it may be missing or nonsense, which selectChoice corrects. */
export const pickedIn = ({ servings, swapped, fat = SWAPPED_FATS[swapped] }) => ({
  servings,
  fat: fat === AS_WRITTEN ? null : fat?.toString(),
});

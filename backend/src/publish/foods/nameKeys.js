// The forms in which two names for a food are equal.
import { unique } from "@arrowroot/recipe-rules/collections";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { memoByText } from "../text/memoByText.js";

// "Chili" and "fillet" have several spellings each, and stand in the names of many foods. And any
// "leg of lamb" is a "lamb leg".
export const nameKey = memoByText((name) =>
  phraseKey(name)
    .replace(/\bchil(e|l?i)( pepper$)?\b/g, "chili")
    .replace(/\bfilet\b/, "fillet")
    .replace(/^(breast|heart|leg|loin|neck|rack|rump|saddle|shin|shoulder) of (.+)/, "$2 $1"),
);

export const stemsOf = (name) => nameKey(name).split(" ");

/** The same for "sliced blanched almonds" and "blanched sliced almonds". The noun must come last. */
export function anyOrderKey(name) {
  const [noun, ...others] = stemsOf(name).reverse();
  return [...unique(others).sort(), noun].join(" ");
}

/** The one of the food's `sorts` that the name spells. */
export const sortNamed = (name, { sorts }) => sorts.find((sort) => nameKey(sort) === nameKey(name));

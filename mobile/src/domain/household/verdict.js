import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { dietBadges } from "./badges";
import { conflictsOf } from "./conflicts";
import { warningOf } from "./warnings";

/**
 * @typedef {object} Verdict All that a screen says about a dish and the household's diets.
 * @property {?string} fat What it was judged with.
 * @property {import("./conflicts").Conflict[]} conflicts
 * @property {?{short: string, long: string}} warning
 * @property {{label: string, isSwap: boolean, isWanted: boolean}[]} badges
 */

const verdictsByFat = weakMemo(() => weakMemo(() => new Map()));

/** @returns {Verdict} The same object for the same arguments, so that a card need not redraw. */
export function verdictOn(summary, diets, fat) {
  const verdicts = verdictsByFat(diets)(summary);
  if (!verdicts.has(fat)) {
    const conflicts = conflictsOf(summary, diets, fat);
    const badges = dietBadges(summary, diets, fat);
    verdicts.set(fat, { fat, conflicts, warning: warningOf(conflicts), badges });
  }
  return verdicts.get(fat);
}

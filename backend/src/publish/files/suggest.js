import { foldText } from "@arrowroot/recipe-rules/foldText";
import { distance } from "fastest-levenshtein";

/** The candidate that `typed` is most likely a slip for, if any is near enough. */
export function nearestTo(typed, candidates) {
  const folded = foldText(typed);
  const [nearest] = candidates
    .map((candidate) => ({ candidate, edits: distance(folded, foldText(candidate)) }))
    .filter(({ edits }) => edits <= Math.max(2, folded.length / 5) && edits < folded.length / 2)
    .sort((a, b) => a.edits - b.edits);
  return nearest?.candidate;
}

/** The fix for a word that is not among a few choices. */
export function suggestAmong(typed, choices) {
  const nearest = nearestTo(typed, choices);
  return nearest ? `Did you mean ${nearest}?` : `Choose from: ${choices.join(", ")}.`;
}

import { standardUnit, unitFacts, UNITS } from "@arrowroot/recipe-rules/units";

/** The unit that a word spells ("Tbsp.", "tablespoons"), if a line may be published in it. */
export function unitNamed(word) {
  const unit = standardUnit(word);
  // A can comes in many sizes.
  return UNITS.has(unit) && !unitFacts(unit).metric && unit !== "can" ? unit : undefined;
}

import { foldText } from "@arrowroot/recipe-rules/foldText";
import { capitalize, listOf } from "@arrowroot/recipe-rules/wording";
import { lengthProblem, TEXT_LIMITS } from "../records/textLimits";
import { dietText, restrictionsBeyond, restrictionWords } from "./diet";

export const EVERYONE = "Everyone";

/** Why a person cannot have this name beside the `others`, or null if they can. */
export function nameProblem(name, others) {
  if (name.trim() === "") return "Type a name, so that warnings can say whom they are for.";
  const taken = [EVERYONE, ...others.map((other) => other.name)].find(
    (each) => foldText(each) === foldText(name),
  );
  if (taken) return `${taken} is in your household already. Choose another name.`;
  return lengthProblem(name, TEXT_LIMITS.personName);
}

/** "Everyone: no liver", "Youngest: nut-free, egg-free" */
export const dietLines = (diets, notEating = []) =>
  diets.map((diet) => {
    const state = notEating.includes(diet) ? "not eating" : dietText(diet);
    return `${diet.name ?? EVERYONE}: ${state}`;
  });

/** What a change took out of a diet, in words, or null if it took nothing. */
export function looseningText(before, after) {
  const lost = listOf(restrictionWords(restrictionsBeyond(after, before)));
  return lost ? `“${capitalize(lost)}” is no longer in your household's diet` : null;
}

/** "Fits everyone", or who is left out: that is what a cook must not forget. */
export function eatingLabel(notEating) {
  const names = notEating.map(({ name }) => name);
  if (names.length === 0) return "Fits everyone";
  return `Without ${names.length > 2 ? `${names.length} people` : listOf(names)}`;
}

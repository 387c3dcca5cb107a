import { choiceFor } from "../../domain/household/choice";
import { verdictOn } from "../../domain/household/verdict";
import { selectRecipeSummary } from "../catalog/catalog";
import { selectQueueItem } from "../plan/queue";
import { selectDiets, selectDiners } from "./household";

/** The size and fat: what the cook has `picked`, else what is queued, else the household's usual. */
export function selectChoice(state, summary, picked) {
  const queued = selectQueueItem(state, summary.id);
  const { servings = queued?.servings, fat = queued?.fat } = picked ?? {};
  return choiceFor(summary, selectDiners(state), { servings, fat });
}

/** A queued meal's size and fat, also once its recipe has been removed. */
export function selectMealChoice(state, { recipeId, servings, fat }) {
  const summary = selectRecipeSummary(state, recipeId);
  return summary ? selectChoice(state, summary, { servings, fat }) : { servings, fat };
}

/** The Verdict on a recipe that is cooked with `fat` or, without one, as it would open. */
export const selectVerdict = (state, summary, fat) =>
  verdictOn(summary, selectDiets(state), selectChoice(state, summary, { fat }).fat);

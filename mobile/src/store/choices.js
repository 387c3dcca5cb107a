import { choiceFor } from "../domain/household/choice";
import { verdictOn } from "../domain/household/verdict";
import { selectDiets, selectDiners } from "./household";
import { selectQueueItem } from "./queue";

/** The size and fat: what the cook has `picked`, else what is queued, else the household's usual. */
export function selectChoice(state, summary, picked) {
  const queued = selectQueueItem(state, summary.id);
  const { servings = queued?.servings, fat = queued?.fat } = picked ?? {};
  return choiceFor(summary, selectDiners(state), { servings, fat });
}

/** The Verdict on a recipe that is cooked with `fat` or, without one, as it would open. */
export const selectVerdict = (state, summary, fat) =>
  verdictOn(summary, selectDiets(state), selectChoice(state, summary, { fat }).fat);

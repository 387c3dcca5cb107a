// What the cook does to the plan.
import { pick, unique } from "@arrowroot/recipe-rules/collections";
import { snapshotOf } from "../../domain/records/recipeSnapshot";
import { planNoteProblem } from "../../domain/records/textLimits";
import { mealToAdopt } from "../../domain/shopping/listedMeals";
import { entriesRemoved, mealsQueued } from "../events";
import { selectChoice } from "../household/choices";
import { dispatchAndSave, refused, saveThenDispatch } from "../records/saving";
import { selectList } from "../shopping/shopping";
import { readToday } from "../today";
import { daysSwapped, entryAdded, entryEdited, entryMoved, selectQueuedMeals } from "./queue";

const withUndo = (event) => dispatchAndSave(event, { undoable: true });

/**
 * Queues each `{summary, choice, day, mealtime}`, or updates and moves what is queued. Only the
 * summary is required: the rest stays as queued, or else is what suits the household.
 */
export const queueDishes =
  (dishes) =>
  (dispatch, getState, { now, newId }) => {
    const today = dispatch(readToday());
    const state = getState();
    const additions = dishes.map(({ summary, choice, day = null, mealtime = null }) => {
      const queuedIds = selectQueuedMeals(state, summary.id).map(({ id }) => id);
      const meal = {
        id: queuedIds[0] ?? mealToAdopt(selectList(state), summary.id, today)?.id ?? newId(),
        type: "meal",
        recipeId: summary.id,
        recipeSnapshot: snapshotOf(summary),
        ...selectChoice(state, summary, choice),
        day,
        mealtime,
        addedAt: now().toISOString(),
      };
      return { meal, mealIds: unique([meal.id, ...queuedIds]) };
    });
    return dispatch(withUndo(mealsQueued(additions)));
  };

/** Stores the size and fat that stand in for ones that an update withdrew. */
export const acceptOfferedChoice = (summary) => queueDishes([{ summary }]);

const newEntry = (fields, { now, newId }) =>
  entryAdded({ mealtime: null, ...fields, id: newId(), addedAt: now().toISOString() });

const addEntry = (fields) => (dispatch, getState, services) =>
  dispatch(withUndo(newEntry(fields, services)));

export const cookAgain = (meal, day) => addEntry({ ...meal, day });

/** `dish` is any record about the recipe. */
export const planLeftovers = (dish, day) =>
  addEntry({ type: "leftovers", ...pick(dish, ["recipeId", "recipeSnapshot"]), day });

/** Types a line on `day` or, given an `id`, rewrites one. */
export const savePlanNote =
  ({ id, day, text: typed }) =>
  async (dispatch, getState, services) => {
    const text = typed.trim();
    const problem = planNoteProblem(text);
    if (problem) return refused({ text: problem });
    const event = id
      ? entryEdited({ id, text })
      : newEntry({ type: "note", recipeId: null, day, text }, services);
    return dispatch(saveThenDispatch(event));
  };

/** `move` is `{id, day, beforeId}`. */
export const moveEntry = (move) => withUndo(entryMoved(move));

export const swapDays = (day, otherDay) => withUndo(daysSwapped([day, otherDay]));

export const removeEntries = (entries, { keepsRows = false } = {}) =>
  withUndo(entriesRemoved({ ids: entries.map(({ id }) => id), keepsRows }));

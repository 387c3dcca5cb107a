import { moved, unique } from "@arrowroot/recipe-rules/collections";
import { createSelector } from "@reduxjs/toolkit";
import { weekFrom } from "../domain/calendar";
import { recipeSummaryIn } from "../domain/catalog/catalog";
import { choiceFor } from "../domain/household/choice";
import { inOrderOf, numbered, sortedByDay } from "../domain/plan/queue";
import { renewedSnapshot, snapshotOf } from "../domain/records/recipeSnapshot";
import { selectCatalog } from "./catalog";
import { selectDiners } from "./household";
import { changeWhere, createRecordSlice, ofRecipe } from "./recordSlice";
import { dispatchAndSave, removeRecords } from "./saving";
import { selectToday } from "./today";

/** A recipe that is queued already keeps its place and its days. */
function enqueue(queue, item) {
  const queued = queue.find(ofRecipe(item.recipeId));
  if (!queued) return [...queue, item];
  const { servings, fat } = item;
  const days = unique([...queued.days, ...item.days]);
  const recipeSnapshot = renewedSnapshot(queued.recipeSnapshot, item.recipeSnapshot);
  return changeWhere(queue, ofRecipe(item.recipeId), { servings, fat, days, recipeSnapshot });
}

export const queueSlice = createRecordSlice("queue", {
  reducers: {
    recipesQueued: (queue, items) => items.reduce(enqueue, queue),
    queueItemEdited: (queue, change) => changeWhere(queue, ofRecipe(change.recipeId), change),
    queueReordered: inOrderOf,
    queueItemMoved: (queue, { recipeId, by }) => {
      const from = queue.findIndex(ofRecipe(recipeId));
      return from < 0 ? queue : moved(queue, from, Math.max(0, from + by));
    },
    queueSortedByDay: sortedByDay,
  },
  arrange: numbered,
});

export const { queueItemEdited, queueItemMoved, queueReordered, queueSortedByDay } =
  queueSlice.actions;

export const selectQueue = (state) => state.queue;
export const selectQueueItem = (state, recipeId) => state.queue.find(ofRecipe(recipeId));
export const selectWeek = createSelector([selectToday], weekFrom);

/** The summaries of the queued recipes that the catalog still has. */
export const selectQueuedSummaries = createSelector(
  [selectQueue, selectCatalog],
  (queue, catalog) =>
    queue.map(({ recipeId }) => recipeSummaryIn(catalog, recipeId)).filter(Boolean),
);

export const selectSummariesWithoutDay = createSelector(
  [selectQueuedSummaries, selectQueue],
  (summaries, queue) => summaries.filter(({ id }) => queue.find(ofRecipe(id)).days.length === 0),
);

/** `{recipeId, choice}` for each queued summary. */
export const selectQueuedChoices = createSelector(
  [selectQueuedSummaries, selectQueue, selectDiners],
  (summaries, queue, diners) =>
    summaries.map((summary) => ({
      recipeId: summary.id,
      choice: choiceFor(summary, diners, queue.find(ofRecipe(summary.id))),
    })),
);

/** Queues each `{summary, choice, days}`, or updates its entry. */
export const addToQueue =
  (additions) =>
  (dispatch, getState, { now, newId }) => {
    const items = additions.map(({ summary, choice, days = [] }) => ({
      id: newId(),
      recipeId: summary.id,
      recipeSnapshot: snapshotOf(summary),
      ...choice,
      days,
      addedAt: now().toISOString(),
    }));
    return dispatch(dispatchAndSave(queueSlice.actions.recipesQueued(items)));
  };

/** Plans each `{summary, weekday}`. A recipe new to the queue takes the size nearest `servings`. */
export const acceptProposals = (proposals, servings) => (dispatch, getState) => {
  const state = getState();
  const additions = proposals.map(({ summary, weekday }) => {
    const queued = selectQueueItem(state, summary.id);
    const choice = choiceFor(summary, selectDiners(state), {
      servings: queued?.servings ?? servings,
      // It was proposed as fitting, which it may do only with a swap.
      fat: queued?.fat ?? undefined,
    });
    return { summary, choice, days: [weekday] };
  });
  return dispatch(addToQueue(additions));
};

/** Queues a recipe at the size and fat of a cooked `meal`. */
export const queueAgain = (summary, meal) => (dispatch, getState) => {
  const choice = choiceFor(summary, selectDiners(getState()), meal);
  return dispatch(addToQueue([{ summary, choice }]));
};

/** Stores what has taken over from a withdrawn size or fat, which ends the notice. */
export const acceptOfferedChoice = (summary) => (dispatch, getState) => {
  const queued = selectQueueItem(getState(), summary.id);
  const choice = choiceFor(summary, selectDiners(getState()), queued);
  dispatch(queueItemEdited({ recipeId: summary.id, ...choice }));
};

export const removeFromQueue = (recipeId) => removeRecords("queue", ofRecipe(recipeId));

export const clearQueue = () => removeRecords("queue", () => true);

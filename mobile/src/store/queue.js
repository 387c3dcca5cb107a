import { moved, unique } from "@arrowroot/recipe-rules/collections";
import { createSelector } from "@reduxjs/toolkit";
import { weekFrom } from "../domain/calendar";
import { recipeSummaryIn } from "../domain/catalog/catalog";
import { startsSwapped } from "../domain/household/diet";
import {
  defaultChoice,
  inOrderOf,
  numbered,
  offeredChoice,
  sortedByDay,
} from "../domain/plan/queue";
import { renewedSnapshot, snapshotOf } from "../domain/records/recipeSnapshot";
import { selectCatalog } from "./catalog";
import { changeWhere, createRecordSlice, ofRecipe } from "./recordSlice";
import { dispatchAndSave, removeRecords } from "./saving";
import { selectDiet } from "./settings";
import { selectToday } from "./today";

/** A recipe that is queued already keeps its place and its days. */
function enqueue(queue, item) {
  const queued = queue.find(ofRecipe(item.recipeId));
  if (!queued) return [...queue, item];
  const { servings, swapped } = item;
  const days = unique([...queued.days, ...item.days]);
  const recipeSnapshot = renewedSnapshot(queued.recipeSnapshot, item.recipeSnapshot);
  return changeWhere(queue, ofRecipe(item.recipeId), { servings, swapped, days, recipeSnapshot });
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
  [selectQueuedSummaries, selectQueue],
  (summaries, queue) =>
    summaries.map((summary) => ({
      recipeId: summary.id,
      choice: offeredChoice(summary, queue.find(ofRecipe(summary.id))),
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
    const choice = offeredChoice(summary, {
      servings: queued?.servings ?? servings,
      swapped: queued?.swapped || startsSwapped(summary, selectDiet(state)),
    });
    return { summary, choice, days: [weekday] };
  });
  return dispatch(addToQueue(additions));
};

export const queueAgain = (summary, servings) => (dispatch, getState) => {
  const usual =
    selectQueueItem(getState(), summary.id) ?? defaultChoice(summary, selectDiet(getState()));
  const choice = offeredChoice(summary, { ...usual, servings });
  return dispatch(addToQueue([{ summary, choice }]));
};

export const acceptOfferedSize = (summary) => (dispatch, getState) => {
  const { servings } = offeredChoice(summary, selectQueueItem(getState(), summary.id));
  dispatch(queueItemEdited({ recipeId: summary.id, servings }));
};

export const removeFromQueue = (recipeId) => removeRecords("queue", ofRecipe(recipeId));

export const clearQueue = () => removeRecords("queue", () => true);

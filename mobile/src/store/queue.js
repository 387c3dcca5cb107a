import { createSelector } from "@reduxjs/toolkit";
import { weekFrom } from "../domain/calendar";
import { listingIn } from "../domain/catalog";
import { moved, unique } from "../domain/collections";
import { startsSwapped } from "../domain/diet";
import { defaultChoice, inOrderOf, numbered, offeredChoice, sortedByDay } from "../domain/queue";
import { seenAgain, seenOf } from "../domain/recipeChanges";
import { selectCatalog } from "./catalog";
import { changeWhere, createRecordList, ofRecipe } from "./recordList";
import { commit, removeRecords } from "./saving";
import { selectDiet } from "./settings";
import { selectToday } from "./today";

/** A recipe that is queued already keeps its place and its days. */
function enqueue(queue, item) {
  const queued = queue.find(ofRecipe(item.recipeId));
  if (!queued) return [...queue, item];
  const { servings, swapped } = item;
  const days = unique([...queued.days, ...item.days]);
  const seen = seenAgain(queued.seen, item.seen);
  return changeWhere(queue, ofRecipe(item.recipeId), { servings, swapped, days, seen });
}

export const queueSlice = createRecordList(
  "queue",
  {
    recipesQueued: (queue, items) => items.reduce(enqueue, queue),
    queueItemEdited: (queue, change) => changeWhere(queue, ofRecipe(change.recipeId), change),
    queueReordered: inOrderOf,
    queueItemMoved: (queue, { recipeId, by }) => {
      const from = queue.findIndex(ofRecipe(recipeId));
      return from < 0 ? queue : moved(queue, from, Math.max(0, from + by));
    },
    queueSortedByDay: sortedByDay,
  },
  numbered,
);

export const { queueItemEdited, queueItemMoved, queueReordered, queueSortedByDay } =
  queueSlice.actions;

export const selectQueue = (state) => state.queue;
export const selectQueueItem = (state, recipeId) => state.queue.find(ofRecipe(recipeId));
export const selectWeek = createSelector([selectToday], weekFrom);

/** The listings of the queued recipes that the catalog still has. */
export const selectQueuedListings = createSelector([selectQueue, selectCatalog], (queue, catalog) =>
  queue.map(({ recipeId }) => listingIn(catalog, recipeId)).filter(Boolean),
);

export const selectListingsWithoutDay = createSelector(
  [selectQueuedListings, selectQueue],
  (listings, queue) => listings.filter(({ id }) => queue.find(ofRecipe(id)).days.length === 0),
);

/** `{recipeId, choice}` for each queued listing. */
export const selectQueuedChoices = createSelector(
  [selectQueuedListings, selectQueue],
  (listings, queue) =>
    listings.map((listing) => ({
      recipeId: listing.id,
      choice: offeredChoice(listing, queue.find(ofRecipe(listing.id))),
    })),
);

/** Queues each `{listing, choice, days}`, or updates its entry. */
export const addToQueue =
  (additions) =>
  (dispatch, getState, { now, newId }) => {
    const items = additions.map(({ listing, choice, days = [] }) => ({
      id: newId(),
      recipeId: listing.id,
      seen: seenOf(listing),
      ...choice,
      days,
      addedAt: now().toISOString(),
    }));
    return dispatch(commit(queueSlice.actions.recipesQueued(items)));
  };

/** Plans each `{listing, weekday}`. A recipe new to the queue takes the size nearest `servings`. */
export const acceptProposals = (proposals, servings) => (dispatch, getState) => {
  const state = getState();
  const additions = proposals.map(({ listing, weekday }) => {
    const queued = selectQueueItem(state, listing.id);
    const choice = offeredChoice(listing, {
      servings: queued?.servings ?? servings,
      swapped: queued?.swapped || startsSwapped(listing, selectDiet(state)),
    });
    return { listing, choice, days: [weekday] };
  });
  return dispatch(addToQueue(additions));
};

export const queueAgain = (listing, servings) => (dispatch, getState) => {
  const usual =
    selectQueueItem(getState(), listing.id) ?? defaultChoice(listing, selectDiet(getState()));
  const choice = offeredChoice(listing, { ...usual, servings });
  return dispatch(addToQueue([{ listing, choice }]));
};

export const acceptOfferedSize = (listing) => (dispatch, getState) => {
  const { servings } = offeredChoice(listing, selectQueueItem(getState(), listing.id));
  dispatch(queueItemEdited({ recipeId: listing.id, servings }));
};

export const removeFromQueue = (recipeId) => removeRecords("queue", ofRecipe(recipeId));

export const clearQueue = () => removeRecords("queue", () => true);

// Events that several slices answer.
import { createAction } from "@reduxjs/toolkit";

/** `{catalog, records}`: everything that was in storage at launch. */
export const storageLoaded = createAction("storageLoaded");

/** `{catalog}`: the screens are to use this one from now on. */
export const catalogApplied = createAction("catalogApplied");

/** `{records, catalog?}`: whole values for some kinds, from a backup or from another browser tab. */
export const recordsReplaced = createAction("recordsReplaced");

/** `{kind, keys}` */
export const recordsRemoved = createAction("recordsRemoved");

/** `{before, after}`: the kinds of record that a change touched, as they were around it. */
export const changeUndone = createAction("changeUndone");

/** `{recipeId, recipeSnapshot}`: the cook has read how the recipe changed. */
export const changeAcknowledged = createAction("changeAcknowledged");

/** `[{meal, mealIds}]`: a recipe is queued or updated. `mealIds` are all the meals that it has. */
export const mealsQueued = createAction("mealsQueued");

/** `{ids, keepsRows}`: plan entries leave the queue. */
export const entriesRemoved = createAction("entriesRemoved");

/** `[{entry, mealId}]`: a new History entry, and the queued or listed meal that it uses up, if any. */
export const cooked = createAction("cooked");

/** The free-text list item that was added or edited. */
export const itemTyped = createAction("itemTyped");
export const itemEdited = createAction("itemEdited");

export const dataDeleted = createAction("dataDeleted");

/** `{recipeId}`: a dish in progress is given up, with its timers. */
export const cookingStopped = createAction("cookingStopped");

// Events that several slices answer.
import { createAction } from "@reduxjs/toolkit";

/** `{catalog, records}`: everything that was in storage at launch. */
export const storageLoaded = createAction("storageLoaded");

/** `{records}`: whole values for some kinds, from a backup or from another browser tab. */
export const recordsReplaced = createAction("recordsReplaced");

/** `{kind, keys}` */
export const recordsRemoved = createAction("recordsRemoved");

/** `{kind, removed}`, where each of `removed` is `{record, index}`. */
export const removalUndone = createAction("removalUndone");

/** `{recipeId, seen}`: the cook has read how the recipe changed. */
export const changeAcknowledged = createAction("changeAcknowledged");

export const dataDeleted = createAction("dataDeleted");

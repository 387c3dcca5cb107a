// The filter sheet's free-of toggles. They outlast a restart, and are not the household's diet.
import { dispatchAndSave } from "../records/saving";
import { settingsSlice } from "../settings";

export const { freeOfFilterChanged } = settingsSlice.actions;

export const selectFreeOfFilter = (state) => state.settings.freeOfFilter;

/** Moves them into Everyone's diet, where Clear cannot reach them. */
export const keepFilterForHousehold = () =>
  dispatchAndSave(settingsSlice.actions.freeOfFilterKept(), { undoable: true });

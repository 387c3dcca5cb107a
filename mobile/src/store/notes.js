import { lengthProblem, TEXT_LIMITS } from "../domain/textLimits";
import { changeWhere, createRecordList, ofRecipe } from "./recordList";
import { commit, removeRecords } from "./saving";

export const notesSlice = createRecordList("notes", {
  written: (notes, { seen, ...note }) =>
    notes.some(ofRecipe(note.recipeId))
      ? changeWhere(notes, ofRecipe(note.recipeId), note)
      : [...notes, { ...note, seen }],
});

export const selectNotes = (state) => state.notes;
export const selectNote = (state, recipeId) => state.notes.find(ofRecipe(recipeId));

/** Resolves to `{saved}`. An empty note is deleted, and the result then has an `undo` thunk. */
export const saveNote =
  ({ recipeId, seen, text }) =>
  async (dispatch, getState, { now }) => {
    if (lengthProblem(text, TEXT_LIMITS.note)) return { saved: false };
    if (text.trim() === "") return dispatch(removeRecords("notes", ofRecipe(recipeId)));
    const note = { recipeId, seen, text, updatedAt: now().toISOString() };
    return { saved: await dispatch(commit(notesSlice.actions.written(note))) };
  };

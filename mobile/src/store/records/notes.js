import { mergeTexts } from "../../domain/records/kinds/notes";
import { lengthProblem, TEXT_LIMITS } from "../../domain/records/textLimits";
import { changeWhere, createRecordSlice, ofRecipe } from "./recordSlice";
import { refused, removeRecords, saveThenDispatch } from "./saving";

export const notesSlice = createRecordSlice("notes", {
  reducers: {
    written(notes, { originalText, ...note }) {
      const current = notes.find(ofRecipe(note.recipeId));
      if (!current) return [...notes, note];
      const text = mergeTexts([originalText, note.text, current.text]);
      return changeWhere(notes, ofRecipe(note.recipeId), { text, updatedAt: note.updatedAt });
    },
  },
});

export const selectNotes = (state) => state.notes;
export const selectNote = (state, recipeId) => state.notes.find(ofRecipe(recipeId));

/** `originalText` is what the cook began from. An empty note is deleted. */
export const saveNote =
  ({ recipeId, recipeSnapshot, originalText, text }) =>
  async (dispatch, getState, { now }) => {
    const problem = lengthProblem(text, TEXT_LIMITS.note);
    if (problem) return refused({ text: problem });
    if (text.trim() === "") return dispatch(removeRecords("notes", ofRecipe(recipeId)));
    const note = { recipeId, recipeSnapshot, text, updatedAt: now().toISOString() };
    return dispatch(saveThenDispatch(notesSlice.actions.written({ ...note, originalText })));
  };

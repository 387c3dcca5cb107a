// Changing the household's diets. Each takes the diet as it was shown, and as the cook left it.
import { nameProblem } from "../../domain/household/people";
import { dispatchAndSave, refused, saveThenDispatch } from "../records/saving";
import { settingsSlice } from "../settings";
import { selectPeople } from "./household";

const { dietEdited, personRemoved } = settingsSlice.actions;

/** For a tap. */
export const changeDiet = (original, edited) =>
  dispatchAndSave(dietEdited({ original, edited }), { undoable: true });

/** For a form. A diet with a name and no id is a new person's. */
export const saveDiet =
  (original, edited) =>
  async (dispatch, getState, { newId }) => {
    const store = (diet) => dispatch(saveThenDispatch(dietEdited({ original, edited: diet })));
    if (edited.name === undefined) return store(edited);

    const others = selectPeople(getState()).filter(({ id }) => id !== edited.id);
    const problem = nameProblem(edited.name, others);
    return problem ? refused({ name: problem }) : store({ id: newId(), ...edited });
  };

export const removePerson = (personId) =>
  dispatchAndSave(personRemoved(personId), { undoable: true });

import { toggled } from "@arrowroot/recipe-rules/collections";
import { createSelector, createSlice } from "@reduxjs/toolkit";
import { hasRestrictions, NO_DIET } from "../domain/household/diet";
import { selectFreeOfFilter } from "./freeOfFilter";
import { dispatchAndSave } from "./saving";
import { settingsSlice } from "./settings";

// The ids of the people whom Browse leaves out. Not stored, so that a restart covers everyone again.
export const notEatingSlice = createSlice({
  name: "notEating",
  initialState: [],
  reducers: {
    eatingToggled: (personIds, { payload }) => toggled(personIds, payload),
  },
});

export const { eatingToggled } = notEatingSlice.actions;
export const { householdChanged, dietChanged, personAdded } = settingsSlice.actions;

export const selectHousehold = (state) => state.settings.household;
export const selectEveryone = (state) => selectHousehold(state).everyone;
export const selectPeople = (state) => selectHousehold(state).people;
export const selectNotEating = (state) => state.notEating;

// Answers about recipes are remembered for each list of diets, so these lists must be stable.

/** Everyone's diet and each person's, where they rule anything out. */
export const selectHouseholdDiets = createSelector(
  [selectEveryone, selectPeople],
  (everyone, people) => [everyone, ...people].filter(hasRestrictions),
);

export const selectFilterDiets = createSelector([selectFreeOfFilter], (filter) =>
  [{ ...NO_DIET, ...filter }].filter(hasRestrictions),
);

/** What planning, warnings and the default fat keep to. */
export const selectDiets = createSelector(
  [selectHouseholdDiets, selectFilterDiets],
  (household, filters) => [...household, ...filters],
);

/** What Browse keeps to. */
export const selectEatingDiets = createSelector(
  [selectDiets, selectNotEating],
  (diets, notEating) => diets.filter(({ id }) => !notEating.includes(id)),
);

export const selectDiners = createSelector(
  [(state) => selectHousehold(state).servings, selectDiets],
  (servings, diets) => ({ servings, diets }),
);

export function selectShowsInvitation(state) {
  const { isInvitationDismissed, servings, everyone, people } = selectHousehold(state);
  const isSetUp = servings !== null || people.length > 0 || hasRestrictions(everyone);
  return !isSetUp && !isInvitationDismissed;
}

export const dismissInvitation = () =>
  dispatchAndSave(householdChanged({ isInvitationDismissed: true }));

/** Changes a person's diet or name or, with a `personId` of null, Everyone's diet. */
export const changeDiet = (personId, change) =>
  dispatchAndSave(dietChanged({ personId, change }), { undoable: true });

export const removePerson = (personId) =>
  dispatchAndSave(settingsSlice.actions.personRemoved(personId), { undoable: true });

import { toggled } from "@arrowroot/recipe-rules/collections";
import { createSelector, createSlice } from "@reduxjs/toolkit";
import { hasRestrictions, NO_DIET, takeSwaps } from "../../domain/household/diet";
import { dispatchAndSave } from "../records/saving";
import { settingsSlice } from "../settings";
import { selectFreeOfFilter } from "./freeOfFilter";

// The ids of the people whom Browse leaves out. Not stored, so that a restart covers everyone again.
export const notEatingSlice = createSlice({
  name: "notEating",
  initialState: [],
  reducers: {
    eatingToggled: (personIds, { payload }) => toggled(personIds, payload),
  },
});

export const { eatingToggled } = notEatingSlice.actions;
export const { householdChanged } = settingsSlice.actions;

export const selectHousehold = (state) => state.settings.household;
export const selectEveryone = (state) => selectHousehold(state).everyone;
export const selectPeople = (state) => selectHousehold(state).people;

export const selectPeopleNotEating = createSelector(
  [selectPeople, (state) => state.notEating],
  (people, personIds) => people.filter(({ id }) => personIds.includes(id)),
);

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
  [selectDiets, selectPeopleNotEating],
  (diets, notEating) => diets.filter((diet) => !notEating.includes(diet)),
);

export const selectEatersTakeSwaps = (state) =>
  takeSwaps(selectHouseholdDiets(state).filter((diet) => selectEatingDiets(state).includes(diet)));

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

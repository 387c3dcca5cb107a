// How the household and the free-of filters change. Both are part of the settings. A `personId` of
// null means Everyone.
import { unique } from "@arrowroot/recipe-rules/collections";
import { isDairyFree, NO_DIET, NO_FREE_OF_FILTER } from "../domain/household/diet";

// Another browser tab may have removed the person.
const ofDiet =
  (change) =>
  ({ household }, { payload }) => {
    const { everyone, people } = household;
    const diet = payload.personId ? people.find(({ id }) => id === payload.personId) : everyone;
    if (diet) change(diet, payload);
  };

export const householdReducers = {
  householdChanged({ household }, { payload }) {
    Object.assign(household, payload);
  },
  personAdded({ household }, { payload }) {
    household.people.push({ ...NO_DIET, ...payload });
  },
  personRemoved({ household }, { payload: personId }) {
    household.people = household.people.filter(({ id }) => id !== personId);
  },
  dietChanged: ofDiet((diet, { change }) => Object.assign(diet, change)),
  freeOfFilterChanged({ freeOfFilter }, { payload }) {
    Object.assign(freeOfFilter, payload);
    // The Dairy-free filter is strict each time that it is turned on.
    freeOfFilter.includeSwaps &&= isDairyFree(freeOfFilter);
  },
  freeOfFilterKept(settings) {
    const { freeOfFilter } = settings;
    const { everyone } = settings.household;
    const dairyFree = [everyone, freeOfFilter].filter(isDairyFree);
    everyone.includeSwaps = dairyFree.length > 0 && dairyFree.every((diet) => diet.includeSwaps);
    everyone.freeOf = unique([...everyone.freeOf, ...freeOfFilter.freeOf]);
    settings.freeOfFilter = NO_FREE_OF_FILTER;
  },
};

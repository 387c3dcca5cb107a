// How the household and the free-of filters change. Both are part of the settings.
import { unique } from "@arrowroot/recipe-rules/collections";
import { current } from "@reduxjs/toolkit";
import { isDairyFree, NO_FREE_OF_FILTER, takeSwaps } from "../../domain/household/diet";
import { mergeDiets } from "../../domain/records/kinds/household";

export const householdReducers = {
  householdChanged({ household }, { payload }) {
    Object.assign(household, payload);
  },
  // Merged, since another browser tab may have changed or removed the diet while it was edited.
  dietEdited({ household }, { payload: { original, edited } }) {
    const { everyone, people } = household;
    const diet = edited.id ? people.find(({ id }) => id === edited.id) : everyone;
    if (diet) Object.assign(diet, mergeDiets([original, edited, current(diet)]));
    else people.push(edited);
  },
  personRemoved({ household }, { payload: personId }) {
    household.people = household.people.filter(({ id }) => id !== personId);
  },
  freeOfFilterChanged({ freeOfFilter }, { payload }) {
    Object.assign(freeOfFilter, payload);
    // The Dairy-free filter is strict each time that it is turned on.
    freeOfFilter.includeSwaps &&= isDairyFree(freeOfFilter);
  },
  freeOfFilterKept(settings) {
    const { freeOfFilter } = settings;
    const { everyone } = settings.household;
    everyone.includeSwaps = takeSwaps([everyone, freeOfFilter]);
    everyone.freeOf = unique([...everyone.freeOf, ...freeOfFilter.freeOf]);
    settings.freeOfFilter = NO_FREE_OF_FILTER;
  },
};

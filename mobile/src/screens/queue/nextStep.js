import { isToTry, isUpcoming } from "../../domain/plan/entries";
import { needsListing } from "../../domain/shopping/listStatus";
import { selectAvailableMeals, selectTodaysMeals } from "../../store/plan/planSelectors";
import { selectListStatus } from "../../store/shopping/shopping";
import { selectToday } from "../../store/today";

/**
 * Whether the Queue's one green button is Add all: the nearest meals are not yet on the list.
 * To try counts only while no meal has a day, so not before "Did you cook this?" is answered.
 */
export function selectIsShoppingNext(state) {
  const meals = selectAvailableMeals(state);
  const planned = meals.filter((meal) => isUpcoming(meal, selectToday(state)));
  const todays = selectTodaysMeals(state);
  const later = meals.every(isToTry) ? meals : planned;
  return (todays.length > 0 ? todays : later).some((meal) =>
    needsListing(selectListStatus(state, meal)),
  );
}

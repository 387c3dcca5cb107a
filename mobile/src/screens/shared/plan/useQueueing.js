import { useStore } from "react-redux";
import { usePresent } from "../../../components/overlays/overlayContext";
import { dayPhrase } from "../../../domain/plan/dayText";
import { isMeal, isToTry } from "../../../domain/plan/entries";
import { sidesLeftBy } from "../../../domain/plan/mealtimes";
import { entryTitle } from "../../../domain/plan/planText";
import { selectCatalog } from "../../../store/catalog/catalog";
import { cookAgain, moveEntry, queueDishes } from "../../../store/plan/planActions";
import { selectQueue, selectQueuedMeals, selectQueueItem } from "../../../store/plan/queue";
import { selectToday } from "../../../store/today";
import DayPickerSheet from "./DayPickerSheet";
import { useLeftovers } from "./useLeftovers";
import { usePlanChange } from "./usePlanChange";
import { useRemoval } from "./useRemoval";

/** Queuing, moving and removing, each with its questions and its confirmation. */
export function useQueueing() {
  const { getState } = useStore();
  const present = usePresent();
  const changePlan = usePlanChange();
  const removalOf = useRemoval();
  const addLeftovers = useLeftovers();
  const phrase = (day) => dayPhrase(day, selectToday(getState()));

  const askForDay = (entry, props) =>
    present(DayPickerSheet, { subtitle: entryTitle(entry, selectCatalog(getState())), ...props });

  function move(entry, day, beforeId) {
    const verb = isToTry(entry) ? "Planned for" : "Moved to";
    const message = day === null ? "Moved to To try" : `${verb} ${phrase(day)}`;
    const sides = sidesLeftBy(entry, selectQueue(getState()), selectCatalog(getState()));
    const bringSides = sides.length > 0 && {
      label: sides.length > 1 ? "Sides too" : "Side too",
      onPress: () => sides.forEach((side) => move(side, day)),
    };
    return changePlan(moveEntry({ id: entry.id, day, beforeId }), message, bringSides);
  }

  async function pickDay(entry) {
    const day = await askForDay(entry, {
      title: isToTry(entry) ? "Pick a day" : "Move to",
      isTaken: (each) => each === entry.day,
      offersToTry: isMeal(entry) && !isToTry(entry),
    });
    if (day !== undefined) move(entry, day);
  }

  async function pickFurtherDay(meal) {
    const takenDays = selectQueuedMeals(getState(), meal.recipeId).map(({ day }) => day);
    const day = await askForDay(meal, {
      title: "Cook again on",
      isTaken: (each) => takenDays.includes(each),
    });
    if (day) changePlan(cookAgain(meal, day), `Also planned for ${phrase(day)}`);
  }

  async function pickLeftoversDay(meal) {
    const day = await askForDay(meal, {
      title: "Leftovers on",
      isTaken: (each) => each <= meal.day,
    });
    if (day) addLeftovers(meal, day);
  }

  function addToQueue(summary, choice) {
    function offerDay() {
      const meal = selectQueueItem(getState(), summary.id);
      if (meal) pickDay(meal);
    }
    const thunk = queueDishes([{ summary, choice }]);
    return selectQueueItem(getState(), summary.id)
      ? changePlan(thunk, "Queue updated")
      : changePlan(thunk, "Added to your queue", { label: "Pick a day", onPress: offerDay });
  }

  async function remove(entries, message = "Removed from your queue") {
    const removal = await removalOf(entries);
    if (removal) await changePlan(removal, message);
  }

  const removeFromQueue = (recipeId) => remove(selectQueuedMeals(getState(), recipeId));

  return { addToQueue, removeFromQueue, move, pickDay, pickFurtherDay, pickLeftoversDay, remove };
}

import { useStore } from "react-redux";
import { usePresent } from "../../components/overlays/overlayContext";
import { choiceFor } from "../../domain/household/choice";
import { dayPhrase } from "../../domain/plan/dayText";
import { isToTry } from "../../domain/plan/entries";
import { selectNextMeal } from "../../store/catalog/linkedRecipes";
import { selectDiets } from "../../store/household/household";
import { cookAgain, queueDishes } from "../../store/plan/planActions";
import { selectQueuedMeals } from "../../store/plan/queue";
import { selectToday } from "../../store/today";
import DayPickerSheet from "../shared/plan/DayPickerSheet";
import { usePlanChange } from "../shared/plan/usePlanChange";

/** Gives a function that plans a side on the day of `main`. If that has none, both get one. */
export function useSidePlanning(main, choice) {
  const { getState } = useStore();
  const present = usePresent();
  const changePlan = usePlanChange();

  const askForDay = (side) =>
    present(DayPickerSheet, {
      title: "Pick a day for both",
      subtitle: `${main.title} and ${side.title}`,
    });

  return async function planSide(side) {
    const mainMeal = selectNextMeal(getState(), main.id);
    const day = mainMeal?.day ?? (await askForDay(side));
    if (!day) return;

    const state = getState();
    const message = `${mainMeal ? "Planned" : "Both planned"} for ${dayPhrase(day, selectToday(state))}`;
    const mains = mainMeal ? [] : [{ summary: main, choice, day }];
    const mealtime = mainMeal?.mealtime ?? null;
    const meals = selectQueuedMeals(state, side.id);

    if (meals.length > 0 && !meals.some(isToTry)) {
      // Queuing it would move it, and take it from another day's dinner.
      if (!mainMeal) await changePlan(queueDishes(mains), message);
      if (meals.some((meal) => meal.day === day)) return;
      await changePlan(cookAgain({ ...meals[0], mealtime }, day), message);
    } else {
      const atSameTable = choiceFor(side, { servings: choice.servings, diets: selectDiets(state) });
      const dish = { summary: side, choice: { servings: atSameTable.servings }, day, mealtime };
      await changePlan(queueDishes([...mains, dish]), message);
    }
  };
}

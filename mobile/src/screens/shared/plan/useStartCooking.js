import { useStore } from "react-redux";
import { isSide } from "../../../domain/plan/mealtimes";
import { selectRecipeSummary } from "../../../store/catalog";
import { useGoTo } from "../routing/useGoTo";

/** Gives `startCooking(meals)`, which opens cook mode on one day's dishes, the main first. */
export function useStartCooking() {
  const { getState } = useStore();
  const goTo = useGoTo();
  return (meals) => {
    const main = meals.find(({ recipeId }) => !isSide(selectRecipeSummary(getState(), recipeId)));
    goTo.screen("Cook", { id: (main ?? meals[0]).recipeId });
  };
}

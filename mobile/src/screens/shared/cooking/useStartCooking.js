import ChefHat from "@lucide/icons/icons/chef-hat";
import { useStore } from "react-redux";
import Dialog from "../../../components/overlays/Dialog";
import { usePresent } from "../../../components/overlays/overlayContext";
import { choiceText, placeText } from "../../../domain/cooking/dishes";
import { selectDish, selectDishes, startDish, stopDish } from "../../../store/cooking/cooking";
import { selectMealChoice } from "../../../store/household/choices";
import { ofRecipe } from "../../../store/records/recordSlice";
import { useOpenDish } from "./useOpenDish";

const isCookedAs = (dish, { servings, fat, units = dish.units }) =>
  dish.servings === servings && dish.fat === fat && dish.units === units;

const continueOrStartOver = (dish) => ({
  icon: ChefHat,
  title: `Already cooking ${dish.recipe.title}`,
  message: `${placeText(dish)} · ${choiceText(dish)} · ${dish.units === "us" ? "US" : "metric"}`,
  yes: "Continue",
  no: "Start over",
});

/**
 * Gives `startCooking(meals)`, which opens cook mode on the one that takes longest. A meal is
 * `{recipeId, servings, fat, units?}`. It asks before it replaces a dish in progress.
 */
export function useStartCooking() {
  const { dispatch, getState } = useStore();
  const present = usePresent();
  const openDish = useOpenDish();

  return async (meals) => {
    for (const meal of meals) {
      const wanted = { ...selectMealChoice(getState(), meal), units: meal.units };
      const dish = selectDish(getState(), meal.recipeId);
      if (dish && !isCookedAs(dish, wanted)) {
        const continues = await present(Dialog, continueOrStartOver(dish));
        if (continues === undefined) return;
        if (!continues) dispatch(stopDish(meal.recipeId));
      }
      dispatch(startDish(meal.recipeId, wanted));
    }
    const longest = selectDishes(getState()).find(({ recipeId }) => meals.some(ofRecipe(recipeId)));
    openDish((longest ?? meals[0]).recipeId);
  };
}

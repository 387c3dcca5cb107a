import { listOf } from "@arrowroot/recipe-rules/wording";
import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import { useStore } from "react-redux";
import Dialog from "../../../components/overlays/Dialog";
import { usePresent } from "../../../components/overlays/overlayContext";
import { foodsInDoubt } from "../../../domain/shopping/listedMeals";
import { additionText } from "../../../domain/shopping/listStatus";
import { addToList, selectMealToList } from "../../../store/shopping/listActions";
import { selectList, selectListedMeal } from "../../../store/shopping/shopping";
import { readToday } from "../../../store/today";
import { useSaveWithToast } from "../records/useSaveWithToast";

/** The ways onto the shopping list. Each says what it did. */
export function useAddToList() {
  const { dispatch, getState } = useStore();
  const saveWithToast = useSaveWithToast();
  const present = usePresent();

  function listMeals(meals, options) {
    const before = selectList(getState());
    return saveWithToast(addToList(meals, options), () =>
      additionText(meals.length, before, selectList(getState())),
    );
  }

  /** For a meal that may be listed already: asks whether what was got for it is still at home. */
  async function listAgain(meal) {
    const listed = selectListedMeal(getState(), meal.id);
    const foods = listed ? foodsInDoubt(listed, dispatch(readToday())) : [];
    const buysAgain =
      foods.length > 0 &&
      (await present(Dialog, {
        icon: ShoppingBasket,
        title: "Buy these again?",
        message: `You already got ${listOf(foods)} for this recipe.`,
        yes: "Buy again",
        no: "I have them",
      }));
    if (buysAgain !== undefined) await listMeals([meal], { buysAgain });
  }

  const listRecipe = (recipeId, choice) =>
    listAgain(selectMealToList(getState(), recipeId, choice));

  return { listMeals, listAgain, listRecipe };
}

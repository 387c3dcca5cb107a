import { useStore } from "react-redux";
import { usePresent } from "../../../components/overlays/overlayContext";
import { selectRecipeSnapshot } from "../../../store/records/recipeChanges";
import { readToday } from "../../../store/today";
import { useRecordCooking } from "../plan/useRecordCooking";
import MealSheet from "./MealSheet";

/** Gives `markCooked(recipeId, choice)`, which resolves to whether a meal was recorded. */
export function useMarkCooked() {
  const { dispatch, getState } = useStore();
  const present = usePresent();
  const recordCooking = useRecordCooking();

  return (recipeId, { servings, fat }) => {
    dispatch(readToday());
    const recipeSnapshot = selectRecipeSnapshot(getState(), recipeId);
    const meal = { recipeId, recipeSnapshot, servings, fat, comment: "" };
    return recordCooking([meal], () => present(MealSheet, { title: "Mark Cooked", meal }));
  };
}

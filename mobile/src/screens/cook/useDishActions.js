import { stepText } from "@arrowroot/recipe-rules/dish/recipeView";
import CircleCheck from "@lucide/icons/icons/circle-check";
import CircleStop from "@lucide/icons/icons/circle-stop";
import ListOrdered from "@lucide/icons/icons/list-ordered";
import NotebookPen from "@lucide/icons/icons/notebook-pen";
import { useDispatch } from "react-redux";
import { usePresent } from "../../components/overlays/overlayContext";
import { useMenu } from "../../components/overlays/useMenu";
import { choiceText, placeText } from "../../domain/cooking/dishes";
import { goToStep, startDish, stopDish } from "../../store/cooking/cooking";
import { useOpenDish } from "../shared/cooking/useOpenDish";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import { useGoTo } from "../shared/routing/useGoTo";
import AddDishSheet from "./AddDishSheet";

export function useDishActions(dish, onFinish) {
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const present = usePresent();
  const showMenu = useMenu();
  const openDish = useOpenDish();
  const saveWithToast = useSaveWithToast();
  const { recipeId, recipe } = dish;

  async function addDish() {
    const chosen = await present(AddDishSheet, { beside: dish });
    if (!chosen) return;
    dispatch(startDish(chosen.recipeId, { ...chosen.choice, units: dish.units }));
    openDish(chosen.recipeId);
  }

  const showSteps = () =>
    showMenu({
      title: "All steps",
      subtitle: recipe.title,
      items: [null, ...recipe.steps].map((each, step) => ({
        label: placeText({ recipe, step }),
        detail: each && stepText(each, dish, dish.units),
        isChosen: step === dish.step,
        onPress: () => dispatch(goToStep(recipeId, step)),
      })),
    });

  const openMenu = () =>
    showMenu({
      title: recipe.title,
      subtitle: choiceText(dish),
      items: [
        { label: "All steps", icon: ListOrdered, onPress: showSteps },
        { label: "Notes", icon: NotebookPen, onPress: () => goTo.screen("Note", { id: recipeId }) },
        { label: "Mark Cooked", icon: CircleCheck, onPress: onFinish },
        {
          label: "Stop cooking",
          icon: CircleStop,
          tone: "danger",
          onPress: () => saveWithToast(stopDish(recipeId), `Stopped cooking ${recipe.title}`),
        },
      ],
    });

  return { addDish, openMenu };
}

import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useStore } from "react-redux";
import Dialog from "../../../components/overlays/Dialog";
import { usePresent } from "../../../components/overlays/overlayContext";
import { showToast } from "../../../components/overlays/showToast";
import { selectQueueItem } from "../../../store/queue";
import { selectRecipeSnapshot } from "../../../store/recipeChanges";
import { readToday } from "../../../store/today";
import { useDequeue } from "../plan/useDequeue";
import MealSheet from "./MealSheet";

/** Gives `markCooked(recipeId, choice)`, which resolves to whether a meal was recorded. */
export function useMarkCooked() {
  const store = useStore();
  const present = usePresent();
  const dequeue = useDequeue();

  async function wantsRemoval(recipeId, { title }) {
    if (!selectQueueItem(store.getState(), recipeId)) return false;
    return present(Dialog, {
      icon: CalendarCheck,
      title: "Remove from queue?",
      message: `${title} is now in your History.`,
      yes: "Yes",
      no: "No",
    });
  }

  return async (recipeId, { servings, fat }) => {
    store.dispatch(readToday());
    const recipeSnapshot = selectRecipeSnapshot(store.getState(), recipeId);
    const meal = { recipeId, recipeSnapshot, servings, fat, comment: "" };
    if (!(await present(MealSheet, { title: "Mark Cooked", meal }))) return false;

    if (await wantsRemoval(recipeId, recipeSnapshot)) {
      dequeue(recipeId);
    } else {
      showToast("Saved to History");
    }
    return true;
  };
}

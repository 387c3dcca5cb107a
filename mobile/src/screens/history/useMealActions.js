import { countOf } from "@arrowroot/recipe-rules/wording";
import CalendarPlus from "@lucide/icons/icons/calendar-plus";
import PencilLine from "@lucide/icons/icons/pencil-line";
import Trash from "@lucide/icons/icons/trash";
import { useStore } from "react-redux";
import { usePresent } from "../../components/overlays/overlayContext";
import { showToast } from "../../components/overlays/showToast";
import { useMenu } from "../../components/overlays/useMenu";
import { selectRecipeSummary } from "../../store/catalog/catalog";
import { selectQueueItem } from "../../store/plan/queue";
import { removeMeal } from "../../store/records/history";
import { useQueueing } from "../shared/plan/useQueueing";
import MealSheet from "../shared/records/MealSheet";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import { useGoTo } from "../shared/routing/useGoTo";

/** What can be done with an entry. All rows share these, which keeps each light to scroll. */
export function useMealActions() {
  const { getState } = useStore();
  const goTo = useGoTo();
  const showMenu = useMenu();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const { addToQueue } = useQueueing();

  async function edit(entry) {
    if (await present(MealSheet, { title: "Edit entry", meal: entry })) showToast("Entry saved");
  }

  function queueAgain(entry, summary) {
    const queued = selectQueueItem(getState(), entry.recipeId);
    if (queued) showToast(`Already in your queue, for ${countOf(queued.servings, "serving")}`);
    // Cooked as written, it takes the fat that suits the household now.
    else addToQueue(summary, { servings: entry.servings, fat: entry.fat ?? undefined });
  }

  const removalOf = (entry) => ({
    label: "Delete",
    icon: Trash,
    tone: "danger",
    onPress: () => saveWithToast(removeMeal(entry.id), "Entry deleted"),
  });

  function openMenu(entry, heading) {
    const summary = selectRecipeSummary(getState(), entry.recipeId);
    const items = [
      { label: "Edit date or comment", icon: PencilLine, onPress: () => edit(entry) },
      summary && {
        label: "Queue it again",
        icon: CalendarPlus,
        onPress: () => queueAgain(entry, summary),
      },
      removalOf(entry),
    ];
    showMenu({ ...heading, items });
  }

  return { open: (entry) => goTo.recipe(entry.recipeId), openMenu, removalOf };
}

import { unique } from "@arrowroot/recipe-rules/collections";
import { shortListOf } from "@arrowroot/recipe-rules/wording";
import CalendarCheck from "@lucide/icons/icons/calendar-check";
import { useStore } from "react-redux";
import Dialog from "../../../components/overlays/Dialog";
import { usePresent } from "../../../components/overlays/overlayContext";
import { stillQueuedText } from "../../../domain/plan/planText";
import { listEffectText, withListEffect } from "../../../domain/shopping/listStatus";
import { selectQueuedMeals } from "../../../store/plan/queue";
import { saveChanges, withEarlierUndo } from "../../../store/records/saving";
import { selectListItems } from "../../../store/shopping/shopping";
import { selectToday } from "../../../store/today";
import { useSaveWithToast } from "../records/useSaveWithToast";
import { useRemoval } from "./useRemoval";

/**
 * Gives `recordCooking(dishes, save)`. `save` writes them to History and resolves to its SaveResult,
 * or to nothing if the cook backed out. "Remove from queue?" follows. Resolves to whether it saved.
 */
export function useRecordCooking() {
  const { getState } = useStore();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const removalOf = useRemoval();

  async function askAboutRemoval(dishes, listEffect) {
    const queued = unique(
      dishes.flatMap(({ recipeId }) => selectQueuedMeals(getState(), recipeId)),
    );
    if (queued.length === 0) return null;
    const titles = unique(dishes.map(({ recipeSnapshot }) => recipeSnapshot.title));
    const sentences = [
      `${shortListOf(titles)} ${titles.length > 1 ? "are" : "is"} now in your History.`,
      listEffect,
      stillQueuedText(queued, selectToday(getState())),
    ];
    const wantsRemoval = await present(Dialog, {
      icon: CalendarCheck,
      title: "Remove from queue?",
      message: sentences.filter(Boolean).join(" "),
      yes: "Yes",
      no: "No",
    });
    return wantsRemoval ? removalOf(queued) : null;
  }

  return async (dishes, save) => {
    const before = selectListItems(getState());
    const result = await save();
    if (!result || result.status === "refused") return false;

    const after = selectListItems(getState());
    const removal = await askAboutRemoval(dishes, listEffectText(before, after));
    saveWithToast(
      withEarlierUndo(removal ?? saveChanges(), result.undo),
      removal ? "Removed from your queue" : withListEffect("Saved to History", before, after),
    );
    return true;
  };
}

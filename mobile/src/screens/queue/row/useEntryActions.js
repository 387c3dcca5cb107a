import ArrowDown from "@lucide/icons/icons/arrow-down";
import ArrowUp from "@lucide/icons/icons/arrow-up";
import CalendarDays from "@lucide/icons/icons/calendar-days";
import CalendarPlus from "@lucide/icons/icons/calendar-plus";
import CircleCheck from "@lucide/icons/icons/circle-check";
import PencilLine from "@lucide/icons/icons/pencil-line";
import Refrigerator from "@lucide/icons/icons/refrigerator";
import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import Star from "@lucide/icons/icons/star";
import Trash from "@lucide/icons/icons/trash";
import { useStore } from "react-redux";
import { usePresent } from "../../../components/overlays/overlayContext";
import { isMeal, isToTry } from "../../../domain/plan/entries";
import { moveByStep } from "../../../domain/plan/outline";
import { selectRecipeSummary } from "../../../store/catalog/catalog";
import { selectMealChoice } from "../../../store/household/choices";
import { selectOutline } from "../../../store/plan/planSelectors";
import { entryMoved, selectEntry } from "../../../store/plan/queue";
import { selectListStatus } from "../../../store/shopping/shopping";
import { useQueueing } from "../../shared/plan/useQueueing";
import { useFavorite } from "../../shared/records/useFavorite";
import { useMarkCooked } from "../../shared/records/useMarkCooked";
import { useAddToList } from "../../shared/shopping/useAddToList";
import PlanNoteSheet from "../day/PlanNoteSheet";
import EntrySheet from "./EntrySheet";

const action = (label, icon, onPress, tone) => ({ label, icon, onPress, tone });

/** An entry's swipe actions, and its sheet, which offers those and the drag without a gesture. */
export function useEntryActions(entry) {
  const { dispatch, getState } = useStore();
  const present = usePresent();
  const queueing = useQueueing();
  const markCooked = useMarkCooked();
  const { listAgain } = useAddToList();
  const { isFavorite, toggleFavorite } = useFavorite(entry.recipeId);
  // The sheet may have changed its size or fat.
  const current = () => selectEntry(getState(), entry.id) ?? entry;

  const star = () => toggleFavorite({ confirm: true });
  const cook = () => markCooked(entry.recipeId, selectMealChoice(getState(), current()));
  const favorite = action(isFavorite ? "Unfavorite" : "Favorite", Star, star, "warning");
  const cooked = action("Mark Cooked", CircleCheck, cook, "accent");
  const remove = action("Remove", Trash, () => queueing.remove([entry]), "danger");

  function step(label, icon, by) {
    const move = moveByStep(selectOutline(getState()), entry.id, by);
    return move && action(label, icon, () => dispatch(entryMoved(move)));
  }

  const mealItems = () => [
    !isToTry(entry) &&
      action("Leftovers on…", Refrigerator, () => queueing.pickLeftoversDay(entry)),
    !isToTry(entry) &&
      action("Cook again on…", CalendarPlus, () => queueing.pickFurtherDay(current())),
    selectRecipeSummary(getState(), entry.recipeId) &&
      selectListStatus(getState(), entry).stage === "bought" &&
      action("Shop for it again", ShoppingBasket, () => listAgain(current())),
    cooked,
    favorite,
  ];

  async function showActions() {
    const items = [
      action(isToTry(entry) ? "Pick a day" : "Move to…", CalendarDays, () =>
        queueing.pickDay(entry),
      ),
      ...(isMeal(entry) ? mealItems() : []),
      entry.type === "note" &&
        action("Edit", PencilLine, () => present(PlanNoteSheet, { note: entry })),
      step("Move up", ArrowUp, -1),
      step("Move down", ArrowDown, 1),
      remove,
    ].filter(Boolean);
    const chosen = await present(EntrySheet, { entry, items });
    chosen?.onPress();
  }

  return { swipeActions: isMeal(entry) ? [favorite, cooked, remove] : [remove], showActions };
}

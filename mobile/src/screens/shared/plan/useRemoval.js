import { unique } from "@arrowroot/recipe-rules/collections";
import { foodName, shortListOf } from "@arrowroot/recipe-rules/wording";
import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import { useStore } from "react-redux";
import Dialog from "../../../components/overlays/Dialog";
import { usePresent } from "../../../components/overlays/overlayContext";
import { removeEntries } from "../../../store/plan/planActions";
import { selectListItems } from "../../../store/shopping/shopping";

/**
 * Gives `removalOf(entries)`, which asks about any unchecked rows of theirs. It resolves to the
 * thunk that removes them, or to null if the cook backed out.
 */
export function useRemoval() {
  const { getState } = useStore();
  const present = usePresent();

  return async (entries) => {
    const ids = new Set(entries.map(({ id }) => id));
    const open = selectListItems(getState()).filter(
      (item) => !item.checked && ids.has(item.mealId),
    );
    if (open.length === 0) return removeEntries(entries);
    const takesOff = await present(Dialog, {
      icon: ShoppingBasket,
      title: "Take the ingredients off your list?",
      message: `Still unchecked: ${shortListOf(unique(open.map(foodName)))}.`,
      yes: "Take off",
      no: "Keep them",
    });
    return takesOff === undefined ? null : removeEntries(entries, { keepsRows: !takesOff });
  };
}

import House from "@lucide/icons/icons/house";
import PencilLine from "@lucide/icons/icons/pencil-line";
import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import Trash from "@lucide/icons/icons/trash";
import { usePresent } from "../../components/overlays/overlayContext";
import { useMenu } from "../../components/overlays/useMenu";
import { isTyped } from "../../domain/shopping/listedMeals";
import { isRefill } from "../../domain/shopping/pantry";
import { keepAtHome } from "../../store/settings";
import { refill, removeItems } from "../../store/shopping/listActions";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import ItemSheet from "./ItemSheet";
import RowDetails from "./RowDetails";

/** Gives `openRow(row, text)`, for a ListRow and its RowText. */
export function useRowMenu() {
  const showMenu = useMenu();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();

  const saving = (label, icon, thunk, message) => ({
    label,
    icon,
    onPress: () => saveWithToast(thunk, message),
  });

  const pantryActions = (need, isAtHome) =>
    isAtHome
      ? [
          saving("Ran out", ShoppingBasket, refill([need.product, need]), "Added to your list"),
          saving(
            "I don't keep this at home",
            House,
            keepAtHome([need.product, need], false),
            "Back among the things to buy",
          ),
        ]
      : [
          saving(
            "I keep this at home",
            House,
            keepAtHome([need.product]),
            "Moved to “Check your pantry”",
          ),
        ];

  return function openRow({ items, shows, isAtHome }, { name, label, amount, need, notes }) {
    const needs = items.filter((item) => !isTyped(item));
    const isRefilled = items.some(isRefill);
    const isFreeText = needs.length === 0 && !isRefilled;
    const edit = () => present(ItemSheet, { item: items[0] });
    const removal = removeItems(items.map(({ id }) => id));
    showMenu({
      title: amount ? `${label}, ${amount}` : label,
      subtitle: [need, ...notes].filter(Boolean).join(" · "),
      children: needs.length > 0 && <RowDetails items={needs} isPurchase={shows === "purchase"} />,
      items: [
        isFreeText && { label: "Edit", icon: PencilLine, onPress: edit },
        ...(isFreeText || isRefilled ? [] : pantryActions(needs[0], isAtHome)),
        {
          ...saving(isFreeText ? "Delete" : "Remove from list", Trash, removal, `Removed ${name}`),
          tone: "danger",
        },
      ],
    });
  };
}

import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import House from "lucide-react-native/icons/house";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Trash from "lucide-react-native/icons/trash";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import { usePresent } from "../../components/overlays/overlayContext";
import { useMenu } from "../../components/overlays/useMenu";
import { isTyped } from "../../domain/shopping/listedMeals";
import { nameInPantry } from "../../domain/shopping/pantry";
import { capitalize, listOf } from "../../domain/wording";
import { removeItems } from "../../store/listActions";
import { dispatchAndSave } from "../../store/saving";
import { pantryToggled, selectPantry } from "../../store/settings";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import ItemSheet from "./ItemSheet";

export default function RowMenu({ items, recipes, isAtHome }) {
  const showMenu = useMenu();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const [item] = items;
  const keptName = useSelector((state) => nameInPantry(item, selectPantry(state)));

  function open() {
    const ids = items.map(({ id }) => id);
    const edit = { label: "Edit", icon: PencilLine, onPress: () => present(ItemSheet, { item }) };
    const pantry = {
      label: isAtHome ? "I don't keep this at home" : "I keep this at home",
      icon: House,
      onPress: () =>
        saveWithToast(
          dispatchAndSave(pantryToggled(keptName ?? item.name)),
          isAtHome ? "Back among the things to buy" : "Moved to “Check your pantry”",
        ),
    };
    const remove = {
      label: isTyped(item) ? "Delete" : "Remove from list",
      icon: Trash,
      tone: "danger",
      onPress: () => saveWithToast(removeItems(ids), `Removed ${item.name}`),
    };
    showMenu(
      isTyped(item)
        ? { title: item.name, items: [edit, remove] }
        : {
            title: capitalize(item.plural ?? item.name),
            subtitle: `For ${listOf(recipes)}`,
            items: [pantry, remove],
          },
    );
  }

  return (
    <RoundButton
      label={`Actions for ${item.name}`}
      icon={EllipsisVertical}
      look="bare"
      onPress={open}
    />
  );
}

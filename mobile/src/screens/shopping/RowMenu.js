import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import House from "lucide-react-native/icons/house";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Trash from "lucide-react-native/icons/trash";
import RoundButton from "../../components/controls/RoundButton";
import { usePresent } from "../../components/overlays/overlayContext";
import { useMenu } from "../../components/overlays/useMenu";
import { isFreeText } from "../../domain/shopping/listItems";
import { capitalize, listOf } from "../../domain/wording";
import { dispatchAndSave } from "../../store/saving";
import { pantryToggled } from "../../store/settings";
import { removeListItems } from "../../store/shopping";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import ItemSheet from "./ItemSheet";

export default function RowMenu({ items, recipes, isAtHome }) {
  const showMenu = useMenu();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const [item] = items;

  function open() {
    const ids = items.map(({ id }) => id);
    const edit = { label: "Edit", icon: PencilLine, onPress: () => present(ItemSheet, { item }) };
    const pantry = {
      label: isAtHome ? "I don't keep this at home" : "I keep this at home",
      icon: House,
      onPress: () =>
        saveWithToast(
          dispatchAndSave(pantryToggled(item.name)),
          isAtHome ? "Back among the things to buy" : "Moved to “Check your pantry”",
        ),
    };
    const remove = {
      label: isFreeText(item) ? "Delete" : "Remove from list",
      icon: Trash,
      tone: "danger",
      onPress: () =>
        saveWithToast(
          removeListItems(({ id }) => ids.includes(id)),
          `Removed ${item.name}`,
        ),
    };
    showMenu(
      isFreeText(item)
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

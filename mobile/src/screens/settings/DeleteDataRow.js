import Trash from "lucide-react-native/icons/trash";
import MenuRow from "../../components/controls/MenuRow";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { deleteMyData } from "../../store/userData";
import { useChanges } from "../shared/useChanges";

const CONFIRMATION = {
  glyph: Trash,
  title: "Delete your data?",
  message:
    "This removes your notes, favorites, queue, history and shopping list for good. Recipes and settings stay.",
  yes: "Delete",
  no: "Cancel",
  isDestructive: true,
};

export default function DeleteDataRow() {
  const present = usePresent();
  const changes = useChanges();

  async function confirmAndDelete() {
    if (await present(Dialog, CONFIRMATION)) changes.save(deleteMyData(), "Your data is deleted");
  }

  return <MenuRow glyph={Trash} label="Delete my data" isDestructive onPress={confirmAndDelete} />;
}

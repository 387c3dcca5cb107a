import Trash from "@lucide/icons/icons/trash";
import MenuRow from "../../components/controls/MenuRow";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { deleteMyData } from "../../store/records/userData";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

const CONFIRMATION = {
  icon: Trash,
  title: "Delete your data?",
  message:
    "This removes your notes, favorites, queue, history and shopping list for good. Recipes and settings stay.",
  yes: "Delete",
  no: "Cancel",
  isDestructive: true,
};

export default function DeleteDataRow() {
  const present = usePresent();
  const saveWithToast = useSaveWithToast();

  async function confirmAndDelete() {
    if (await present(Dialog, CONFIRMATION)) saveWithToast(deleteMyData(), "Your data is deleted");
  }

  return <MenuRow icon={Trash} label="Delete my data" isDestructive onPress={confirmAndDelete} />;
}

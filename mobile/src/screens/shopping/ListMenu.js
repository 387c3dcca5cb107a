import ArrowUpDown from "@lucide/icons/icons/arrow-up-down";
import CheckCheck from "@lucide/icons/icons/check-check";
import Ellipsis from "@lucide/icons/icons/ellipsis";
import House from "@lucide/icons/icons/house";
import ListChecks from "@lucide/icons/icons/list-checks";
import Mail from "@lucide/icons/icons/mail";
import Share from "@lucide/icons/icons/share";
import Trash from "@lucide/icons/icons/trash";
import { useSelector, useStore } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { showToast } from "../../components/overlays/showToast";
import { useMenu } from "../../components/overlays/useMenu";
import { isStaple } from "../../domain/shopping/pantry";
import { clearChecked, clearList } from "../../store/shopping/listActions";
import { selectListItems } from "../../store/shopping/shopping";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import { useGoTo } from "../shared/routing/useGoTo";
import AisleOrderSheet from "./AisleOrderSheet";
import StaplesSheet from "./StaplesSheet";
import { useListSending } from "./useListSending";

const CLEAR_ALL = {
  icon: Trash,
  title: "Clear the whole list?",
  message: "Every item goes, checked or not. Your queue stays as it is.",
  yes: "Clear all",
  no: "Cancel",
  isDestructive: true,
};

const isChecked = (item) => item.checked;

export default function ListMenu() {
  const store = useStore();
  const showMenu = useMenu();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const goTo = useGoTo();
  const { mail, share } = useListSending();
  const hasStaples = useSelector((state) => selectListItems(state).some(isStaple));
  const isEmpty = useSelector((state) => selectListItems(state).length === 0);

  function clearBasket() {
    if (selectListItems(store.getState()).some(isChecked)) {
      saveWithToast(clearChecked(), "Checked items cleared");
    } else {
      showToast("Nothing is checked yet");
    }
  }

  async function clearAll() {
    if (await present(Dialog, CLEAR_ALL)) saveWithToast(clearList(), "List cleared");
  }

  const items = [
    !isEmpty && { label: "E-mail", icon: Mail, onPress: mail },
    !isEmpty && { label: "Share", icon: Share, onPress: share },
    hasStaples && {
      label: "Already have?",
      icon: CheckCheck,
      onPress: () => present(StaplesSheet),
    },
    { label: "Pantry", icon: House, onPress: () => goTo.screen("Pantry") },
    { label: "Aisle order", icon: ArrowUpDown, onPress: () => present(AisleOrderSheet) },
    !isEmpty && { label: "Clear checked", icon: ListChecks, onPress: clearBasket },
    !isEmpty && { label: "Clear all", icon: Trash, tone: "danger", onPress: clearAll },
  ];
  return (
    <RoundButton
      label="List menu"
      icon={Ellipsis}
      onPress={() => showMenu({ title: "Shopping list", items })}
    />
  );
}

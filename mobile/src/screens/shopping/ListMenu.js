import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useSelector, useStore } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { showToast } from "../../components/overlays/showToast";
import { useMenu } from "../../components/overlays/useMenu";
import { listAsText, mailtoLink } from "../../domain/shopping/mail";
import { openLink } from "../../services/links";
import { clearChecked, clearList } from "../../store/listActions";
import { selectShoppingView, selectUnits } from "../../store/settings";
import { selectListGroups, selectListItems } from "../../store/shopping";
import { offerFile } from "../shared/externalActions";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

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
  const isEmpty = useSelector((state) => selectListItems(state).length === 0);
  if (isEmpty) return null;

  function listText() {
    const state = store.getState();
    return listAsText(selectListGroups(state), {
      view: selectShoppingView(state),
      units: selectUnits(state),
    });
  }

  const share = () => offerFile({ name: "shopping-list.txt", text: listText() });

  async function mail() {
    if (!(await openLink(mailtoLink(listText())))) share();
  }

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
    { label: "E-mail", icon: Mail, onPress: mail },
    { label: "Share", icon: Share, onPress: share },
    { label: "Clear checked", icon: ListChecks, onPress: clearBasket },
    { label: "Clear all", icon: Trash, tone: "danger", onPress: clearAll },
  ];
  return (
    <RoundButton
      label="List menu"
      icon={Ellipsis}
      onPress={() => showMenu({ title: "Shopping list", items })}
    />
  );
}

import { useStore } from "react-redux";
import { usePresent } from "../../components/overlays/overlayContext";
import { showToast } from "../../components/overlays/showToast";
import { mailText, mailtoLink, messageText } from "../../domain/shopping/listText";
import { openLink } from "../../services/links";
import { selectShoppingView, selectUnits } from "../../store/settings";
import { selectListWarnings } from "../../store/shopping/listWarnings";
import { selectAislesLeft, selectListGroups } from "../../store/shopping/shopping";
import { offerFile, offerText } from "../shared/externalActions";
import ShareSheet from "./ShareSheet";

const FILE_NAME = "shopping-list.txt";

const wordingIn = (state) => ({
  view: selectShoppingView(state),
  units: selectUnits(state),
  warnings: selectListWarnings(state),
});

export function useListSending() {
  const { getState } = useStore();
  const present = usePresent();

  async function mail() {
    const text = mailText(selectListGroups(getState()), wordingIn(getState()));
    if (!(await openLink(mailtoLink(text)))) offerFile({ name: FILE_NAME, text });
  }

  async function share() {
    const groups = selectAislesLeft(getState());
    if (groups.length === 0) return showToast("Nothing is left to buy");
    const chosen = groups.length > 1 ? await present(ShareSheet, { groups }) : groups;
    return (
      chosen && offerText({ name: FILE_NAME, text: messageText(chosen, wordingIn(getState())) })
    );
  }

  return { mail, share };
}

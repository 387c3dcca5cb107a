// Handing something to another app, and saying so when that fails.
import { showToast } from "../../components/overlays/showToast";
import { openLink } from "../../services/links";
import { shareFile } from "../../services/shareFile";
import { shareText } from "../../services/shareText";

export async function visitWebsite(url) {
  if (!(await openLink(url))) showToast("That link couldn't be opened.");
}

export const offerFile = ({ name, text, mimeType = "text/plain" }) =>
  shareFile({ name, text, mimeType }).catch(() =>
    showToast("The file couldn't be shared. This device may be out of space."),
  );

export const offerText = (content) =>
  shareText(content).catch(() => showToast("That couldn't be shared. Try again."));

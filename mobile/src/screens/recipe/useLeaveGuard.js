import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { SAVE_OR_DISCARD } from "../../components/overlays/saveOrDiscard";

/** Closing or reloading a browser tab can only be met with the browser's own question. */
function useUnloadWarning(isOn) {
  useEffect(() => {
    if (Platform.OS !== "web" || !isOn) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [isOn]);
}

/**
 * Gives a function that brings back the screen's address. The navigator undoes a refused Back
 * itself, but not one that went to a page from before the last reload.
 */
function useAddressRestorer(isOn) {
  const own = useRef(null);
  useEffect(() => {
    if (Platform.OS !== "web" || !isOn) return;
    own.current = { state: window.history.state, href: window.location.href };
  }, [isOn]);

  return () => {
    if (own.current === null || own.current.href === window.location.href) return;
    window.history.pushState(own.current.state, "", own.current.href);
  };
}

/**
 * Asks Discard or Save on every way out of a screen while `hasChanges`. `save` resolves to whether
 * it worked. Gives `leaveFreely(go)`, which lifts the guard and then calls `go`, once.
 */
export function useLeaveGuard(hasChanges, save) {
  const navigation = useNavigation();
  const present = usePresent();
  const [exit, setExit] = useState(null);
  const isGuarded = hasChanges && exit === null;
  const leaveFreely = (go) => setExit((earlier) => earlier ?? { go });

  const restoreAddress = useAddressRestorer(isGuarded);
  useUnloadWarning(isGuarded);
  usePreventRemove(isGuarded, async ({ data }) => {
    const wantsToSave = await present(Dialog, SAVE_OR_DISCARD);
    const mayLeave = wantsToSave ? await save() : wantsToSave === false;
    if (mayLeave) leaveFreely(() => navigation.dispatch(data.action));
    else restoreAddress();
  });
  useEffect(() => {
    exit?.go();
  }, [exit]);

  return leaveFreely;
}

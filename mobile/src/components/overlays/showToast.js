import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const READING_MS = 3000;
const DECIDING_MS = 7000;

// The library forgets a toast along with the sheet that it appeared over.
let current = null;

export function forgetToast() {
  clearTimeout(current?.timer);
  current = null;
}

export function dismissToast() {
  forgetToast();
  Toast.hide();
}

/** Shows the current toast in the newest ToastPlace. */
export function resumeToast() {
  if (current === null) return;
  const { message, actions } = current;
  Toast.show({ text1: message, props: { actions }, autoHide: false, onHide: forgetToast });
}

/** A quiet confirmation. It stays longer to offer Undo, or an `action`: `{label, onPress}`. */
export function showToast(message, onUndo, action) {
  const actions = [action, onUndo && { label: "Undo", onPress: onUndo }].filter(Boolean);
  forgetToast();
  // The library restarts its timer only once a toast is drawn, so the last one's could end this one.
  const timer = setTimeout(dismissToast, actions.length > 0 ? DECIDING_MS : READING_MS);
  current = { message, actions, timer };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(message);
}

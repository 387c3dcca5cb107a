import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const READING_MS = 3000;
const DECIDING_MS = 7000;

// The library forgets a toast along with the sheet that it appeared over.
let current = null;

export function forgetToast() {
  current = null;
}

export function dismissToast() {
  forgetToast();
  Toast.hide();
}

/** Shows the current toast in the newest ToastPlace, for the time that it has left. */
export function resumeToast() {
  if (current === null) return;
  const { message, actions, endsAt } = current;
  Toast.show({
    text1: message,
    props: { actions },
    visibilityTime: Math.max(0, endsAt - performance.now()),
    onHide: forgetToast,
  });
}

/** A quiet confirmation. It stays longer to offer Undo, or an `action`: `{label, onPress}`. */
export function showToast(message, onUndo, action) {
  const actions = [action, onUndo && { label: "Undo", onPress: onUndo }].filter(Boolean);
  const endsAt = performance.now() + (actions.length > 0 ? DECIDING_MS : READING_MS);
  current = { message, actions, endsAt };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(message);
}

import { AccessibilityInfo } from "react-native";
import { createSharedState } from "../sharedState";

const READING_MS = 3000;
const DECIDING_MS = 7000;

/** `{message, actions}` or null. Kept here, it outlasts the sheet it appeared over. */
export const currentToast = createSharedState(null);

let timer;

export function hideToast() {
  clearTimeout(timer);
  currentToast.set(null);
}

/** A quiet confirmation. It stays longer to offer Undo, or an `action`: `{label, onPress}`. */
export function showToast(message, onUndo, action) {
  const actions = [action, onUndo && { label: "Undo", onPress: onUndo }].filter(Boolean);
  clearTimeout(timer);
  timer = setTimeout(hideToast, actions.length > 0 ? DECIDING_MS : READING_MS);
  currentToast.set({ message, actions });
  AccessibilityInfo.announceForAccessibility(message);
}

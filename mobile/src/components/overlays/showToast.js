import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const READING_MS = 3000;
const DECIDING_MS = 7000;

/** A quiet confirmation, with an optional `{label, onPress}` such as Undo. */
export function showToast(message, action) {
  const visibilityTime = action ? DECIDING_MS : READING_MS;
  Toast.show({ type: "quiet", text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const READING_MS = 3000;
const DECIDING_MS = 7000;

/** A quiet confirmation. Given `onUndo`, it offers Undo and stays longer. */
export function showToast(message, onUndo) {
  Toast.show({
    type: "quiet",
    text1: message,
    props: { onUndo },
    visibilityTime: onUndo ? DECIDING_MS : READING_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

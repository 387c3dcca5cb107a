import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { motionMs } from "../../theme/motion";

const SLIDE_MS = 180;
const READING_MS = 3000;
const DECIDING_MS = 7000;

/** A quiet confirmation. Given `onUndo`, it offers Undo and stays longer. */
export function showToast(message, onUndo) {
  Toast.show({
    type: "quiet",
    text1: message,
    props: { onUndo },
    visibilityTime: onUndo ? DECIDING_MS : READING_MS,
    animationConfig: { type: "timing", duration: motionMs(SLIDE_MS) },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

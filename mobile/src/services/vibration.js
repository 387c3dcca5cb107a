import { Platform, Vibration } from "react-native";
import { whileInForeground } from "./foreground";

// Android takes pauses and buzzes in turn. On iOS a buzz has one length, and these are the pauses.
const PATTERN_MS = Platform.select({ android: [0, 600, 300, 600, 1200], ios: [0, 700, 1600] });

/** Vibrates until the result is called. Haptics would do nothing in iOS's Low Power Mode. */
export const keepVibrating = () =>
  whileInForeground(() => {
    Vibration.vibrate(PATTERN_MS, true);
    return () => Vibration.cancel();
  });

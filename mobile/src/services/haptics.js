import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";

export async function tapLightly() {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  // Android's own feedback needs no vibration permission.
  if (Platform.OS === "android") await performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  if (Platform.OS === "ios") await selectionAsync();
}

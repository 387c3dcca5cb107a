import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How far a phone's keyboard reaches above the bottom edge. */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener("keyboardDidHide", () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android's figure leaves out the navigation bar under the keys.
  return height > 0 && Platform.OS === "android" ? height + bottom : height;
}

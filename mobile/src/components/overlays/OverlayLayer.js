import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";
import { FILL_PARENT } from "../../theme/metrics";
import View from "../primitives/View";
import { useIsCovered } from "./overlayContext";

// Not a Modal: iOS drops a dialog or share sheet that opens while a Modal is leaving.
export default function OverlayLayer({ label, onDismiss, children }) {
  const isCovered = useIsCovered();
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={label}
      // VoiceOver is kept inside the top layer, while TalkBack is kept out of the others.
      accessibilityViewIsModal={!isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      onAccessibilityEscape={onDismiss}
      style={FILL_PARENT}
    >
      {children}
    </View>
  );
}

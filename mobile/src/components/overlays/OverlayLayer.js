import { useEffect, useEffectEvent } from "react";
import { BackHandler, View } from "react-native";
import { FILL_PARENT } from "../../theme/metrics";

// Not a Modal: iOS drops a dialog or share sheet that opens while a Modal is leaving.
export default function OverlayLayer({ label, onDismiss, children }) {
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
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={FILL_PARENT}
    >
      {children}
    </View>
  );
}

import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Toast from "react-native-toast-message";
import { FILL_PARENT } from "../../theme/metrics";
import View from "../primitives/View";
import QuietToast from "./QuietToast";
import { resumeToast } from "./showToast";

// Sliding in, a toast would pass over the buttons below it and catch a tap. It fades in instead.
const NO_SLIDE = { type: "timing", duration: 0 };

/** While it `isActive`, toasts show here: `offset` from the `edge`, which is "top" or "bottom". */
export default function ToastPlace({ isActive, edge, offset, onHeight }) {
  useEffect(() => {
    if (isActive) resumeToast();
  }, [isActive]);

  return (
    <View role="status" style={[styles.place, { [edge]: offset }]}>
      {isActive && (
        <Toast
          config={{ quiet: (toast) => <QuietToast {...toast} onHeight={onHeight} /> }}
          type="quiet"
          position={edge}
          // The library fixes its offsets when a toast appears, and avoids only the keyboard of iOS.
          topOffset={0}
          bottomOffset={0}
          avoidKeyboard={false}
          swipeable={false}
          animationConfig={NO_SLIDE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...FILL_PARENT, pointerEvents: "box-none" },
});

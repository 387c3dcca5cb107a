// In a browser the stack would take a covered screen out of the layout, which loses a list its
// place, and the tabs would leave theirs within reach of the Tab key. Here a covered screen keeps
// its layout but is neither drawn nor focusable.
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { ScreenFocusContext } from "../components/layout/screenFocus";
import { themedStyles } from "../theme/appearance";

export const STACK_PRESENTATION = "transparentModal";

export default function Scene({ children }) {
  const styles = useStyles();
  const isOnTop = useIsFocused();
  const keyboardFocus = useRef(null);

  useEffect(() => {
    // Coming back, the keyboard carries on from the control that led away.
    if (isOnTop && document.activeElement === document.body)
      keyboardFocus.current?.focus({ preventScroll: true });
  }, [isOnTop]);

  function noteFocus({ target }) {
    keyboardFocus.current = target.matches("button:focus-visible") ? target : null;
  }

  return (
    <View onFocus={noteFocus} style={[styles.scene, !isOnTop && styles.covered]}>
      <ScreenFocusContext value={isOnTop}>{children}</ScreenFocusContext>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scene: { flex: 1, contain: "strict", backgroundColor: palette.page },
  covered: { visibility: "hidden" },
}));

// In a browser the stack would take a covered screen out of the layout, which loses a list its
// place, and the tabs would leave theirs within reach of the Tab key. Here a covered screen keeps
// its layout but is neither drawn nor focusable.
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { ScreenFocusContext } from "../components/layout/screenFocus";
import View from "../components/primitives/View";
import { themedStyles } from "../theme/appearance";

export const STACK_PRESENTATION = "transparentModal";

/** One that `isExpected` on top is drawn already, under the screen that covers it. */
export default function Scene({ isExpected, children }) {
  const styles = useStyles();
  const isOnTop = useIsFocused();
  const [wasShown, setShown] = useState(isOnTop);
  if (isOnTop && !wasShown) setShown(true);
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
    <View
      onFocus={noteFocus}
      style={[
        styles.scene,
        !isOnTop && !isExpected && (wasShown ? styles.covered : styles.waiting),
      ]}
    >
      <ScreenFocusContext value={isOnTop}>{children}</ScreenFocusContext>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scene: { flex: 1, contain: "strict", backgroundColor: palette.page },
  // A tab that is built ahead must be laid out, to measure itself. Once shown, it is kept as it is.
  waiting: { visibility: "hidden" },
  covered: { contentVisibility: "hidden" },
}));

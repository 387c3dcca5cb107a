import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { shieldRecentTap } from "../controls/recentTap";
import View from "../primitives/View";
import { HostContext, OverlayContext } from "./overlayContext";
import ScreenToast from "./ScreenToast";

function createOverlayStack(onChange) {
  let overlays = [];
  let lastKey = 0;
  const heldOpen = new Set();

  function show(next) {
    overlays = next;
    shieldRecentTap();
    onChange(next);
  }

  function open(Component, props, resolve) {
    const key = (lastKey += 1);
    const isThis = (overlay) => overlay.key === key;
    function close(result) {
      Keyboard.dismiss();
      const closing = (overlay) => ({ result, ...overlay, isClosing: true });
      show(overlays.map((overlay) => (isThis(overlay) ? closing(overlay) : overlay)));
    }
    function finish() {
      resolve(overlays.find(isThis)?.result);
      show(overlays.filter((overlay) => !isThis(overlay)));
    }
    function setHeldOpen(isHeld) {
      if (isHeld) heldOpen.add(key);
      else heldOpen.delete(key);
    }
    Keyboard.dismiss();
    show([...overlays, { key, Component, props, isClosing: false, close, finish, setHeldOpen }]);
  }

  return {
    present(Component, props) {
      // Back, pressed twice in a browser, would ask the very same question twice.
      const isOpen = overlays.some(
        (each) => each.Component === Component && each.props === props && !each.isClosing,
      );
      return new Promise((resolve) => (isOpen ? resolve() : open(Component, props, resolve)));
    },
    dismissAll: () =>
      overlays.filter(({ key }) => !heldOpen.has(key)).forEach(({ close }) => close()),
  };
}

/** Shows sheets, dialogs and toasts above the whole app, the tab bar included. */
export default function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState([]);
  const [stack] = useState(() => createOverlayStack(setOverlays));
  const front = overlays.findLast(({ isClosing }) => !isClosing);
  return (
    <HostContext value={stack}>
      <View
        collapsable={false}
        importantForAccessibility={overlays.length > 0 ? "no-hide-descendants" : "auto"}
        style={styles.app}
      >
        {children}
        <ScreenToast isActive={!front} />
      </View>
      {overlays.map((overlay) => (
        <OverlayContext
          key={overlay.key}
          value={{
            ...overlay,
            isCovered: overlay !== overlays.at(-1),
            showsToast: overlay === front,
          }}
        >
          <overlay.Component {...overlay.props} />
        </OverlayContext>
      ))}
    </HostContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
});

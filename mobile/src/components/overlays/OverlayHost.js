import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { HostContext, OverlayContext } from "./overlayContext";

function createOverlayStack(onChange) {
  let overlays = [];
  let lastKey = 0;
  const heldOpen = new Set();

  function show(next) {
    overlays = next;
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
      const isDoubleTap = overlays.at(-1)?.Component === Component;
      return new Promise((resolve) => (isDoubleTap ? resolve() : open(Component, props, resolve)));
    },
    dismissAll: () =>
      overlays.filter(({ key }) => !heldOpen.has(key)).forEach(({ close }) => close()),
  };
}

/** Shows sheets and dialogs above the whole app, the tab bar included. */
export default function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState([]);
  const [stack] = useState(() => createOverlayStack(setOverlays));
  return (
    <HostContext value={stack}>
      <View
        collapsable={false}
        importantForAccessibility={overlays.length > 0 ? "no-hide-descendants" : "auto"}
        style={styles.app}
      >
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayContext key={overlay.key} value={overlay}>
          <overlay.Component {...overlay.props} />
        </OverlayContext>
      ))}
    </HostContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
});

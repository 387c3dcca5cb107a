import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Frontmost from "../layout/Frontmost";
import View from "../primitives/View";
import { useSharedState } from "../sharedState";
import { recentTap, TAP_SLOP } from "./recentTap";

const DOUBLE_TAP_MS = 400;

const forgetTap = () => recentTap.set(null);
const keepFocus = (event) => event.preventDefault();

/**
 * An unseen patch under the finger that takes the second half of a double tap, whatever has come
 * there since the first. The rest of the screen stays live, as do keys and screen readers.
 */
export default function TapShield() {
  const { point, isShielded } = useSharedState(recentTap) ?? {};

  // Timed from when the tap's result is drawn, so that a slow screen does not use the time up.
  useEffect(() => {
    if (!point) return undefined;
    const timer = setTimeout(forgetTap, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [point]);
  useEffect(() => forgetTap, []);

  if (!isShielded) return null;
  return (
    <Frontmost>
      <View
        testID="tap-shield"
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onMouseDown={keepFocus}
        style={[styles.shield, { left: point.x - TAP_SLOP, top: point.y - TAP_SLOP }]}
      />
    </Frontmost>
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: 2 * TAP_SLOP, height: 2 * TAP_SLOP },
});

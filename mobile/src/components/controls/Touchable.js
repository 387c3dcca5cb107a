import { useId, useLayoutEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import Pressable from "../primitives/Pressable";
import { isUnderShield, recentTap, recordTap, shieldRecentTap } from "./recentTap";

const IS_BROWSER = Platform.OS === "web";
const CHOICE_ROLES = ["checkbox", "radio", "switch", "tab"];

/**
 * Anything tappable. It is named by `label`, or else by the text inside it.
 * A double tap counts once, unless it is `repeatable`, as a stepper should be and a choice is.
 */
export default function Touchable({
  role = "button",
  label,
  checked,
  repeatable,
  style,
  onPress,
  ...props
}) {
  const id = useId();
  const isRepeatable = repeatable ?? CHOICE_ROLES.includes(role);

  // Once a control has gone, or become another, a second tap would no longer repeat the first.
  useLayoutEffect(
    () => () => {
      if (recentTap.get()?.controlId === id) shieldRecentTap();
    },
    [id, label, isRepeatable],
  );

  function press(event) {
    // A busy phone picks a tap's target before the shield is drawn.
    if (!IS_BROWSER && isUnderShield(event)) return;
    recordTap(event, id);
    if (!isRepeatable) shieldRecentTap();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      style={[styles.control, style, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Or a double click would select the words or the picture beside it.
  control: { userSelect: "none" },
  disabled: { opacity: 0.4 },
});

import { useId, useLayoutEffect } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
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
  const isChoice = CHOICE_ROLES.includes(role);
  const isRepeatable = repeatable ?? isChoice;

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

  // A browser presses only buttons with the space bar.
  function pressOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) press();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      // Without this, VoiceOver presses by imitating a finger.
      onAccessibilityTap={props.disabled ? undefined : () => press()}
      onKeyDown={IS_BROWSER && isChoice ? pressOnSpace : undefined}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Or a double click would select the words or the picture beside it.
  control: { userSelect: "none" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

import { Platform, Pressable, StyleSheet } from "react-native";

// A browser presses only buttons with the space bar.
const ALSO_PRESSED_BY_SPACE = Platform.OS === "web" ? ["checkbox", "radio", "switch", "tab"] : [];

/** Anything tappable. It is named by `label`, or else by the text inside it. */
export default function Touchable({ role = "button", label, checked, style, onPress, ...props }) {
  function pressOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      onKeyDown={ALSO_PRESSED_BY_SPACE.includes(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

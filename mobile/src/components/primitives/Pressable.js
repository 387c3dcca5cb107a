import { Pressable as NativePressable, StyleSheet } from "react-native";

export default function Pressable({ style, ...props }) {
  return (
    <NativePressable
      // Without this, VoiceOver presses by imitating a finger.
      onAccessibilityTap={props.disabled ? undefined : () => props.onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

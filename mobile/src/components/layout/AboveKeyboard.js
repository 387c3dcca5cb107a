import { useRef, useState } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import View from "../primitives/View";

/** Fills the room that the keyboard leaves. */
export default function AboveKeyboard({ children }) {
  const frame = useRef(null);
  // KeyboardAvoidingView takes its parent to start at the top of the window.
  const [top, setTop] = useState(0);
  const measure = () => frame.current?.measureInWindow((_, y) => setTop(y));
  return (
    <View ref={frame} onLayout={measure} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { StyleSheet } from "react-native";
import { SPACE } from "../../theme/metrics";
import View from "../primitives/View";
import Text from "../Text";

/** A group of controls or rows under a small brown heading. */
export default function Labeled({ label, children }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text type="eyebrow" tone="secondary" heading={2}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
});

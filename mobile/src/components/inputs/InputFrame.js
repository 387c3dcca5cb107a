import { StyleSheet } from "react-native";
import { SPACE } from "../../theme/metrics";
import View from "../primitives/View";
import Text from "../Text";
import { useAnnouncement } from "../useAnnouncement";

/** An input's label and counter above it, and its problem below. */
export default function InputFrame({ label, counter, problem, style, children }) {
  useAnnouncement(problem);
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.head}>
        <Text type="smallBold" tone="quiet">
          {label}
        </Text>
        {counter && (
          <Text type="small" tone={problem ? "danger" : "quiet"} style={styles.counter}>
            {counter}
          </Text>
        )}
      </View>
      {children}
      {problem && (
        <Text role="alert" type="smallBold" tone="danger">
          {problem}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  head: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.sm },
  counter: { flexShrink: 0 },
});

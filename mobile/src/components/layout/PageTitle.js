import { StyleSheet } from "react-native";
import { row, SPACE } from "../../theme/metrics";
import View from "../primitives/View";
import Text from "../Text";

/** A tab's heading, with its last word green. Its children are buttons at the right. */
export default function PageTitle({ eyebrow, title, children }) {
  const lastWordAt = title.lastIndexOf(" ") + 1;
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text type="eyebrow" tone="secondary">
          {eyebrow}
        </Text>
        <Text type="title" heading={1}>
          {title.slice(0, lastWordAt)}
          <Text type="title" tone="accent">
            {title.slice(lastWordAt)}
          </Text>
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...row(SPACE.sm), paddingTop: SPACE.lg, paddingBottom: SPACE.snug },
  words: { flex: 1 },
});

import { StyleSheet } from "react-native";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { row, SPACE } from "../../theme/metrics";

/** Its children stand at the right. */
export default function SectionHeading({ title, tone = "secondary", style, children }) {
  return (
    <View style={[styles.heading, style]}>
      <Text type="eyebrow" tone={tone} heading={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...row(SPACE.sm), justifyContent: "space-between", minHeight: 32 },
});

import { StyleSheet } from "react-native";
import { SPACE } from "../../theme/metrics";
import View from "../primitives/View";

/** A row that runs onto further lines: of chips or, if `tight`, of badges. */
export default function Wrap({ tight = false, style, children }) {
  return <View style={[styles.wrap, tight ? styles.tight : styles.roomy, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  roomy: { columnGap: SPACE.sm, rowGap: 2 },
  tight: { gap: SPACE.xs },
});

import { Platform, StyleSheet } from "react-native";
import { SPACE } from "../theme/metrics";
import IconTile from "./IconTile";
import { useBreakpoints } from "./layout/useBreakpoints";
import View from "./primitives/View";
import Text from "./Text";

/** Stands in for missing content. Its children are the ways forward, to which the icon gives way. */
export default function NothingHere({ icon, message, detail, children }) {
  const { isShort } = useBreakpoints();
  return (
    <View style={[styles.block, isShort && styles.short]}>
      {!isShort && <IconTile icon={icon} size={72} square />}
      <View style={styles.words}>
        <Text type="subtitle" centered textBreakStrategy="balanced" style={styles.balanced}>
          {message}
        </Text>
        {detail ? (
          <Text type="detail" tone="quiet" centered>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: "center",
    alignSelf: "center",
    gap: SPACE.md,
    width: "100%",
    maxWidth: 288,
    paddingTop: 56,
    paddingBottom: SPACE.lg,
  },
  short: { paddingTop: SPACE.lg },
  words: { gap: SPACE.sm, alignSelf: "stretch" },
  balanced: Platform.select({ web: { textWrap: "balance" }, default: {} }),
  actions: { gap: SPACE.sm, alignSelf: "stretch", marginTop: SPACE.xs },
});

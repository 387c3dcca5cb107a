import ArrowLeft from "@lucide/icons/icons/arrow-left";
import { StyleSheet } from "react-native";
import { column, row, SPACE, TOP_BAR_HEIGHT, TOUCH_TARGET } from "../../theme/metrics";
import RoundButton from "../controls/RoundButton";
import View from "../primitives/View";
import Text from "../Text";

/** The head of a screen above the tabs. A `middle` replaces the title; children are buttons. */
export default function TopBar({ title, middle, onBack, style, children }) {
  return (
    <View style={[styles.bar, style]}>
      <RoundButton label="Back" icon={ArrowLeft} onPress={onBack} />
      <View style={[styles.middle, !middle && styles.title]}>
        {middle ||
          (title ? (
            <Text
              type="subtitle"
              heading={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              centered
            >
              {title}
            </Text>
          ) : null)}
      </View>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column(),
    ...row(SPACE.sm),
    minHeight: TOP_BAR_HEIGHT,
    paddingVertical: SPACE.sm,
    pointerEvents: "box-none",
  },
  middle: { flex: 1 },
  title: { pointerEvents: "none" },
  end: { minWidth: TOUCH_TARGET },
});

import { themedStyles } from "../theme/appearance";
import { CENTERED, RADIUS, SPACE } from "../theme/metrics";
import View from "./primitives/View";
import Text from "./Text";

const HIGHEST = 99;

/** A small count on the corner of an icon or picture; `style` places it. */
export default function CountDot({ count, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.dot, style]}>
      <Text type="badge" tone="onAccentFill" maxFontSizeMultiplier={1.2}>
        {count > HIGHEST ? `${HIGHEST}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: {
    ...CENTERED,
    position: "absolute",
    minWidth: 21,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.accentFill,
  },
}));

import { Animated } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, RADIUS, TOUCH_TARGET } from "../../theme/metrics";
import { useGlide } from "../../theme/motion";
import View from "../primitives/View";
import Text from "../Text";
import Touchable from "./Touchable";

/** One choice among a few `options`, each `[value, label]` or `[value, label, spokenLabel]`. */
export default function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const place = useGlide(options.findIndex(([each]) => each === value));
  const width = `${100 / options.length}%`;
  const left = place.interpolate({ inputRange: [0, 1], outputRange: ["0%", width] });

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <Animated.View style={[styles.thumbSlot, { width, left }]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map(([each, text, spokenLabel]) => (
        <Touchable
          key={each}
          role="radio"
          label={spokenLabel}
          checked={each === value}
          onPress={() => onChange(each)}
          style={styles.segment}
        >
          <Text type="cardTitle" tone={each === value ? "text" : "quiet"} centered>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: "row", borderRadius: RADIUS.dialog, backgroundColor: palette.accentTint },
  segment: { ...CENTERED, flex: 1, minHeight: TOUCH_TARGET, borderRadius: RADIUS.dialog },
  thumbSlot: { position: "absolute", top: 0, bottom: 0, padding: 3 },
  thumb: {
    flex: 1,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.raised,
    borderWidth: 1,
    borderColor: palette.edge,
  },
}));

import { Animated } from "react-native";
import { themedStyles } from "../theme/appearance";
import { RADIUS } from "../theme/metrics";
import { useGlide } from "../theme/motion";
import View from "./primitives/View";

const AS_PERCENT = { inputRange: [0, 1], outputRange: ["0%", "100%"] };

export default function ProgressBar({ label, done, total }) {
  const styles = useStyles();
  const width = useGlide(total > 0 ? done / total : 0).interpolate(AS_PERCENT);
  return (
    <View
      // VoiceOver passes over a View that has only a role.
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { width }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.hairline },
  fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.accentFill },
}));

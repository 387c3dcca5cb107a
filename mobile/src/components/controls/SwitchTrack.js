import { Animated } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { disc, RADIUS } from "../../theme/metrics";
import { useGlide } from "../../theme/motion";
import View from "../primitives/View";

const KNOB_TRAVEL = 20;

/** The picture of a switch. The row that it stands in is the control. */
export default function SwitchTrack({ isOn }) {
  const styles = useStyles();
  const translateX = useGlide(isOn ? KNOB_TRAVEL : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.accentFill },
  knob: { ...disc(22), backgroundColor: palette.knob },
}));

import Repeat from "lucide-react-native/icons/repeat";
import { Animated, View } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { disc, RADIUS, row, SPACE } from "../../theme/metrics";
import { useGlide } from "../../theme/motion";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "./Touchable";

const KNOB_TRAVEL = 20;

/** A switch about the non-dairy swap. The whole row is the target. */
export default function SwapSwitch({ label, isOn, onChange }) {
  const styles = useStyles();
  const translateX = useGlide(isOn ? KNOB_TRAVEL : 0);
  return (
    <Touchable role="switch" checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Icon icon={Repeat} size={17} tone="secondary" />
      <Text type="chip" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    ...row(SPACE.sm),
    minHeight: 48,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.secondaryTint,
  },
  label: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.accentFill },
  knob: { ...disc(22), backgroundColor: palette.knob },
}));

import Repeat from "lucide-react-native/icons/repeat";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import Icon from "../Icon";
import Text from "../Text";
import SwitchTrack from "./SwitchTrack";
import Touchable from "./Touchable";

/** A switch about the non-dairy swap. The whole row is the target. */
export default function SwapSwitch({ label, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Touchable role="switch" checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Icon icon={Repeat} size={17} tone="secondary" />
      <Text type="chip" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <SwitchTrack isOn={isOn} />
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
}));

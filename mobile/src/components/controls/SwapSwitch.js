import Repeat from "@lucide/icons/icons/repeat";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import Icon from "../Icon";
import Text from "../Text";
import SwitchTrack from "./SwitchTrack";
import Touchable from "./Touchable";

/** A switch about the non-dairy swap. The whole row is the target. A `bare` one has no panel. */
export default function SwapSwitch({ label, isOn, bare, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, !bare && styles.panel]}
    >
      {!bare && <Icon icon={Repeat} size={17} tone="secondary" />}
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
    flexGrow: 1,
    minHeight: 48,
    maxWidth: "100%",
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  panel: { paddingHorizontal: SPACE.snug, backgroundColor: palette.secondaryTint },
  label: { flexGrow: 1, flexShrink: 1 },
}));

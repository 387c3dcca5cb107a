import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, TOUCH_TARGET } from "../../theme/metrics";
import Icon from "../Icon";
import View from "../primitives/View";
import Text from "../Text";
import Touchable from "./Touchable";

/** A pill inside a full-size touch target. A `tint` is the tone of one that states a fact. */
export default function Chip({
  label,
  spokenLabel,
  icon,
  endIcon,
  isOn,
  tint,
  small,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = isOn ? "onAccentFill" : (tint ?? "text");
  return (
    <Touchable label={spokenLabel} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, small && styles.small, styles[tint], isOn && styles.on]}>
        {icon && <Icon icon={icon} size={15} tone={tone} />}
        <Text type="chip" tone={tone}>
          {label}
        </Text>
        {endIcon && <Icon icon={endIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  pill: {
    ...row(5),
    justifyContent: "center",
    minWidth: TOUCH_TARGET,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  small: { minHeight: 32, paddingHorizontal: 10, gap: 3 },
  accent: { backgroundColor: palette.accentTint, borderColor: palette.accent },
  warning: { backgroundColor: palette.warningTint, borderColor: palette.warning },
  on: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
}));

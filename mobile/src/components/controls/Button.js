import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import Icon from "../Icon";
import { useBreakpoints } from "../layout/useBreakpoints";
import Text from "../Text";
import Touchable from "./Touchable";

const LABEL_TONES = {
  main: "onAccentFill",
  soft: "secondary",
  plain: "text",
  danger: "onDangerFill",
};

export default function Button({ label, icon, look = "main", large = false, style, ...props }) {
  const styles = useStyles();
  const { isCramped } = useBreakpoints();
  const tone = LABEL_TONES[look];
  return (
    <Touchable style={[styles.button, styles[look], large && styles.large, style]} {...props}>
      {icon && !isCramped && <Icon icon={icon} size={large ? 24 : 18} tone={tone} />}
      <Text type={large ? "subtitle" : "cardTitle"} tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    ...row(SPACE.sm),
    justifyContent: "center",
    minHeight: 52,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 64, borderRadius: RADIUS.card },
  main: { backgroundColor: palette.accentFill },
  soft: { backgroundColor: palette.secondaryTint },
  plain: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.edge },
  danger: { backgroundColor: palette.dangerFill },
}));

import { themedStyles } from "../../theme/appearance";
import { disc, TOUCH_TARGET } from "../../theme/metrics";
import Icon from "../Icon";
import Touchable from "./Touchable";

const ICON_TONES = { card: "text", main: "onAccentFill", tint: "accent", bare: "quiet" };

export default function RoundButton({ label, icon, look = "card", tone, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.button, styles[look]]} {...props}>
      <Icon icon={icon} tone={tone ?? ICON_TONES[look]} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: disc(TOUCH_TARGET),
  card: { backgroundColor: palette.card, boxShadow: palette.cardShadow },
  tint: { backgroundColor: palette.accentTint },
  main: { backgroundColor: palette.accentFill },
}));

import { themedStyles } from "../theme/appearance";
import { RADIUS, row, SPACE } from "../theme/metrics";
import Icon from "./Icon";
import View from "./primitives/View";
import Text from "./Text";

export default function Badge({ label, icon, tone = "accent", style }) {
  const styles = useStyles();
  const pill = [styles.badge, styles[tone], style];
  const words = (
    <Text type="badge" tone={tone} style={!icon && pill}>
      {label}
    </Text>
  );
  if (!icon) return words;
  return (
    <View style={[pill, styles.withIcon]}>
      <Icon icon={icon} size={12} tone={tone} />
      {words}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  withIcon: row(SPACE.xs),
  accent: { backgroundColor: palette.accentTint },
  secondary: { backgroundColor: palette.secondaryTint },
  warning: { backgroundColor: palette.warningTint },
  danger: { backgroundColor: palette.dangerTint },
  text: { backgroundColor: palette.card },
  quiet: { borderWidth: 1, borderColor: palette.edge, paddingVertical: 2 },
}));

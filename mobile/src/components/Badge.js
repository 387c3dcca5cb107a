import { View } from "react-native";
import { themedStyles } from "../theme/appearance";
import { RADIUS, row, SPACE } from "../theme/metrics";
import Icon from "./Icon";
import Text from "./Text";

export default function Badge({ label, glyph, tone = "green", style }) {
  const styles = useStyles();
  const pill = [styles.badge, styles[tone], style];
  const words = (
    <Text type="badge" tone={tone} style={!glyph && pill}>
      {label}
    </Text>
  );
  if (!glyph) return words;
  return (
    <View style={[pill, styles.withGlyph]}>
      <Icon glyph={glyph} size={12} tone={tone} />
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
  withGlyph: row(SPACE.xs),
  green: { backgroundColor: palette.greenTint },
  brown: { backgroundColor: palette.brownTint },
  amber: { backgroundColor: palette.amberTint },
  text: { backgroundColor: palette.card },
  quiet: { borderWidth: 1, borderColor: palette.edge, paddingVertical: 2 },
}));

import { View } from "react-native";
import { themedStyles } from "../theme/appearance";
import { RADIUS, row, SPACE } from "../theme/metrics";
import Icon from "./Icon";
import Text from "./Text";

export default function Badge({ label, glyph, tone = "green" }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {glyph && <Icon glyph={glyph} size={12} tone={tone} />}
      <Text type="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    ...row(SPACE.xs),
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  green: { backgroundColor: palette.greenTint },
  brown: { backgroundColor: palette.brownTint },
  amber: { backgroundColor: palette.amberTint },
  text: { backgroundColor: palette.card },
  quiet: { borderWidth: 1, borderColor: palette.edge, paddingVertical: 2 },
}));

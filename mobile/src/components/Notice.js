import TriangleAlert from "@lucide/icons/icons/triangle-exclamation-point";
import { themedStyles } from "../theme/appearance";
import { RADIUS, row, SPACE } from "../theme/metrics";
import Icon from "./Icon";
import View from "./primitives/View";
import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** A tinted line of warning or advice. Its children are its buttons. */
export default function Notice({
  message,
  tone = "warning",
  icon = TriangleAlert,
  role,
  children,
}) {
  const styles = useStyles();
  useAnnouncement(role && message);
  return (
    <View role={role} style={[styles.notice, styles[tone]]}>
      <View style={styles.words}>
        <Icon icon={icon} size={16} tone={tone} />
        <Text type="smallBold" tone={tone}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { ...row(SPACE.xs), paddingHorizontal: SPACE.snug, borderRadius: RADIUS.control },
  words: { ...row(SPACE.sm), flex: 1, paddingVertical: SPACE.sm + 2 },
  warning: { backgroundColor: palette.warningTint },
  danger: { backgroundColor: palette.dangerTint },
  secondary: { backgroundColor: palette.secondaryTint },
}));

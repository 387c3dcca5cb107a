import Check from "@lucide/icons/icons/check";
import { themedStyles } from "../../theme/appearance";
import { disc } from "../../theme/metrics";
import Icon from "../Icon";
import View from "../primitives/View";

/** The circle at the start of a row that can be ticked off. The row itself is the control. */
export default function TickBox({ isTicked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isTicked && styles.ticked]}>
      {isTicked && <Icon icon={Check} size={16} tone="onAccentFill" />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { ...disc(26), borderWidth: 2, borderColor: palette.outline },
  ticked: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
}));

import Check from "@lucide/icons/icons/check";
import { themedStyles } from "../../theme/appearance";
import { disc } from "../../theme/metrics";
import Icon from "../Icon";
import View from "../primitives/View";
import MenuRow from "./MenuRow";

/** A menu row that a tap ticks or unticks. */
export default function CheckRow({ checked, ...props }) {
  const styles = useStyles();
  const tick = (
    <View style={checked ? styles.ticked : styles.empty}>
      {checked && <Icon icon={Check} size={15} tone="onAccentFill" />}
    </View>
  );
  return <MenuRow role="checkbox" checked={checked} end={tick} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  empty: { ...disc(24), borderWidth: 2, borderColor: palette.outline },
  ticked: { ...disc(24), backgroundColor: palette.accentFill },
}));

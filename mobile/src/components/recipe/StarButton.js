import Star from "@lucide/icons/icons/star";
import { useState } from "react";
import { themedStyles } from "../../theme/appearance";
import { disc, TOUCH_TARGET } from "../../theme/metrics";
import Touchable from "../controls/Touchable";
import Icon from "../Icon";
import Pop from "../Pop";
import View from "../primitives/View";

export default function StarButton({ label, isOn, small = false, onPress, style }) {
  const styles = useStyles();
  // The star pops for a tap, and not when a list reuses it for another recipe.
  const [taps, setTaps] = useState(0);
  const Disc = taps > 0 ? Pop : View;

  function press() {
    setTaps(taps + 1);
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      checked={isOn}
      onPress={press}
      style={[styles.target, style]}
    >
      <Disc key={taps} style={[styles.disc, small && styles.small]}>
        <Icon icon={Star} size={small ? 18 : 21} tone={isOn ? "star" : "quiet"} filled={isOn} />
      </Disc>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: disc(TOUCH_TARGET),
  disc: { ...disc(TOUCH_TARGET), backgroundColor: palette.card },
  small: disc(34),
}));

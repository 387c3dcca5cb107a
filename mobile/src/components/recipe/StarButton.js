import Star from "@lucide/icons/icons/star";
import { useState } from "react";
import { Animated } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { disc, TOUCH_TARGET } from "../../theme/metrics";
import { useGlide } from "../../theme/motion";
import Touchable from "../controls/Touchable";
import Icon from "../Icon";

const POP = { inputRange: [0, 0.5, 1], outputRange: [1, 1.25, 1] };

export default function StarButton({ label, isOn, small = false, onPress, style }) {
  const styles = useStyles();
  // The star pops for a tap, and not when a list reuses it for another recipe.
  const [taps, setTaps] = useState(0);
  const scale = useGlide(taps % 2).interpolate(POP);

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
      <Animated.View style={[styles.disc, small && styles.small, { transform: [{ scale }] }]}>
        <Icon icon={Star} size={small ? 18 : 21} tone={isOn ? "star" : "quiet"} filled={isOn} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: disc(TOUCH_TARGET),
  disc: { ...disc(TOUCH_TARGET), backgroundColor: palette.card },
  small: disc(34),
}));

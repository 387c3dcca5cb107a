import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { glide } from "../theme/motion";

const SWELL = { inputRange: [0, 0.5, 1], outputRange: [1, 1.25, 1] };

/** Swells for a moment as it appears. */
export default function Pop({ style, children }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => glide(progress, 1), [progress]);
  return (
    <Animated.View style={[style, { transform: [{ scale: progress.interpolate(SWELL) }] }]}>
      {children}
    </Animated.View>
  );
}

import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Animated } from "react-native";

const GLIDE_MS = 160;
export const SLIDE_MS = 180;

let isMotionReduced = false;
const noteMotionSetting = (isReduced) => {
  isMotionReduced = isReduced;
};
AccessibilityInfo.isReduceMotionEnabled().then(noteMotionSetting);
AccessibilityInfo.addEventListener("reduceMotionChanged", noteMotionSetting);

/** A duration, or none for someone who has asked for less motion. */
export const motionMs = (milliseconds) => (isMotionReduced ? 0 : milliseconds);

export function glide(value, toValue) {
  Animated.timing(value, { toValue, duration: motionMs(GLIDE_MS), useNativeDriver: false }).start();
}

/** An animated number that glides to `target` whenever that changes. */
export function useGlide(target) {
  const [value] = useState(() => new Animated.Value(target));
  const lastTarget = useRef(target);
  useEffect(() => {
    if (lastTarget.current === target) return;
    lastTarget.current = target;
    glide(value, target);
  }, [value, target]);
  return value;
}

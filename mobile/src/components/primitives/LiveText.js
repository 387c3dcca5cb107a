import { Children, isValidElement, useContext, useEffect, useEffectEvent, useRef } from "react";
import { AccessibilityInfo, Text } from "react-native";
import { ScreenFocusContext } from "../layout/screenFocus";

// Long enough not to talk over each typed letter.
const SETTLE_MS = 800;

const wordsOf = (children) =>
  Children.toArray(children)
    .map((child) => (isValidElement(child) ? wordsOf(child.props.children) : child))
    .join("");

/** Text that is read out once it has changed. A phone's own Text ignores `aria-live`. */
export default function LiveText(props) {
  const words = wordsOf(props.children);
  const lastWords = useRef(words);
  const isInView = useContext(ScreenFocusContext);

  const announce = useEffectEvent(() => {
    if (isInView && words !== lastWords.current) AccessibilityInfo.announceForAccessibility(words);
    lastWords.current = words;
  });
  useEffect(() => {
    const timer = setTimeout(() => announce(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [words]);

  return <Text {...props} />;
}

import { useWindowDimensions } from "react-native";
import { WIDTH } from "../../theme/metrics";
import { BROWSER_TEXT_SCALE } from "../../theme/textScale";

const SHORT_HEIGHT = 700;

/** Large text leaves a screen as little room as a small phone does. */
export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(BROWSER_TEXT_SCALE, fontScale);
  const room = width / textScale;
  return {
    width,
    textScale,
    isCramped: room < WIDTH.cramped,
    isWide: room >= WIDTH.tablet,
    isShort: height / textScale < SHORT_HEIGHT,
  };
}

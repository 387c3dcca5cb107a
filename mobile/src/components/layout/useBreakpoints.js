import { useWindowDimensions } from "react-native";
import { WIDTH } from "../../theme/metrics";

/** Large text leaves a screen as little room as a small phone does. */
export function useBreakpoints() {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const room = width / textScale;
  return { width, textScale, isCramped: room < WIDTH.cramped, isWide: room >= WIDTH.tablet };
}

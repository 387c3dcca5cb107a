import { useWindowDimensions } from "react-native";
import { WIDTH } from "../../theme/metrics";

/** Large text leaves a screen as little room as a small phone does. */
export function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.max(1, fontScale);
  return { isCramped: room < WIDTH.cramped, isWide: room >= WIDTH.tablet };
}

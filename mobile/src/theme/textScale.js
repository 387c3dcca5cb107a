import { Platform } from "react-native";

const USUAL_FONT_SIZE = 16;

/** How much larger the reader wants text. A phone sees to that itself, and a browser only asks. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === "web"
    ? Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE)
    : 1;

/** The sizes of a text style as the browser asks for them, up to `limit` times. */
export function enlarged({ fontSize, lineHeight }, limit = Infinity) {
  const scale = Math.min(BROWSER_TEXT_SCALE, limit);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

import { RADIUS, SPACE } from "../../theme/metrics";
import { enlarged } from "../../theme/textScale";
import { TYPE } from "../../theme/typography";

export const inputFrame = (palette) => ({
  minHeight: 52,
  paddingHorizontal: SPACE.snug + 2,
  borderRadius: RADIUS.control,
  borderWidth: 1,
  borderColor: palette.outline,
  backgroundColor: palette.card,
});

// No line height: iOS sets a one-line field's text too low with one.
export const inputText = (palette) => ({
  fontFamily: TYPE.body.fontFamily,
  fontSize: enlarged(TYPE.body).fontSize,
  color: palette.text,
});

import { Text as NativeText, StyleSheet } from "react-native";
import { themedStyles } from "../theme/appearance";
import { BROWSER_TEXT_SCALE, enlarged } from "../theme/textScale";
import { TYPE } from "../theme/typography";
import LiveText from "./LiveText";

const TONES = [
  "text",
  "quiet",
  "accent",
  "secondary",
  "warning",
  "danger",
  "onAccentFill",
  "onDangerFill",
  "onToast",
  "toastAction",
];

/** All of the app's text. `heading` is its level in the page's outline, if it is one. */
export default function Text({ type = "body", tone = "text", heading, centered, style, ...props }) {
  const tones = useTones();
  const Words = props["aria-live"] ? LiveText : NativeText;
  const look = [faces[type], tones[tone], centered && faces.centered, style];
  const size =
    BROWSER_TEXT_SCALE > 1 && enlarged(StyleSheet.flatten(look), props.maxFontSizeMultiplier);
  return (
    <Words
      role={heading && "heading"}
      aria-level={heading}
      style={size ? [look, size] : look}
      {...props}
    />
  );
}

const faces = StyleSheet.create({ ...TYPE, centered: { textAlign: "center" } });

const useTones = themedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone], flexShrink: 1 }])),
);

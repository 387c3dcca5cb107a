import { StyleSheet } from "react-native";
import { themedStyles } from "../theme/appearance";
import { TYPE } from "../theme/typography";
import PlainText from "./primitives/PlainText";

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
  return (
    <PlainText
      role={heading && "heading"}
      aria-level={heading}
      style={[faces[type], tones[tone], centered && faces.centered, style]}
      {...props}
    />
  );
}

const faces = StyleSheet.create({ ...TYPE, centered: { textAlign: "center" } });

const useTones = themedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone], flexShrink: 1 }])),
);

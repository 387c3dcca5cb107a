import { StyleSheet } from "react-native";
import { BROWSER_TEXT_SCALE, enlarged } from "../../theme/textScale";
import { domProps } from "./domProps";

export default function PlainText({
  numberOfLines,
  maxFontSizeMultiplier,
  selectable,
  textBreakStrategy,
  style,
  ...props
}) {
  const Tag = props.role === "heading" ? `h${props["aria-level"]}` : "span";
  const look = [
    numberOfLines === 1 && styles.oneLine,
    numberOfLines > 1 && [styles.fewLines, { WebkitLineClamp: numberOfLines }],
    style,
    BROWSER_TEXT_SCALE > 1 && enlarged(StyleSheet.flatten(style), maxFontSizeMultiplier),
  ];
  return <Tag dir="auto" {...domProps("text", { ...props, style: look })} />;
}

const CUT_SHORT = { maxWidth: "100%", textOverflow: "ellipsis" };

const styles = StyleSheet.create({
  oneLine: { ...CUT_SHORT, overflow: "hidden", whiteSpace: "nowrap", wordWrap: "normal" },
  fewLines: { ...CUT_SHORT, overflow: "clip", display: "-webkit-box", WebkitBoxOrient: "vertical" },
});

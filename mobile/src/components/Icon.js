import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { createElement } from "react";
import { usePalette } from "../theme/appearance";
import { ICON_STROKE } from "../theme/metrics";
import { svgElement } from "./primitives/svgElement";

const Svg = svgElement("svg");
const KEEPS_ITS_SIZE = { flexShrink: 0 };

const shapesOf = weakMemo(({ node }) =>
  node.map(([tag, attributes]) => createElement(svgElement(tag), attributes)),
);

/** Decoration: the words beside an icon, or its button's label, carry the meaning. */
export default function Icon({ icon, size = 20, tone = "text", filled = false }) {
  const color = usePalette()[tone];
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${icon.size} ${icon.size}`}
      width={size}
      height={size}
      fill={filled ? color : "none"}
      stroke={color}
      strokeWidth={ICON_STROKE}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={KEEPS_ITS_SIZE}
    >
      {shapesOf(icon)}
    </Svg>
  );
}

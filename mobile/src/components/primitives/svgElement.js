import Svg, { Circle, Ellipse, Line, Path, Polyline, Rect } from "react-native-svg";

const BY_TAG = {
  svg: Svg,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polyline: Polyline,
  rect: Rect,
};

export const svgElement = (tag) => BY_TAG[tag];

import { View as FullView } from "react-native";
import { domProps } from "./domProps";

const needsMore = (props) => props.ref || props.onLayout || props.onStartShouldSetResponder;

/** A bare element, unless it is measured or claims touches. */
export default function View(props) {
  if (needsMore(props)) return <FullView {...props} />;
  const Tag = props.role === "main" ? "main" : "div";
  return <Tag {...domProps("view", props)} />;
}

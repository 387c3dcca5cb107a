import { View as FullView } from "react-native";
import { domProps } from "./domProps";

/** A bare element, unless it is measured or claims touches. */
export default function View(props) {
  if (props.ref || props.onLayout || props.onStartShouldSetResponder)
    return <FullView {...props} />;
  const Tag = props.role === "main" ? "main" : "div";
  return <Tag {...domProps("view", props)} />;
}

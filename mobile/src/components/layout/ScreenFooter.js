import { useContext, useState } from "react";
import View from "../primitives/View";
import { useReportFooterHeight } from "./footerHeights";
import { ScreenFocusContext } from "./screenFocus";

/** A View on the bottom edge of a screen, which toasts keep clear of. */
export default function ScreenFooter({ onLayout, ...props }) {
  const [height, setHeight] = useState(0);
  const isInView = useContext(ScreenFocusContext);
  useReportFooterHeight(isInView ? height : 0);

  function measure(event) {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return <View onLayout={measure} {...props} />;
}

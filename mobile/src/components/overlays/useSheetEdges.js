import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardHeight } from "../layout/useKeyboardHeight";

/**
 * @typedef {object} SheetEdges Where a sheet's parts come to rest, from the top of the window.
 * @property {number} headTop Of the title and Close.
 * @property {number} rowsTop
 * @property {number} rowsBottom
 */

/** Works out SheetEdges from sizes, which are known before the sheet has slid into place. */
export function useSheetEdges({ tall, highestHeadTop, footHeight }) {
  const bottom = useWindowDimensions().height - useKeyboardHeight();
  const [headHeight, setHeadHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const headTop = tall ? highestHeadTop : Math.max(highestHeadTop, bottom - contentHeight);
  return {
    edges: { headTop, rowsTop: headTop + headHeight, rowsBottom: bottom - footHeight },
    onHeadLayout: ({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setContentHeight(height),
  };
}

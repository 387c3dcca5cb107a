import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";
import { useReadingOrder } from "./useReadingOrder";

// Left on, the list chases its first row down the page when rows appear above it.
const STAY_PUT = { disabled: true };
const DRAW_AHEAD = 300;

/** A cell's size can arrive after the list has dropped that cell, and the list would throw. */
function Cell({ ref, index, onLayout, ...props }) {
  useReadingOrder(ref, index);
  const list = useFlashListContext();
  return (
    <View
      ref={ref}
      {...props}
      onLayout={(event) => list.getRef()?.getLayout(index) && onLayout(event)}
    />
  );
}

/** FlashList, as this app uses it. */
export default function RecycledList(props) {
  const [isAtTop, setAtTop] = useState(true);
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_PUT}
      CellRendererComponent={Cell}
      // Filters are changed at the top, where drawing ahead would only slow each change down.
      drawDistance={isAtTop ? 0 : DRAW_AHEAD}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      {...props}
    />
  );
}

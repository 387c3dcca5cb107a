import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { useDeferredValue, useState } from "react";
import View from "./primitives/View";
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

/** FlashList, as this app uses it. Until it is scrolled, it draws `aheadAtTop` beyond the screen. */
export default function RecycledList({ aheadAtTop = 0, ...props }) {
  // The list adds what it cannot draw above to what it draws below.
  const atTop = useDeferredValue(aheadAtTop, 0) / 2;
  const [isAtTop, setAtTop] = useState(true);
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_PUT}
      CellRendererComponent={Cell}
      // Filters are changed at the top, where drawing ahead would only slow each change down.
      drawDistance={isAtTop ? atTop : DRAW_AHEAD}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      {...props}
    />
  );
}

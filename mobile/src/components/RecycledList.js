import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

// Left on, the list chases its first row down the page when rows appear above it.
const STAY_PUT = { disabled: true };

/** A browser reports a cell's size late, and the list throws if that cell has gone by then. */
function Cell({ onLayout, ...props }) {
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/** FlashList, as this app uses it. */
export default function RecycledList(props) {
  return (
    <FlashList maintainVisibleContentPosition={STAY_PUT} CellRendererComponent={Cell} {...props} />
  );
}

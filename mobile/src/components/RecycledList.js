import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { View } from "react-native";
import { useReadingOrder } from "./useReadingOrder";

// Left on, the list chases its first row down the page when rows appear above it.
const STAY_PUT = { disabled: true };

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
  return (
    <FlashList maintainVisibleContentPosition={STAY_PUT} CellRendererComponent={Cell} {...props} />
  );
}

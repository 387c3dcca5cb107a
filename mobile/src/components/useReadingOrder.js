import { useLayoutEffect } from "react";
import { Platform } from "react-native";

const placedCells = new WeakMap();

/**
 * A recycled cell keeps its old place in a web page, which is the order that the Tab key and screen
 * readers follow. This moves it to where its `index` belongs.
 */
export function useReadingOrder(cellRef, index) {
  useLayoutEffect(() => {
    if (Platform.OS !== "web") return undefined;
    const cell = cellRef.current;
    const siblings = [...cell.parentNode.children];
    const before = siblings.findLast((other) => placedCells.get(other) < index);
    const after = siblings.find((other) => placedCells.get(other) > index);
    const place = siblings.indexOf(cell);
    if (siblings.indexOf(before) > place) before.after(cell);
    else if (after && siblings.indexOf(after) < place) after.before(cell);
    placedCells.set(cell, index);
    return () => {
      placedCells.delete(cell);
    };
  }, [cellRef, index]);
}

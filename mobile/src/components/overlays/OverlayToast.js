import { useContext, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../theme/metrics";
import { OverlayContext } from "./overlayContext";
import ToastPlace from "./ToastPlace";

/**
 * A toast's place over a sheet or dialog. It belongs inside that one's layer, which keys and screen
 * readers cannot leave. It is at the top, where it covers no rows, unless it would reach the head of
 * a sheet with these SheetEdges. It then floats above the footer, but never higher than the rows.
 */
export default function OverlayToast({ sheet }) {
  const { showsToast } = useContext(OverlayContext);
  const top = useSafeAreaInsets().top + SPACE.xs;
  const [height, setHeight] = useState(0);
  const reachesHead = sheet && top + height > sheet.headTop;
  const offset = reachesHead ? Math.max(sheet.rowsTop, sheet.rowsBottom - SPACE.sm - height) : top;
  return <ToastPlace isActive={showsToast} edge="top" offset={offset} onHeight={setHeight} />;
}

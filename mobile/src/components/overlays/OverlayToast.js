import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../theme/metrics";
import { OverlayContext } from "./overlayContext";
import ToastPlace from "./ToastPlace";

/**
 * A toast's place over a sheet or dialog: inside its layer, which keys and screen readers cannot
 * leave, and at the top, where it covers none of its rows.
 */
export default function OverlayToast() {
  const { showsToast } = useContext(OverlayContext);
  const { top } = useSafeAreaInsets();
  return <ToastPlace isActive={showsToast} edge="top" offset={top + SPACE.xs} />;
}

import { useEffect } from "react";
import { SPACE } from "../../theme/metrics";
import { useFooterHeight } from "../layout/footerHeights";
import { useKeyboardHeight } from "../layout/useKeyboardHeight";
import { useTabClearance } from "../layout/useTabClearance";
import { forgetToast } from "./showToast";
import ToastPlace from "./ToastPlace";

/** A toast's place on a screen: above the tab bar, the screen's own buttons and the keyboard. */
export default function ScreenToast({ isActive }) {
  const covered = Math.max(useFooterHeight(), useKeyboardHeight());
  const bottom = Math.max(useTabClearance(), covered + SPACE.sm);
  // An Undo from before a crash is not offered after it.
  useEffect(() => forgetToast, []);
  return <ToastPlace isActive={isActive} edge="bottom" offset={bottom} />;
}

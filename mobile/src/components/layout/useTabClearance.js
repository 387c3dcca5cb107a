import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_TABS, SPACE } from "../../theme/metrics";

export const useTabLift = () => Math.max(useSafeAreaInsets().bottom, FLOATING_TABS.lift);

/** The room that a tab's content leaves at its foot for the floating tab bar. */
export const useTabClearance = () => useTabLift() + FLOATING_TABS.height + SPACE.snug;

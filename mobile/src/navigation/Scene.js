import { useIsFocused } from "@react-navigation/native";
import { ScreenFocusContext } from "../components/layout/screenFocus";

export const STACK_PRESENTATION = "card";

/** Tells a screen's parts whether it is covered. A phone's own navigation does the hiding. */
export default function Scene({ children }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

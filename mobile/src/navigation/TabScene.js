import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import Unhurried from "../components/Unhurried";
import Scene from "./Scene";
import { touchedTab } from "./touchedTab";

// The first screen and its pictures go first; then one tab after another.
const HEAD_START_MS = 800;
const MS_BETWEEN_TABS = 400;

/**
 * A tab that is not showing is built in the background, and is drawn under the current one while
 * a finger is down on its button.
 */
export default function TabScene({ name, place, children }) {
  const isFocused = useIsFocused();
  const isExpected = useSyncExternalStore(touchedTab.subscribe, () => touchedTab.get() === name);
  return (
    <Scene isExpected={isExpected}>
      <Unhurried afterMs={HEAD_START_MS + place * MS_BETWEEN_TABS} isNeeded={isFocused}>
        {children}
      </Unhurried>
    </Scene>
  );
}

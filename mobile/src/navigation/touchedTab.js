import { createSharedState } from "../components/sharedState";

// A browser's click can come a moment after the finger has lifted.
const CLICK_LAG_MS = 150;

/** The name of the tab whose button is under a finger, or null. */
export const touchedTab = createSharedState(null);

let forgetting;

export function touchTab(name) {
  clearTimeout(forgetting);
  touchedTab.set(name);
}

export function releaseTab() {
  forgetting = setTimeout(() => touchedTab.set(null), CLICK_LAG_MS);
}

import MenuSheet from "./MenuSheet";
import { usePresent } from "./overlayContext";

/** Gives `showMenu({title, subtitle, items})`. An item is `{label, icon, onPress}`, or falsy. */
export function useMenu() {
  const present = usePresent();
  return async ({ items, ...heading }) => {
    const chosen = await present(MenuSheet, { ...heading, items: items.filter(Boolean) });
    chosen?.onPress();
  };
}

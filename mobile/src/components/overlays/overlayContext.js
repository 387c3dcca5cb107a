import { createContext, useContext, useEffect } from "react";

export const HostContext = createContext(null);
export const OverlayContext = createContext(null);

/**
 * Gives `present(Component, props)`, which shows a sheet or dialog and resolves, once that has gone,
 * to what it closed with: undefined if it was dismissed.
 */
export const usePresent = () => useContext(HostContext).present;

export const useDismissOverlays = () => useContext(HostContext).dismissAll;

/** Inside a sheet or dialog, gives `close(result)`. */
export const useClose = () => useContext(OverlayContext).close;

/** Inside a sheet or dialog, whether another is open over it. */
export const useIsCovered = () => useContext(OverlayContext).isCovered;

/**
 * For a sheet's or dialog's frame: whether it is leaving, which takes `exitMs`. It leaves with the
 * screen behind it, unless it `outlastsScreen`.
 */
export function useExit(exitMs, { outlastsScreen = false } = {}) {
  const { isClosing, finish, setHeldOpen } = useContext(OverlayContext);
  useEffect(() => setHeldOpen(outlastsScreen), [setHeldOpen, outlastsScreen]);
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(finish, exitMs);
    return () => clearTimeout(timer);
  }, [isClosing, finish, exitMs]);
  return isClosing;
}

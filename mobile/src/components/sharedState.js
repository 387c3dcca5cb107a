import { useSyncExternalStore } from "react";

/** One value that plain functions can set, and that components follow with `useSharedState`. */
export function createSharedState(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSharedState = (state) => useSyncExternalStore(state.subscribe, state.get);

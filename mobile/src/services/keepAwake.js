import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { whileInForeground } from "./foreground";

let holdCount = 0;

/** Keeps the screen on until the result is called. A browser lets go whenever its tab is hidden. */
export const keepAwake = () =>
  whileInForeground(() => {
    const tag = `hold ${(holdCount += 1)}`;
    // A browser, or a phone that is saving power, may refuse.
    const isHeld = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return async () => (await isHeld) && deactivateKeepAwake(tag);
  });

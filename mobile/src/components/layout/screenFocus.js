import { createContext } from "react";

/** False inside a screen that another screen or tab covers. */
export const ScreenFocusContext = createContext(true);

import { createContext, use } from "react";

/** What shell/laterParts.js holds, or null until a browser has loaded it. */
export const LaterPartsContext = createContext(null);

/** Draws the component that is named `part` there, as soon as it can. */
export default function Later({ part, meanwhile, ...props }) {
  const parts = use(LaterPartsContext);
  return parts ? parts[part](props) : meanwhile;
}

import { LATER_PARTS } from "./laterParts";

/** A phone has all of its code from the start. */
export const useLaterParts = () => ({ parts: LATER_PARTS, hasFailed: false });

import { useEffect } from "react";
import { createSharedState, useSharedState } from "../sharedState";

const footers = createSharedState([]);

export function useReportFooterHeight(height) {
  useEffect(() => {
    const footer = { height };
    footers.set([...footers.get(), footer]);
    return () => footers.set(footers.get().filter((each) => each !== footer));
  }, [height]);
}

/** How far the tallest footer in view reaches above the bottom edge. */
export const useFooterHeight = () =>
  Math.max(0, ...useSharedState(footers).map(({ height }) => height));

import { startTransition, useEffect, useState } from "react";

/**
 * Builds what starts out of sight `afterMs` have passed, in slices that give way to any tap, or at
 * once if it `isNeeded` sooner.
 */
export default function Unhurried({ afterMs = 0, isNeeded = false, children }) {
  const [isBuilt, setBuilt] = useState(isNeeded);
  if (isNeeded && !isBuilt) setBuilt(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setBuilt(true)), afterMs);
    return () => clearTimeout(timer);
  }, [afterMs]);

  return isBuilt && children;
}

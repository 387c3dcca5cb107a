import { useDeferredValue, useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { tapLightly } from "../../services/haptics";
import { checkItems } from "../../store/shopping/listActions";

const PAUSE_MS = 900;

/**
 * A tap is stored at once, but rows hold their places until the tapping pauses, so that nothing
 * slides under the thumb and a wrong tap can be taken back where it was made.
 */
export function useSinkingChecks() {
  const dispatch = useDispatch();
  // By item id, whether it was checked before the taps.
  const [held, setHeld] = useState(null);

  useEffect(() => {
    if (held === null) return undefined;
    const timer = setTimeout(() => setHeld(null), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [held]);

  function setChecked(items, checked) {
    tapLightly();
    const before = Object.fromEntries(items.map((item) => [item.id, item.checked]));
    setHeld((earlier) => ({ ...before, ...earlier }));
    dispatch(checkItems(Object.keys(before), checked));
  }

  // In step with the list's items, which are deferred too.
  const places = useDeferredValue(held);
  return { setChecked, hasSunk: (item) => places?.[item.id] ?? item.checked };
}

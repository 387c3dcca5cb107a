import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import { NO_FILTERS } from "../../domain/finding/filters";
import { NO_FREE_OF_FILTER } from "../../domain/household/diet";
import { filtersChanged, selectActiveCount, selectFilters } from "../../store/finding/browse";
import { freeOfFilterChanged, selectFreeOfFilter } from "../../store/household/freeOfFilter";

/** Clears every filter and never the household. It then turns into Undo where the thumb already is. */
export default function ClearFilters() {
  const store = useStore();
  const hasActive = useSelector((state) => selectActiveCount(state) > 0);
  const [cleared, setCleared] = useState(null);
  if (cleared && hasActive) setCleared(null);

  function apply({ filters, freeOfFilter }) {
    store.dispatch(filtersChanged(filters));
    store.dispatch(freeOfFilterChanged(freeOfFilter));
  }

  function clear() {
    if (!hasActive) return;
    setCleared({
      filters: selectFilters(store.getState()),
      freeOfFilter: selectFreeOfFilter(store.getState()),
    });
    apply({ filters: NO_FILTERS, freeOfFilter: NO_FREE_OF_FILTER });
  }

  return (
    <TextButton
      label={cleared ? "Undo" : "Clear"}
      onPress={cleared ? () => apply(cleared) : clear}
    />
  );
}

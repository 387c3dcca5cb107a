import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import { NO_DIET } from "../../domain/diet";
import { NO_FILTERS } from "../../domain/filters";
import { filtersChanged, selectActiveCount, selectFilters } from "../../store/browse";
import { dietChanged, selectDiet } from "../../store/settings";

/** Clear takes the remembered diet too, so it turns into Undo where the thumb already is. */
export default function ClearFilters() {
  const store = useStore();
  const hasActive = useSelector((state) => selectActiveCount(state) > 0);
  const [cleared, setCleared] = useState(null);

  function apply({ filters, diet }) {
    store.dispatch(filtersChanged(filters));
    store.dispatch(dietChanged(diet));
  }

  function clear() {
    if (!hasActive) return;
    setCleared({ filters: selectFilters(store.getState()), diet: selectDiet(store.getState()) });
    apply({ filters: NO_FILTERS, diet: NO_DIET });
  }

  const canUndo = cleared !== null && !hasActive;
  return (
    <TextButton
      label={canUndo ? "Undo" : "Clear"}
      onPress={canUndo ? () => apply(cleared) : clear}
    />
  );
}

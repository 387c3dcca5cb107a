import { useEffect, useState } from "react";
import { useSelector, useStore } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import { showToast } from "../../components/overlays/showToast";
import { NO_FILTERS } from "../../domain/finding/filters";
import { isLooserThan, NO_DIET } from "../../domain/household/diet";
import { filtersChanged, selectActiveCount, selectFilters } from "../../store/browse";
import { dietChanged, selectDiet } from "../../store/settings";

/** Clear takes the remembered diet too, so it turns into Undo where the thumb already is. */
export default function ClearFilters() {
  const store = useStore();
  const hasActive = useSelector((state) => selectActiveCount(state) > 0);
  const [cleared, setCleared] = useState(null);

  // The sheet takes its Undo with it when it closes, so a diet that is still gone gets another.
  useEffect(
    () => () => {
      if (!cleared || !isLooserThan(selectDiet(store.getState()), cleared.diet)) return;
      const undo = () => store.dispatch(dietChanged(cleared.diet));
      showToast("Your household's diet was cleared too", undo);
    },
    [cleared, store],
  );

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

import X from "@lucide/icons/icons/x";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import Wrap from "../../components/layout/Wrap";
import { filtersChanged, selectDietChips, selectFilterChips } from "../../store/finding/browse";
import { freeOfFilterChanged } from "../../store/household/freeOfFilter";

/** A removable chip for each active filter but the courses, which have chips of their own. */
export default function ActiveFilters() {
  const dispatch = useDispatch();
  const dietChips = useSelector(selectDietChips);
  const filterChips = useSelector(selectFilterChips).filter(({ field }) => field !== "courses");
  const chips = [
    ...dietChips.map(({ label, change }) => ({ label, removal: freeOfFilterChanged(change) })),
    ...filterChips.map(({ label, change }) => ({ label, removal: filtersChanged(change) })),
  ];

  return (
    <Wrap>
      {chips.map(({ label, removal }) => (
        <Chip
          key={label}
          small
          label={label}
          spokenLabel={`Remove filter: ${label}`}
          endIcon={X}
          isOn
          onPress={() => dispatch(removal)}
        />
      ))}
    </Wrap>
  );
}

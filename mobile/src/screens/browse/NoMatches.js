import SearchX from "lucide-react-native/icons/search-x";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import NothingHere from "../../components/NothingHere";
import { countOf, listOf } from "../../domain/wording";
import {
  filtersChanged,
  queryTyped,
  selectFilterChips,
  selectHelpfulRemovals,
  selectQuery,
} from "../../store/browse";

export default function NoMatches() {
  const dispatch = useDispatch();
  const removals = useSelector(selectHelpfulRemovals);
  const chips = useSelector(selectFilterChips);
  const hasQuery = useSelector((state) => selectQuery(state).trim() !== "");

  return (
    <NothingHere icon={SearchX} message="No recipes match — clear a filter.">
      {removals.map(({ cleared, count }) => {
        const labels = chips.filter(({ field }) => field in cleared).map(({ label }) => label);
        return (
          <Button
            key={Object.keys(cleared).join()}
            look="soft"
            label={`Remove ${listOf(labels)} (${countOf(count, "recipe")})`}
            onPress={() => dispatch(filtersChanged(cleared))}
          />
        );
      })}
      {hasQuery && (
        <Button look="plain" label="Start a new search" onPress={() => dispatch(queryTyped(""))} />
      )}
    </NothingHere>
  );
}

import { countOf, listOf } from "@arrowroot/recipe-rules/wording";
import SearchX from "@lucide/icons/icons/search-x";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import TextButton from "../../components/controls/TextButton";
import NothingHere from "../../components/NothingHere";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import {
  filtersChanged,
  queryTyped,
  selectFilterChips,
  selectHelpfulRemovals,
} from "../../store/finding/browse";
import { SPACE } from "../../theme/metrics";

const MESSAGE = "No recipes match — clear a filter.";

function RemovalButtons() {
  const dispatch = useDispatch();
  const removals = useSelector(selectHelpfulRemovals);
  const chips = useSelector(selectFilterChips);
  return removals.map(({ cleared, count }) => {
    const labels = chips.filter(({ field }) => field in cleared).map(({ label }) => label);
    return (
      <Button
        key={Object.keys(cleared).join()}
        look="soft"
        label={`Remove ${listOf(labels)} (${countOf(count, "recipe")})`}
        onPress={() => dispatch(filtersChanged(cleared))}
      />
    );
  });
}

/** Takes only a few lines when near or hidden matches follow, so that they are in view. */
export default function NoMatches({ results: { near, hidden, search, meant } }) {
  const dispatch = useDispatch();
  const searchFor = (text) => dispatch(queryTyped(text));

  if (near.length + hidden.length === 0) {
    return (
      <NothingHere icon={SearchX} message={MESSAGE}>
        <RemovalButtons />
        {search && <Button look="plain" label="Start a new search" onPress={() => searchFor("")} />}
      </NothingHere>
    );
  }
  // With no near matches the cause is the household, and the heading that follows says so.
  const look = near.length > 0 ? { type: "bodyBold" } : { type: "detail", tone: "quiet" };
  return (
    <View style={styles.brief}>
      <Text {...look}>{MESSAGE}</Text>
      <RemovalButtons />
      {meant && (
        <TextButton
          label={`Did you mean ${meant}?`}
          onPress={() => searchFor(meant)}
          style={styles.suggestion}
        />
      )}
      {!meant && near.length > 0 && (
        <Text type="detail" tone="quiet">
          These have some of what you typed.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brief: { alignItems: "flex-start", gap: 6, paddingTop: SPACE.xs, paddingBottom: 6 },
  suggestion: { marginTop: -6, marginBottom: -SPACE.sm },
});

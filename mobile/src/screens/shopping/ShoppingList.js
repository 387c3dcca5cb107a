import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { useSelector } from "react-redux";
import { useTabClearance } from "../../components/layout/useTabClearance";
import { groupList, isRowChecked } from "../../domain/shopping/groups";
import { selectListItems, selectListLayout } from "../../store/shopping";
import { column } from "../../theme/metrics";
import GroupHeading from "./GroupHeading";
import ListRow from "./ListRow";
import ListWarnings from "./ListWarnings";
import { useSinkingChecks } from "./useSinkingChecks";

const SINKING = LinearTransition.duration(220);

// A week's list is drawn whole, so that a flick never outruns it. A longer one would slow each check.
const screenfulsDrawn = (lines) => (lines.length > 80 ? 4 : 11);

function linesOf({ key, rows, ...group }, isPantryOpen) {
  const left = rows.filter((row) => !isRowChecked(row)).length;
  const shown = group.isPantry && !isPantryOpen ? [] : rows;
  return [
    { key, heading: { ...group, left } },
    ...shown.map(({ key, items }, index) => ({
      key,
      row: {
        items,
        namesRecipes: group.recipeId === undefined,
        isAtHome: group.isPantry,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      },
    })),
  ];
}

/** While another screen is adding to the list, this one catches up in the background. */
function useListItems() {
  const items = useSelector(selectListItems);
  const unhurried = useDeferredValue(items);
  return useIsFocused() ? items : unhurried;
}

export default function ShoppingList({ whenEmpty }) {
  const paddingBottom = useTabClearance();
  const items = useListItems();
  const layout = useSelector(selectListLayout);
  const { setChecked, hasSunk } = useSinkingChecks();
  const [isPantryOpen, setPantryOpen] = useState(false);
  const lines = groupList(items, { ...layout, hasSunk }).flatMap((group) =>
    linesOf(group, isPantryOpen),
  );

  const renderLine = ({ item: { heading, row } }) =>
    heading ? (
      <GroupHeading {...heading} isOpen={isPantryOpen} onOpenChange={setPantryOpen} />
    ) : (
      <ListRow {...row} onCheck={setChecked} />
    );

  return (
    <Animated.FlatList
      data={lines}
      renderItem={renderLine}
      initialNumToRender={12}
      windowSize={screenfulsDrawn(lines)}
      itemLayoutAnimation={SINKING}
      // Android would clip the last row for a frame as it slides up.
      removeClippedSubviews={false}
      ListHeaderComponent={ListWarnings}
      ListEmptyComponent={whenEmpty}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: column(),
});

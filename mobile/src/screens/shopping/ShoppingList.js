import { toggled } from "@arrowroot/recipe-rules/collections";
import { useDeferredValue, useReducer } from "react";
import { StyleSheet } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { useSelector } from "react-redux";
import { useTabClearance } from "../../components/layout/useTabClearance";
import { groupList, isRowChecked } from "../../domain/shopping/groups";
import { selectListItems, selectListLayout } from "../../store/shopping/shopping";
import { column } from "../../theme/metrics";
import GroupHeading from "./GroupHeading";
import ListRow from "./ListRow";
import ListWarnings from "./ListWarnings";
import RecipeHeading from "./RecipeHeading";
import StaplesBanner from "./StaplesBanner";
import { useSinkingChecks } from "./useSinkingChecks";

const SINKING = LinearTransition.duration(220);

// A week's list is drawn whole, so that a flick never outruns it. A longer one would slow each check.
const screenfulsDrawn = (lines) => (lines.length > 80 ? 4 : 11);

/** The pantry starts folded, and every other group open. */
function linesOf({ key, rows, ...group }, toggledKeys) {
  const left = rows.filter((row) => !isRowChecked(row)).length;
  const isOpen = toggledKeys.includes(key) === Boolean(group.isPantry);
  return [
    { key, heading: { ...group, groupKey: key, left, isOpen } },
    ...(isOpen ? rows : []).map(({ key, items, shows }, index) => ({
      key,
      row: {
        items,
        shows,
        namesRecipes: group.recipeId === undefined,
        isAtHome: group.isPantry,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      },
    })),
  ];
}

export default function ShoppingList({ whenEmpty }) {
  const paddingBottom = useTabClearance();
  // Regrouping can wait for a frame: a row shows its own check at once.
  const items = useDeferredValue(useSelector(selectListItems));
  const layout = useDeferredValue(useSelector(selectListLayout));
  const { setChecked, hasSunk } = useSinkingChecks();
  const [toggledKeys, toggle] = useReducer(toggled, []);
  const lines = groupList(items, { ...layout, hasSunk }).flatMap((group) =>
    linesOf(group, toggledKeys),
  );

  function renderLine({ item: { heading, row } }) {
    if (row) return <ListRow {...row} onCheck={setChecked} />;
    return heading.mealId ? (
      <RecipeHeading {...heading} />
    ) : (
      <GroupHeading {...heading} onToggle={toggle} />
    );
  }

  return (
    <Animated.FlatList
      data={lines}
      renderItem={renderLine}
      initialNumToRender={12}
      windowSize={screenfulsDrawn(lines)}
      scrollEventThrottle={100}
      itemLayoutAnimation={SINKING}
      // Android would clip the last row for a frame as it slides up.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <>
          <ListWarnings />
          <StaplesBanner />
        </>
      }
      ListEmptyComponent={whenEmpty}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: column(),
});

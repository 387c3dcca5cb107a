import { inGroupsOf } from "@arrowroot/recipe-rules/collections";
import { useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import View from "../../../components/primitives/View";
import RecycledList from "../../../components/RecycledList";
import { SPACE, WIDTH } from "../../../theme/metrics";
import { motionMs } from "../../../theme/motion";
import { useQueueing } from "../plan/useQueueing";
import { useFavoriteToggle } from "../records/useFavorite";
import { useGoTo } from "../routing/useGoTo";
import CardRow from "./CardRow";

const CARD_MARGIN = SPACE.snug / 2;
const LEAST_COLUMN_WIDTH = { phone: 160, tablet: 240 };
// A browser also counts the scroll that fewer results cause, and would end the typing.
const KEYBOARD_DISMISSAL = Platform.OS === "web" ? "none" : "on-drag";
const DIVIDER = {};

const typeOf = (row) => (row === DIVIDER ? "divider" : "cards");

function useCardActions() {
  const goTo = useGoTo();
  const toggleFavorite = useFavoriteToggle();
  const { addToQueue, removeFromQueue } = useQueueing();
  return {
    open: ({ id }) => goTo.recipe(id),
    toggleFavorite: ({ id }, isFavorite) => toggleFavorite(id, isFavorite),
    toggleQueued: (summary, isQueued) =>
      isQueued ? removeFromQueue(summary.id) : addToQueue(summary),
  };
}

/**
 * Cards for `summaries`, in as many columns as fit, then a `divider`, if given, and cards for
 * `more`. Each says how it answers the `search`, if there is one. `scrollsToMore` needs a `ref`.
 */
export default function RecipeGrid({
  ref,
  summaries,
  divider,
  more,
  scrollsToMore,
  search,
  header,
  clearance,
  aheadAtTop,
}) {
  const actions = useCardActions();
  const { width, textScale, isWide } = useBreakpoints();
  const gridWidth = Math.min(width, WIDTH.wide);
  const columnWidth = LEAST_COLUMN_WIDTH[isWide ? "tablet" : "phone"];
  const columns = Math.max(1, Math.floor(gridWidth / (columnWidth * textScale)));
  const paddingHorizontal = (width - gridWidth) / 2 + SPACE.md - CARD_MARGIN;

  // Rows, not the list's own columns, which it lays out again and again to level their heights.
  const rows = inGroupsOf(columns, summaries);
  const dividerIndex = rows.length;

  useEffect(() => {
    if (!scrollsToMore || dividerIndex === 0) return;
    // The divider was the last row, so they have appeared below the screen.
    ref.current.scrollToIndex({
      index: dividerIndex,
      viewPosition: 0.35,
      animated: motionMs(1) > 0,
    });
  }, [ref, scrollsToMore, dividerIndex]);

  const renderRow = ({ item: row }) =>
    row === DIVIDER ? (
      <View style={styles.fullWidth}>{divider}</View>
    ) : (
      <CardRow
        summaries={row}
        columns={columns}
        search={search}
        isRoomy={isWide}
        actions={actions}
      />
    );

  return (
    <RecycledList
      ref={ref}
      data={divider ? [...rows, DIVIDER, ...inGroupsOf(columns, more)] : rows}
      renderItem={renderRow}
      getItemType={typeOf}
      aheadAtTop={aheadAtTop}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.fullWidth}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: clearance }}
      keyboardDismissMode={KEYBOARD_DISMISSAL}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { paddingHorizontal: CARD_MARGIN },
});

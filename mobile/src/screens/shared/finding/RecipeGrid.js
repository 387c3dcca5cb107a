import { Platform, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import RecipeCard from "../../../components/recipe/RecipeCard";
import RecycledList from "../../../components/RecycledList";
import { shareText } from "../../../domain/finding/nearMatches";
import { matchNote } from "../../../domain/finding/search";
import { selectCardMarks } from "../../../store/cards";
import { SPACE, WIDTH } from "../../../theme/metrics";
import { useQueueing } from "../plan/useQueueing";
import { useFavoriteToggle } from "../records/useFavorite";
import { useGoTo } from "../routing/useGoTo";

const CARD_MARGIN = SPACE.snug / 2;
const LEAST_COLUMN_WIDTH = { phone: 160, tablet: 240 };
// A browser also counts the scroll that fewer results cause, and would end the typing.
const KEYBOARD_DISMISSAL = Platform.OS === "web" ? "none" : "on-drag";
const DIVIDER = {};

const keyOf = (item) => (item === DIVIDER ? "divider" : `recipe ${item.id}`);
const typeOf = (item) => (item === DIVIDER ? "divider" : "card");

function spanDivider(layout, item, index, columns) {
  layout.span = item === DIVIDER ? columns : 1;
}

const notesOn = (summary, search) =>
  search && [shareText(summary, search), matchNote(summary, search)].filter(Boolean).join("\n");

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
 * `more`. Each says how it answers the `search`, if there is one.
 */
export default function RecipeGrid({ ref, summaries, divider, more, search, header, clearance }) {
  const actions = useCardActions();
  const marksOf = useSelector(selectCardMarks);
  const { width, textScale, isWide } = useBreakpoints();
  const gridWidth = Math.min(width, WIDTH.wide);
  const columnWidth = LEAST_COLUMN_WIDTH[isWide ? "tablet" : "phone"];
  const columns = Math.max(1, Math.floor(gridWidth / (columnWidth * textScale)));
  const paddingHorizontal = (width - gridWidth) / 2 + SPACE.md - CARD_MARGIN;

  const renderItem = ({ item }) =>
    item === DIVIDER ? (
      <View style={styles.fullWidth}>{divider}</View>
    ) : (
      <RecipeCard
        summary={item}
        notes={notesOn(item, search)}
        {...marksOf(item)}
        isRoomy={isWide}
        actions={actions}
      />
    );

  return (
    <RecycledList
      ref={ref}
      data={divider ? [...summaries, DIVIDER, ...more] : summaries}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      overrideItemLayout={spanDivider}
      numColumns={columns}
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

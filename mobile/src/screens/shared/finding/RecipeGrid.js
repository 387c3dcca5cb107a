import { useScrollToTop } from "@react-navigation/native";
import { memo, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import RecipeCard from "../../../components/recipe/RecipeCard";
import RecycledList from "../../../components/RecycledList";
import { selectVerdict } from "../../../store/choices";
import { SPACE, WIDTH } from "../../../theme/metrics";
import { useFavorite } from "../records/useFavorite";
import { useGoTo } from "../routing/useGoTo";

const CARD_MARGIN = SPACE.snug / 2;
const LEAST_COLUMN_WIDTH = { phone: 160, tablet: 240 };
// A browser also counts the scroll that fewer results cause, and would end the typing.
const KEYBOARD_DISMISSAL = Platform.OS === "web" ? "none" : "on-drag";

const GridCard = memo(function GridCard({ summary, matchedFood }) {
  const { badges } = useSelector((state) => selectVerdict(state, summary));
  const { isFavorite, toggleFavorite } = useFavorite(summary.id);
  const goTo = useGoTo();
  return (
    <RecipeCard
      summary={summary}
      badges={badges}
      matchedFood={matchedFood}
      isFavorite={isFavorite}
      onOpen={() => goTo.recipe(summary.id)}
      onStar={toggleFavorite}
    />
  );
});

const renderResult = ({ item }) => <GridCard {...item} />;
const keyOfResult = ({ summary }) => summary.id;

/** Cards for `results`, each `{summary, matchedFood}`, in as many columns as fit. */
export default function RecipeGrid({ results, header, whenEmpty, clearance }) {
  const list = useRef(null);
  useScrollToTop(list);
  const { width, textScale, isWide } = useBreakpoints();
  const gridWidth = Math.min(width, WIDTH.wide);
  const columnWidth = LEAST_COLUMN_WIDTH[isWide ? "tablet" : "phone"];
  const columns = Math.max(1, Math.floor(gridWidth / (columnWidth * textScale)));
  const paddingHorizontal = (width - gridWidth) / 2 + SPACE.md - CARD_MARGIN;

  return (
    <RecycledList
      ref={list}
      data={results}
      renderItem={renderResult}
      keyExtractor={keyOfResult}
      numColumns={columns}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={whenEmpty}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: clearance }}
      keyboardDismissMode={KEYBOARD_DISMISSAL}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CARD_MARGIN },
});

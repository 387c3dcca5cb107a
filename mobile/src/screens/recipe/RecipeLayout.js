import { isSwappable } from "@arrowroot/recipe-rules/dish/swaps";
import { useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Page from "../../components/layout/Page";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import RecipePicture from "../../components/recipe/RecipePicture";
import { themedStyles } from "../../theme/appearance";
import { column, RADIUS, SPACE, TOP_BAR_HEIGHT, WIDTH } from "../../theme/metrics";
import RecipeBar from "./RecipeBar";
import RecipeHeading from "./RecipeHeading";

// Of a phone's height. The picture gives way to the swap's controls, so that the first ingredients
// still show without scrolling.
const PICTURE_SHARE = { plain: 0.3, swappable: 0.25 };
const TITLE_HEIGHT = 64;

/** A recipe's picture and title, and a place for each other part, where its arrival moves nothing. */
export default function RecipeLayout({ summary, overview, ingredients, method, footer, onShare }) {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isWide } = useBreakpoints();
  const layouts = { wide: useWideStyles(), narrow: useNarrowStyles() };
  const styles = isWide ? layouts.wide : layouts.narrow;
  const [barLook, setBarLook] = useState("floating");

  const barEnd = top + TOP_BAR_HEIGHT;
  const share = isSwappable(summary) ? PICTURE_SHARE.swappable : PICTURE_SHARE.plain;
  const pictureHeight = Math.max(Math.round(height * share), barEnd + 2 * RADIUS.dialog);
  const pictureEnd = isWide ? SPACE.sm : pictureHeight - barEnd - RADIUS.dialog;

  function followScroll({ nativeEvent: { contentOffset } }) {
    if (contentOffset.y > pictureEnd + TITLE_HEIGHT) setBarLook("titled");
    else setBarLook(contentOffset.y > pictureEnd ? "solid" : "floating");
  }

  return (
    <Page fullBleed>
      <RecipeBar summary={summary} look={barLook} onShare={onShare} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={followScroll}
        contentContainerStyle={isWide && { paddingTop: barEnd + SPACE.sm }}
      >
        <View style={styles.top}>
          <RecipePicture
            full
            summary={summary}
            iconSize={48}
            style={isWide ? styles.picture : { height: pictureHeight }}
          />
          <View style={styles.overview}>
            <RecipeHeading summary={summary} />
            {overview}
          </View>
        </View>
        <View style={styles.lists}>
          <View style={styles.ingredients}>{ingredients}</View>
          <View style={styles.method}>{method}</View>
        </View>
      </ScrollView>
      {footer}
    </Page>
  );
}

const useNarrowStyles = themedStyles((palette) => ({
  overview: {
    gap: SPACE.sm,
    marginTop: -RADIUS.dialog,
    paddingHorizontal: SPACE.md,
    paddingTop: 14,
    paddingBottom: 10,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    backgroundColor: palette.page,
  },
  lists: { gap: SPACE.lg, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xl },
  method: { gap: SPACE.lg },
}));

const useWideStyles = themedStyles(() => {
  const twoColumns = {
    ...column(WIDTH.wide),
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.xl,
  };
  return {
    top: twoColumns,
    picture: { width: "45%", aspectRatio: 16 / 9, borderRadius: RADIUS.dialog },
    overview: { flex: 1, gap: SPACE.md, paddingTop: SPACE.sm },
    lists: { ...twoColumns, paddingVertical: SPACE.lg },
    ingredients: { width: "45%" },
    method: { flex: 1, gap: SPACE.lg, paddingTop: 9 },
  };
});

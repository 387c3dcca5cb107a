import { useDeferredValue, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shallowEqual, useSelector } from "react-redux";
import Page from "../../components/layout/Page";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import RecipePicture from "../../components/recipe/RecipePicture";
import { selectChoice } from "../../store/choices";
import { selectQueueItem } from "../../store/queue";
import { selectUnits } from "../../store/settings";
import { themedStyles } from "../../theme/appearance";
import { column, RADIUS, SPACE, TOP_BAR_HEIGHT, WIDTH } from "../../theme/metrics";
import Ingredients from "./Ingredients";
import PlanButtons from "./PlanButtons";
import RecipeBar from "./RecipeBar";
import RecipeOverview from "./RecipeOverview";
import SizeAndUnits from "./SizeAndUnits";
import Steps from "./Steps";

const PICTURE_RATIO = 4 / 3;
const TITLE_HEIGHT = 64;

export default function RecipePage({ recipe }) {
  const { top } = useSafeAreaInsets();
  const { width, isWide } = useBreakpoints();
  const layouts = { wide: useWideStyles(), narrow: useNarrowStyles() };
  const styles = isWide ? layouts.wide : layouts.narrow;

  const defaultUnits = useSelector(selectUnits);
  const queued = useSelector((state) => selectQueueItem(state, recipe.id));
  const [picked, setPicked] = useState(queued);
  const [units, setUnits] = useState(defaultUnits);
  const [barLook, setBarLook] = useState("floating");
  // On a phone the lists start below the fold, so the first frame need not wait for them.
  const showsLists = useDeferredValue(true, isWide);

  const choice = useSelector((state) => selectChoice(state, recipe, picked), shallowEqual);
  const choose = (change) => setPicked({ ...choice, ...change });
  const pictureEnd = isWide
    ? SPACE.sm
    : width / PICTURE_RATIO - TOP_BAR_HEIGHT - top - RADIUS.dialog;

  function followScroll({ nativeEvent: { contentOffset } }) {
    if (contentOffset.y > pictureEnd + TITLE_HEIGHT) setBarLook("titled");
    else setBarLook(contentOffset.y > pictureEnd ? "solid" : "floating");
  }

  return (
    <Page fullBleed>
      <RecipeBar recipe={recipe} look={barLook} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={followScroll}
        contentContainerStyle={isWide && { paddingTop: top + TOP_BAR_HEIGHT + SPACE.sm }}
      >
        <View style={styles.top}>
          <RecipePicture full summary={recipe} iconSize={64} style={styles.picture} />
          <RecipeOverview recipe={recipe} choice={choice} units={units} style={styles.summary} />
        </View>
        <View style={styles.lists}>
          <View style={styles.ingredients}>
            <SizeAndUnits
              recipe={recipe}
              choice={choice}
              units={units}
              onChoose={choose}
              onUnits={setUnits}
            />
            {showsLists && (
              <Ingredients recipe={recipe} choice={choice} units={units} onChoose={choose} />
            )}
          </View>
          {showsLists && (
            <Steps recipe={recipe} choice={choice} units={units} style={styles.steps} />
          )}
        </View>
      </ScrollView>
      <PlanButtons recipe={recipe} choice={choice} queued={queued} />
    </Page>
  );
}

const useNarrowStyles = themedStyles((palette) => ({
  picture: { aspectRatio: PICTURE_RATIO },
  summary: {
    marginTop: -RADIUS.dialog,
    padding: SPACE.md,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    backgroundColor: palette.page,
  },
  lists: { gap: SPACE.lg, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xl },
  ingredients: { gap: SPACE.md },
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
    picture: { width: "45%", aspectRatio: PICTURE_RATIO, borderRadius: RADIUS.dialog },
    summary: { flex: 1 },
    lists: { ...twoColumns, paddingVertical: SPACE.xl },
    ingredients: { width: "45%", gap: SPACE.md },
    steps: { flex: 1 },
  };
});

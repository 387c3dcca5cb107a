import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import Touchable from "../../components/controls/Touchable";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { placeText, shortName } from "../../domain/cooking/dishes";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, RADIUS, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import { useOpenDish } from "../shared/cooking/useOpenDish";

/** They scroll sideways to keep the current dish in view. */
export default function DishTabs({ dishes, currentId }) {
  const styles = useStyles();
  const openDish = useOpenDish();
  const { isCramped, isWide } = useBreakpoints();
  const titles = dishes.map(({ recipe }) => recipe.title);
  const separator = isCramped || (dishes.length > 2 && !isWide) ? "\n" : " · ";
  const strip = useRef(null);
  const [starts, setStarts] = useState({});
  const currentStart = starts[currentId] ?? 0;
  const measureTab = (recipeId, { x }) => setStarts((known) => ({ ...known, [recipeId]: x }));

  useEffect(() => {
    strip.current.scrollTo({ x: Math.max(0, currentStart - TOUCH_TARGET), animated: false });
  }, [currentStart]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Dishes"
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.tabs}
    >
      {dishes.map((dish) => {
        const { recipeId, recipe, step } = dish;
        const isCurrent = recipeId === currentId;
        return (
          <View
            key={recipeId}
            onLayout={({ nativeEvent }) => measureTab(recipeId, nativeEvent.layout)}
            style={styles.slot}
          >
            <Touchable
              role="radio"
              label={`${recipe.title}, ${placeText(dish)}`}
              checked={isCurrent}
              onPress={() => openDish(recipeId)}
              style={styles.tab}
            >
              <View style={[styles.pill, isCurrent && styles.current]}>
                <Text type="smallBold" tone={isCurrent ? "text" : "quiet"} centered>
                  {`${shortName(recipe.title, titles)}${separator}${step}/${recipe.steps.length}`}
                </Text>
              </View>
            </Touchable>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: RADIUS.dialog, backgroundColor: palette.accentTint },
  tabs: { flexGrow: 1 },
  slot: { flexGrow: 1 },
  tab: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: 3, borderRadius: RADIUS.dialog },
  pill: {
    ...CENTERED,
    flexGrow: 1,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.accentTint,
  },
  current: { backgroundColor: palette.raised, borderColor: palette.edge },
}));

import { listOf } from "@arrowroot/recipe-rules/wording";
import ChefHat from "@lucide/icons/icons/chef-hat";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useSelector } from "react-redux";
import Touchable from "../../../components/controls/Touchable";
import Icon from "../../../components/Icon";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { placeText, shortName } from "../../../domain/cooking/dishes";
import { endTimeText } from "../../../domain/cooking/timers";
import { selectTimers } from "../../../store/cooking/timers";
import { ofRecipe } from "../../../store/records/recordSlice";
import { selectToday } from "../../../store/today";
import { themedStyles } from "../../../theme/appearance";
import { RADIUS, row, SPACE, TOUCH_TARGET } from "../../../theme/metrics";
import { lastOpenedId, useOpenDish } from "./useOpenDish";

/** Beside running timers there is room for its icon and one word. */
export default function BackToCooking({ dishes, isNarrow }) {
  const styles = useStyles();
  const openDish = useOpenDish();
  const [first] = dishes;
  const today = useSelector(selectToday);
  const wait = useSelector(selectTimers).find(ofRecipe(first.recipeId));
  const place = wait ? `Until ${endTimeText(wait, today)}` : placeText(first);
  const titles = dishes.map(({ recipe }) => recipe.title);
  const names = listOf(titles.map((title) => shortName(title, titles)));
  const detail = dishes.length > 1 ? names : `${place} · ${names}`;

  return (
    <Touchable
      label={`Back to cooking: ${listOf(titles)}`}
      onPress={() => openDish((dishes.find(ofRecipe(lastOpenedId.get())) ?? first).recipeId)}
      style={[styles.button, isNarrow ? styles.narrow : styles.fill]}
    >
      <Icon icon={ChefHat} size={22} tone="onAccentFill" />
      {isNarrow ? (
        <Text type="badge" tone="onAccentFill" maxFontSizeMultiplier={1.3}>
          Cook
        </Text>
      ) : (
        <>
          <View style={styles.fill}>
            <Text type="smallBold" tone="onAccentFill">
              Back to cooking
            </Text>
            <Text type="caption" tone="onAccentFill" numberOfLines={1}>
              {detail}
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="onAccentFill" />
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    ...row(SPACE.snug),
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: SPACE.snug,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentFill,
  },
  narrow: { flexDirection: "column", justifyContent: "center", gap: 0, paddingHorizontal: 10 },
  fill: { flex: 1 },
}));

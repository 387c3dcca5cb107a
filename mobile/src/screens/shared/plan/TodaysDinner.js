import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { listOf } from "@arrowroot/recipe-rules/wording";
import { useSelector } from "react-redux";
import Touchable from "../../../components/controls/Touchable";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import View from "../../../components/primitives/View";
import RecipePicture from "../../../components/recipe/RecipePicture";
import Text from "../../../components/Text";
import { recipeSummaryIn } from "../../../domain/catalog/catalog";
import { isSide } from "../../../domain/plan/mealtimes";
import { selectCatalog } from "../../../store/catalog/catalog";
import { themedStyles } from "../../../theme/appearance";
import { RADIUS, row, SPACE } from "../../../theme/metrics";
import RecipeWarnings from "../household/RecipeWarnings";
import { useGoTo } from "../routing/useGoTo";
import StartCookingButton from "./StartCookingButton";

/** The `meals` of today's dinner, one tap from cooking. */
export default function TodaysDinner({ meals }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const { isCramped, isWide } = useBreakpoints();
  const catalog = useSelector(selectCatalog);
  const summaries = new Set(meals.map(({ recipeId }) => recipeSummaryIn(catalog, recipeId)));
  const [main, ...others] = sortedBy([...summaries], isSide);

  return (
    <View role="group" aria-label="Tonight" style={styles.card}>
      <View style={styles.line}>
        <Touchable onPress={() => goTo.recipe(main.id)} style={styles.dish}>
          {!isCramped && <RecipePicture summary={main} iconSize={14} style={styles.picture} />}
          <View style={styles.words}>
            <Text type="eyebrow" tone="accent">
              Tonight
            </Text>
            <Text type="cardTitle" tone="secondary">
              {main.title}
            </Text>
            {others.length > 0 && (
              <Text type="small" tone="quiet">
                with {listOf(others.map(({ title }) => title))}
              </Text>
            )}
          </View>
        </Touchable>
        <StartCookingButton meals={meals} hasIcon={isWide} />
      </View>
      {[main, ...others].map((summary) => (
        <RecipeWarnings key={summary.id} summary={summary} named={others.length > 0} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    marginTop: SPACE.sm,
    gap: SPACE.sm,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.accentFill,
    backgroundColor: palette.card,
  },
  line: row(SPACE.sm),
  dish: { ...row(10), flex: 1, minHeight: 46 },
  picture: { width: 46, height: 46, borderRadius: 10 },
  words: { flex: 1 },
}));

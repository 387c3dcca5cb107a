import Backpack from "lucide-react-native/icons/backpack";
import Snowflake from "lucide-react-native/icons/snowflake";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Badge from "../../components/Badge";
import Touchable from "../../components/controls/Touchable";
import Wrap from "../../components/layout/Wrap";
import DietBadge from "../../components/recipe/DietBadge";
import Text from "../../components/Text";
import { dietBadges } from "../../domain/badges";
import { courseAndSeasonText } from "../../domain/recipeView";
import { selectDiet } from "../../store/settings";
import { SPACE, TOUCH_TARGET } from "../../theme/metrics";
import RecipeWarnings from "../shared/RecipeWarnings";
import { useGoTo } from "../shared/useGoTo";
import CookedLink from "./CookedLink";
import CookingActions from "./CookingActions";
import NoteCard from "./NoteCard";
import Times from "./Times";

export default function RecipeSummary({ recipe, choice, units, style }) {
  const goTo = useGoTo();
  const diet = useSelector(selectDiet);
  return (
    <View style={[styles.summary, style]}>
      <View>
        <Text type="eyebrow" tone="brown">
          {courseAndSeasonText(recipe)}
        </Text>
        <Text type="recipeTitle" heading={1}>
          {recipe.title}
        </Text>
        <Touchable
          onPress={() => goTo.screen("Author", { id: recipe.authorId })}
          style={styles.credit}
        >
          <Text type="detail" tone="quiet">
            by{" "}
            <Text type="cardTitle" tone="green">
              {recipe.authorName}
            </Text>
          </Text>
        </Touchable>
      </View>
      <RecipeWarnings withSize listing={recipe} swapped={choice.swapped} />
      {recipe.description && <Text type="detail">{recipe.description}</Text>}
      <Times recipe={recipe} />
      <Wrap tight>
        {dietBadges(recipe, diet).map((badge) => (
          <DietBadge key={badge.label} badge={badge} />
        ))}
        {recipe.freezable && <Badge label="Freezable" glyph={Snowflake} tone="brown" />}
        {recipe.portable && <Badge label="Portable" glyph={Backpack} tone="brown" />}
      </Wrap>
      <CookingActions recipeId={recipe.id} choice={choice} units={units} />
      <CookedLink recipeId={recipe.id} />
      <NoteCard recipeId={recipe.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.snug },
  credit: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.snug,
  },
});

import Backpack from "lucide-react-native/icons/backpack";
import Snowflake from "lucide-react-native/icons/snowflake";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Badge from "../../components/Badge";
import Touchable from "../../components/controls/Touchable";
import Wrap from "../../components/layout/Wrap";
import DietBadge from "../../components/recipe/DietBadge";
import Text from "../../components/Text";
import { courseAndSeasonText } from "../../domain/catalog/recipeView";
import { selectVerdict } from "../../store/choices";
import { SPACE, TOUCH_TARGET } from "../../theme/metrics";
import RecipeWarnings from "../shared/household/RecipeWarnings";
import { useGoTo } from "../shared/routing/useGoTo";
import CookedLink from "./CookedLink";
import CookingActions from "./CookingActions";
import NoteCard from "./NoteCard";
import Times from "./Times";

export default function RecipeOverview({ recipe, choice, units, style }) {
  const goTo = useGoTo();
  const { badges } = useSelector((state) => selectVerdict(state, recipe, choice.fat));
  return (
    <View style={[styles.summary, style]}>
      <View>
        <Text type="eyebrow" tone="secondary">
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
            <Text type="cardTitle" tone="accent">
              {recipe.authorName}
            </Text>
          </Text>
        </Touchable>
      </View>
      <RecipeWarnings withSize summary={recipe} fat={choice.fat} />
      {recipe.description && <Text type="detail">{recipe.description}</Text>}
      <Times recipe={recipe} />
      <Wrap tight>
        {badges.map((badge) => (
          <DietBadge key={badge.label} badge={badge} />
        ))}
        {recipe.freezable && <Badge label="Freezable" icon={Snowflake} tone="secondary" />}
        {recipe.portable && <Badge label="Portable" icon={Backpack} tone="secondary" />}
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

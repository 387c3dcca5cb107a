import BookOpen from "@lucide/icons/icons/book-open";
import EllipsisVertical from "@lucide/icons/icons/ellipsis-vertical";
import Trash from "@lucide/icons/icons/trash";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import { useMenu } from "../../components/overlays/useMenu";
import View from "../../components/primitives/View";
import RecipePicture from "../../components/recipe/RecipePicture";
import Text from "../../components/Text";
import { dayTitle } from "../../domain/plan/dayText";
import { selectRecipeSummary } from "../../store/catalog/catalog";
import { unlistMeal } from "../../store/shopping/listActions";
import { disc, row, SPACE } from "../../theme/metrics";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import { useGoTo } from "../shared/routing/useGoTo";

export default function RecipeHeading({ mealId, recipeId, day, title, was }) {
  const goTo = useGoTo();
  const showMenu = useMenu();
  const saveWithToast = useSaveWithToast();
  const summary = useSelector((state) => selectRecipeSummary(state, recipeId));
  const detail = [was, day && dayTitle(day)].filter(Boolean).join(" · ");
  const items = [
    { label: "Open recipe", icon: BookOpen, onPress: () => goTo.recipe(recipeId) },
    {
      label: "Remove recipe from list",
      icon: Trash,
      tone: "danger",
      onPress: () => saveWithToast(unlistMeal(mealId), "Recipe removed from your list"),
    },
  ];

  return (
    <View style={styles.heading}>
      <RecipePicture summary={summary} iconSize={10} style={styles.picture} />
      <View style={styles.words}>
        <Text type="cardTitle" tone="secondary" heading={2}>
          {title}
        </Text>
        {detail !== "" && (
          <Text type="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      <RoundButton
        label={`Actions for ${title}`}
        icon={EllipsisVertical}
        look="bare"
        onPress={() => showMenu({ title, subtitle: detail, items })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...row(SPACE.sm), paddingTop: SPACE.snug, paddingBottom: 2 },
  picture: disc(32),
  words: { flex: 1 },
});

import Scale from "lucide-react-native/icons/scale";
import { useSelector } from "react-redux";
import Labeled from "../../components/layout/Labeled";
import Notice from "../../components/Notice";
import IngredientList from "../../components/recipe/IngredientList";
import Text from "../../components/Text";
import { useAnnouncement } from "../../components/useAnnouncement";
import { sizeCaveat, stepLines, stepText } from "../../domain/catalog/recipeView";
import { markedLines } from "../../domain/household/markedLines";
import { countOf } from "../../domain/wording";
import { selectDiets } from "../../store/household";
import NoteCard from "../recipe/NoteCard";
import RecipeWarnings from "../shared/household/RecipeWarnings";

export default function CookingStep({ recipe, choice, units, index }) {
  const step = recipe.steps[index];
  const diets = useSelector(selectDiets);
  const lines = stepLines(recipe, step, markedLines(recipe, choice, units, diets));
  const words = stepText(step, choice, units);
  useAnnouncement(words);
  const caveat = index === 0 && sizeCaveat(recipe, choice);
  return (
    <>
      {index === 0 && <RecipeWarnings summary={recipe} fat={choice.fat} />}
      <Labeled label={`Step ${index + 1} of ${recipe.steps.length}`}>
        <Text type="cookingStep">{words}</Text>
      </Labeled>
      {lines.length > 0 && (
        <Labeled label={`In this step · ${countOf(choice.servings, "serving")}`}>
          <IngredientList label="Ingredients in this step" lines={lines} large />
        </Labeled>
      )}
      {index === 0 && <NoteCard recipeId={recipe.id} />}
      {caveat && <Notice tone="secondary" icon={Scale} message={caveat} />}
    </>
  );
}

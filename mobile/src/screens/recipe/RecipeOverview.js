import { useSelector } from "react-redux";
import Wrap from "../../components/layout/Wrap";
import DietBadge from "../../components/recipe/DietBadge";
import Text from "../../components/Text";
import { selectVerdict } from "../../store/household/choices";
import RecipeWarnings from "../shared/household/RecipeWarnings";
import CookedLink from "./CookedLink";
import CookingActions from "./CookingActions";

export default function RecipeOverview({ recipe, choice, units }) {
  const { badges } = useSelector((state) => selectVerdict(state, recipe, choice.fat));
  return (
    <>
      <RecipeWarnings withSize summary={recipe} fat={choice.fat} />
      {recipe.description && <Text type="detail">{recipe.description}</Text>}
      {badges.length > 0 && (
        <Wrap tight>
          {badges.map((badge) => (
            <DietBadge key={badge.label} badge={badge} />
          ))}
        </Wrap>
      )}
      <CookingActions recipeId={recipe.id} choice={choice} units={units} />
      <CookedLink recipeId={recipe.id} />
    </>
  );
}

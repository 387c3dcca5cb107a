import { shallowEqual, useSelector } from "react-redux";
import { selectFittingLinked } from "../../store/catalog/linkedRecipes";
import { useGoTo } from "../shared/routing/useGoTo";

/** The recipe's `lines`, with `openRecipe` on each that a recipe fit for the household makes. */
export function useRecipeLinks(recipe, lines) {
  const goTo = useGoTo();
  const ids = recipe.ingredients.map(({ madeBy }) => madeBy);
  const fitting = useSelector((state) => selectFittingLinked(state, ids), shallowEqual);
  return lines.map((line, position) => {
    const maker = fitting.find(({ id }) => id === ids[position]);
    return maker ? { ...line, openRecipe: () => goTo.linkedRecipe(maker.id) } : line;
  });
}

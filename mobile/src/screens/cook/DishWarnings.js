import { unique } from "@arrowroot/recipe-rules/collections";
import { fatName } from "@arrowroot/recipe-rules/dish/swaps";
import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Notice from "../../components/Notice";
import { recipeOf } from "../../domain/cooking/dishes";
import { verdictOn } from "../../domain/household/verdict";
import { selectRecipeSummary } from "../../store/catalog/catalog";
import { selectDiets } from "../../store/household/household";
import { acknowledgeChange, selectChangeText } from "../../store/records/recipeChanges";

/** Judges the recipe as it is being cooked, and as it now stands: an update may be a correction. */
export default function DishWarnings({ dish }) {
  const dispatch = useDispatch();
  const { recipeId, fat } = dish;
  const diets = useSelector(selectDiets);
  const current = useSelector((state) => selectRecipeSummary(state, recipeId));
  const change = useSelector((state) => selectChangeText(state, recipeId));
  const isComparable = current && (fat === null || fatName(current, fat));
  const conflicts = [recipeOf(dish), ...(isComparable ? [current] : [])].flatMap(
    (recipe) => verdictOn(recipe, diets, fat).warning?.long ?? [],
  );

  return (
    <>
      {unique(conflicts).map((message) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      {change && (
        <Notice role="alert" message={`${change}. Your steps are still the ones you started with.`}>
          <TextButton
            label="Got it"
            tone="warning"
            onPress={() => dispatch(acknowledgeChange(current))}
          />
        </Notice>
      )}
    </>
  );
}

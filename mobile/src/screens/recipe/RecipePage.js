import { useDeferredValue, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import Unhurried from "../../components/Unhurried";
import { selectRecipe } from "../../store/catalog/catalog";
import { selectChoice } from "../../store/household/choices";
import { selectQueueItem } from "../../store/plan/queue";
import { selectUnits } from "../../store/settings";
import Ingredients from "./Ingredients";
import Keeping from "./Keeping";
import NoteCard from "./NoteCard";
import Nutrition from "./Nutrition";
import PlanButtons from "./PlanButtons";
import RecipeLayout from "./RecipeLayout";
import RecipeOverview from "./RecipeOverview";
import ServeWith from "./ServeWith";
import SourceCredit from "./SourceCredit";
import Steps from "./Steps";
import { useRecipeSharing } from "./useRecipeSharing";

export default function RecipePage({ summary }) {
  // The first frame has only what the summary knows. The rest is inflated and built behind it.
  const isFirstFrame = useDeferredValue(false, true);
  const recipe = useSelector((state) => (isFirstFrame ? null : selectRecipe(state, summary.id)));
  const queued = useSelector((state) => selectQueueItem(state, summary.id));
  const [picked, setPicked] = useState(queued);
  const [units, setUnits] = useState(useSelector(selectUnits));
  const choice = useSelector((state) => selectChoice(state, summary, picked), shallowEqual);
  const share = useRecipeSharing(summary.id, choice, units);
  if (!recipe) return <RecipeLayout summary={summary} onShare={share} />;

  return (
    <RecipeLayout
      summary={summary}
      onShare={share}
      overview={<RecipeOverview recipe={recipe} choice={choice} units={units} />}
      ingredients={
        <Ingredients
          recipe={recipe}
          choice={choice}
          units={units}
          onChoose={(change) => setPicked({ ...choice, ...change })}
          onUnits={setUnits}
        />
      }
      method={
        <Unhurried>
          <NoteCard recipeId={recipe.id} />
          <Steps recipe={recipe} choice={choice} units={units} />
          <ServeWith recipe={recipe} choice={choice} />
          <Nutrition recipe={recipe} choice={choice} />
          <Keeping recipe={recipe} />
          {recipe.source && <SourceCredit source={recipe.source} />}
        </Unhurried>
      }
      footer={<PlanButtons recipe={recipe} choice={choice} queued={queued} />}
    />
  );
}

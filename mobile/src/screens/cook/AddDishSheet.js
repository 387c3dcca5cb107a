import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { ANY_SWAP, isSwap } from "@arrowroot/recipe-rules/dish/swaps";
import { durationText } from "@arrowroot/recipe-rules/wording";
import { useSelector } from "react-redux";
import { useClose } from "../../components/overlays/overlayContext";
import SearchSheet from "../../components/overlays/SearchSheet";
import { choiceText, recipeOf } from "../../domain/cooking/dishes";
import { searchAmong } from "../../domain/finding/search";
import { choiceFor } from "../../domain/household/choice";
import { fits } from "../../domain/household/fit";
import { selectCatalog } from "../../store/catalog";
import { selectDishes } from "../../store/cooking";
import { selectDiets } from "../../store/household";
import { selectQueue } from "../../store/queue";
import { ofRecipe } from "../../store/recordSlice";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";

/** Closes with `{recipeId, choice}`: as it is queued, or else for the same table as the dish `beside`. */
export default function AddDishSheet({ beside }) {
  const close = useClose();
  const { summaries } = useSelector(selectCatalog);
  const diets = useSelector(selectDiets);
  const dishes = useSelector(selectDishes);
  const queued = new Map(useSelector(selectQueue).map((meal) => [meal.recipeId, meal]));

  const fat = isSwap(recipeOf(beside), beside.fat) ? ANY_SWAP : undefined;
  const wantedCourse = beside.recipe.courses.includes("main") ? "side" : "main";
  const rankOf = (summary) =>
    [queued.has(summary.id), fits(summary, diets), summary.courses.includes(wantedCourse)]
      .map((holds) => Number(!holds))
      .join("");
  const others = summaries.filter(({ id }) => !dishes.some(ofRecipe(id)));
  const find = (query) =>
    query.trim()
      ? searchAmong(summaries, others, query).map(({ summary }) => summary)
      : sortedBy(others, rankOf);

  function renderMatch(summary) {
    const { id: recipeId, totalMin } = summary;
    const diners = { servings: beside.servings, diets };
    const choice = choiceFor(summary, diners, queued.get(recipeId) ?? { fat });
    const facts = [choiceText(choice, summary), durationText(totalMin)];
    return (
      <WarnedRecipeLine
        key={recipeId}
        record={{ recipeId }}
        detail={(queued.has(recipeId) ? ["Queued", ...facts] : facts).join(" · ")}
        onPress={() => close({ recipeId, choice })}
      />
    );
  }

  return (
    <SearchSheet
      title="Add a dish"
      subtitle={`To cook with ${beside.recipe.title}`}
      searchLabel="Search recipes"
      find={find}
      renderMatch={renderMatch}
    />
  );
}

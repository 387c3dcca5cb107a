import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { durationText } from "@arrowroot/recipe-rules/wording";
import { useSelector } from "react-redux";
import { useClose } from "../../components/overlays/overlayContext";
import SearchSheet from "../../components/overlays/SearchSheet";
import { choiceBeside, choiceText } from "../../domain/cooking/dishes";
import { searchAmong } from "../../domain/finding/search";
import { fits } from "../../domain/household/fit";
import { mealsByRecipe } from "../../domain/plan/entries";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectDishes } from "../../store/cooking/cooking";
import { selectDiets } from "../../store/household/household";
import { selectQueue } from "../../store/plan/queue";
import { ofRecipe } from "../../store/records/recordSlice";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";

const HEADINGS = { paired: "Goes well with it", queued: "In your queue", other: "More recipes" };

/** Closes with `{recipeId, choice}`: as it is queued, or else for the same table as the dish `beside`. */
export default function AddDishSheet({ beside }) {
  const close = useClose();
  const { summaries } = useSelector(selectCatalog);
  const diets = useSelector(selectDiets);
  const dishes = useSelector(selectDishes);
  const queued = mealsByRecipe(useSelector(selectQueue));

  const wantedCourse = beside.recipe.courses.includes("main") ? "side" : "main";
  const isPaired = (summary) =>
    (beside.recipe.serveWith?.includes(summary.id) ||
      summary.serveWith?.includes(beside.recipeId)) &&
    fits(summary, diets);
  const groupOf = (summary) =>
    isPaired(summary) ? "paired" : queued.has(summary.id) ? "queued" : "other";
  const rankOf = (summary) =>
    [
      isPaired(summary),
      queued.has(summary.id),
      fits(summary, diets),
      summary.courses.includes(wantedCourse),
    ]
      .map((holds) => Number(!holds))
      .join("");
  const others = summaries.filter(({ id }) => !dishes.some(ofRecipe(id)));
  const find = (query) =>
    query.trim()
      ? searchAmong(summaries, others, query).map(({ summary }) => summary)
      : sortedBy(others, rankOf);

  function renderMatch(summary) {
    const { id: recipeId, totalMin } = summary;
    const choice = choiceBeside(beside, summary, diets, queued.get(recipeId)?.[0]);
    const facts = [choiceText(choice, summary), durationText(totalMin)];
    return (
      <WarnedRecipeLine
        key={recipeId}
        fat={choice.fat}
        record={{ recipeId }}
        detail={facts.join(" · ")}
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
      headingOf={(summary) => HEADINGS[groupOf(summary)]}
      renderMatch={renderMatch}
    />
  );
}

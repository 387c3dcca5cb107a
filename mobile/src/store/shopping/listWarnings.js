import { unique } from "@arrowroot/recipe-rules/collections";
import { selectRecipeSummary } from "../catalog/catalog";
import { selectVerdict } from "../household/choices";
import { selectChangeText } from "../records/recipeChanges";
import { selectMealsInView } from "./shopping";

/** The diet warnings that stand over the list, each as a line of text that names its recipe. */
export const selectListWarnings = (state) =>
  unique(
    selectMealsInView(state).flatMap(({ recipeId, fat }) => {
      const summary = selectRecipeSummary(state, recipeId);
      if (!summary) return [];
      return [selectVerdict(state, summary, fat).warning?.long, selectChangeText(state, recipeId)]
        .filter(Boolean)
        .flatMap((message) => message.split("\n"))
        .map((line) => `${summary.title} — ${line}`);
    }),
  );

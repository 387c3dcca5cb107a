import { countOf } from "@arrowroot/recipe-rules/wording";
import { useStore } from "react-redux";
import { dayPhrase } from "../../../domain/plan/dayText";
import { sizeForMoreLeftovers } from "../../../domain/plan/leftovers";
import { selectRecipeSummary } from "../../../store/catalog/catalog";
import { planLeftovers, queueDishes } from "../../../store/plan/planActions";
import { selectCookings, selectPlanner } from "../../../store/plan/planSelectors";
import { usePlanChange } from "./usePlanChange";

/** Gives `addLeftovers(cooking, day)`, which offers a larger size if too little would be left. */
export function useLeftovers() {
  const { getState } = useStore();
  const changePlan = usePlanChange();

  return function addLeftovers(cooking, day) {
    const planner = selectPlanner(getState());
    const summary = selectRecipeSummary(getState(), cooking.recipeId);
    const servings = sizeForMoreLeftovers(cooking, selectCookings(getState()), planner);
    const cookMore = servings && {
      label: `Cook ${countOf(servings, "serving")}`,
      onPress: () => changePlan(queueDishes([{ summary, choice: { servings } }]), "Queue updated"),
    };
    const message = `Leftovers planned for ${dayPhrase(day, planner.today)}`;
    return changePlan(planLeftovers(cooking, day), message, cookMore);
  };
}

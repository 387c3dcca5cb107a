import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import { stepText } from "@arrowroot/recipe-rules/dish/recipeView";
import { countOf } from "@arrowroot/recipe-rules/wording";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import Wrap from "../../components/layout/Wrap";
import Text from "../../components/Text";
import { useAnnouncement } from "../../components/useAnnouncement";
import { earlierTexts, knowsShares, stepRows } from "../../domain/cooking/stepRows";
import { timersOnOffer } from "../../domain/cooking/timers";
import { selectDiets } from "../../store/household/household";
import { SPACE } from "../../theme/metrics";
import TickList from "./TickList";
import TimerButton from "./TimerButton";

export default function CookingStep({ dish }) {
  const { recipe, step, units, servings } = dish;
  const { isCramped } = useBreakpoints();
  const diets = useSelector(selectDiets);
  const words = stepText(recipe.steps[step - 1], dish, units);
  const offers = timersOnOffer(dish);
  const heading = knowsShares(recipe) ? "Goes in now" : "Whole recipe's amounts";
  useAnnouncement(words);

  return (
    <>
      <Text type={isCramped ? "cookingStepSmall" : "cookingStep"}>{keepAmountsWhole(words)}</Text>
      {offers.length > 0 && (
        <Wrap style={styles.timers}>
          {offers.map((offer) => (
            <TimerButton key={offer.id} offer={offer} isOnlyOne={offers.length === 1} />
          ))}
        </Wrap>
      )}
      <TickList
        dish={dish}
        label={`${heading} · ${countOf(servings, "serving")}`}
        rows={stepRows(dish, diets)}
        footnotes={earlierTexts(dish)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  timers: { rowGap: SPACE.sm },
});

import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import { tidierMeasure } from "@arrowroot/recipe-rules/shopping/kitchenText";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Card from "../../components/layout/Card";
import View from "../../components/primitives/View";
import RecipePicture from "../../components/recipe/RecipePicture";
import Text from "../../components/Text";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { dayPhrase } from "../../domain/plan/dayText";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { mealsNeeding, packText, portionText } from "../../domain/shopping/rowDetails";
import { shopWordsFor } from "../../domain/shopping/rowText";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectQueue } from "../../store/plan/queue";
import { selectUnits } from "../../store/settings";
import { selectToday } from "../../store/today";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import HaveSome from "./HaveSome";

/** Which meals need how much of a food, and when. */
export default function RowDetails({ items, isPurchase }) {
  const catalog = useSelector(selectCatalog);
  const units = useSelector(selectUnits);
  const today = useSelector(selectToday);
  const meals = mealsNeeding(items, useSelector(selectQueue));
  const pack = isPurchase && packText(items, units);

  function renderPortion(item) {
    const measure = tidierMeasure(item, units);
    return (
      <View key={item.id}>
        <Text type="cardTitle" style={styles.amount}>
          {keepAmountsWhole(portionText(item, units))}
        </Text>
        {measure && (
          <Text type="small" tone="quiet" style={styles.amount}>
            {keepAmountsWhole(measure)}
          </Text>
        )}
      </View>
    );
  }

  function renderMeal({ mealId, day, items: own }) {
    const { title, was } = titleOf(own[0], catalog);
    const when = day && capitalize(dayPhrase(day, today));
    return (
      <View key={mealId} role="listitem" style={styles.meal}>
        <RecipePicture
          summary={recipeSummaryIn(catalog, own[0].recipeId)}
          iconSize={14}
          style={styles.picture}
        />
        <View style={styles.words}>
          <Text type="cardTitle" tone="secondary">
            {title}
          </Text>
          <Text type="small" tone="quiet">
            {[was, when, shopWordsFor(own, units).join(", ")].filter(Boolean).join(" · ")}
          </Text>
        </View>
        <View style={styles.share}>{own.map(renderPortion)}</View>
      </View>
    );
  }

  return (
    <>
      <Card role="list" aria-label="Needed for">
        {meals.map(renderMeal)}
      </Card>
      {pack && (
        <Text type="small" tone="quiet">
          {keepAmountsWhole(pack)}
        </Text>
      )}
      {items.every(({ checked }) => !checked) && (
        <HaveSome items={meals.flatMap((meal) => meal.items)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  meal: {
    ...row(SPACE.snug),
    padding: SPACE.snug,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  picture: { width: 42, height: 42, borderRadius: RADIUS.control },
  words: { flex: 1 },
  share: { maxWidth: "40%", flexShrink: 0 },
  amount: { textAlign: "right" },
});

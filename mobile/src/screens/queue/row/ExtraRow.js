import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import SwipeRow from "../../../components/controls/SwipeRow";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { recipeSummaryIn } from "../../../domain/catalog/catalog";
import { leftoversSource } from "../../../domain/plan/leftovers";
import { entryTitle, mealtimeText } from "../../../domain/plan/planText";
import { selectCatalog } from "../../../store/catalog/catalog";
import { selectCookings } from "../../../store/plan/planSelectors";
import { selectToday } from "../../../store/today";
import RecipeWarnings from "../../shared/household/RecipeWarnings";
import { useGoTo } from "../../shared/routing/useGoTo";
import DishPicture from "../DishPicture";
import RowLayout from "./RowLayout";
import { useEntryActions } from "./useEntryActions";

/** Leftovers or a typed line: what a day holds that needs no shopping. */
export default function ExtraRow({ entry, date }) {
  const goTo = useGoTo();
  const catalog = useSelector(selectCatalog);
  const cookings = useSelector(selectCookings);
  const today = useSelector(selectToday);
  const { swipeActions, showActions } = useEntryActions(entry);
  const summary = recipeSummaryIn(catalog, entry.recipeId);
  const name = entryTitle(entry, catalog);
  const source =
    entry.type === "leftovers"
      ? leftoversSource(entry, summary ?? entry.recipeSnapshot, cookings, today)
      : null;
  const facts = [mealtimeText(entry, summary), source?.text].filter(Boolean);

  return (
    <View testID="queue-row" role="group" aria-label={name}>
      <SwipeRow actions={swipeActions}>
        <RowLayout
          date={date}
          picture={<DishPicture summary={summary} type={entry.type} />}
          title={source ? "Leftovers" : entry.text}
          name={name}
          onPress={source ? () => goTo.recipe(entry.recipeId) : showActions}
          onActions={showActions}
        >
          {facts.length > 0 && (
            <Text type="small" tone={source?.isDoubtful ? "warning" : "quiet"}>
              {facts.join(" · ")}
            </Text>
          )}
        </RowLayout>
      </SwipeRow>
      {summary && <RecipeWarnings summary={summary} fat={source.fat} style={styles.warnings} />}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { paddingHorizontal: 10, paddingBottom: 10 },
});

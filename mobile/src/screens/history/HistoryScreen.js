import { countOf } from "@arrowroot/recipe-rules/wording";
import History from "@lucide/icons/icons/rotate-ccw-clock";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSelector } from "react-redux";
import CardSlice from "../../components/layout/CardSlice";
import Page from "../../components/layout/Page";
import PageTitle from "../../components/layout/PageTitle";
import { useTabClearance } from "../../components/layout/useTabClearance";
import NothingHere from "../../components/NothingHere";
import RecycledList from "../../components/RecycledList";
import Text from "../../components/Text";
import { monthText } from "../../domain/calendar";
import { historyRows } from "../../domain/records/history";
import { selectHistory, selectMealsOf } from "../../store/records/history";
import { SPACE, WIDTH } from "../../theme/metrics";
import BrowseButton from "../shared/finding/BrowseButton";
import MealRow from "./MealRow";
import RecipeFilter from "./RecipeFilter";
import { useMealActions } from "./useMealActions";

const keyOfRow = ({ key }) => key;
const typeOfRow = ({ entry }) => (entry ? "meal" : "month");

export default function HistoryScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const recipeId = params?.recipe;
  const actions = useMealActions();
  const list = useRef(null);
  const { width } = useWindowDimensions();
  const paddingBottom = useTabClearance();
  const paddingHorizontal = Math.max(0, width - WIDTH.readable) / 2 + SPACE.md;
  const entries = useSelector((state) =>
    recipeId ? selectMealsOf(state, recipeId) : selectHistory(state),
  );

  // Each arrival from a recipe brings new params, even if it is the same recipe.
  useEffect(() => {
    if (params) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [params]);

  const renderRow = ({ item: { monthOf, entry, isFirst, isLast } }) =>
    entry ? (
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <MealRow entry={entry} actions={actions} />
      </CardSlice>
    ) : (
      <Text type="eyebrow" tone="secondary" heading={2} style={styles.month}>
        {monthText(monthOf)}
      </Text>
    );

  const header = (
    <>
      <PageTitle
        eyebrow={`${entries.length > 0 ? countOf(entries.length, "meal") : "Nothing"} cooked`}
        title="Cooked History"
      />
      {(Boolean(recipeId) || entries.length > 0) && (
        <RecipeFilter recipeId={recipeId} onChange={(recipe) => navigation.setParams({ recipe })} />
      )}
    </>
  );

  return (
    <Page>
      <GestureHandlerRootView>
        <RecycledList
          ref={list}
          data={historyRows(entries)}
          renderItem={renderRow}
          keyExtractor={keyOfRow}
          getItemType={typeOfRow}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <NothingHere icon={History} message="Recipes you mark cooked appear here.">
              <BrowseButton />
            </NothingHere>
          }
          contentContainerStyle={{ paddingHorizontal, paddingBottom }}
        />
      </GestureHandlerRootView>
    </Page>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});

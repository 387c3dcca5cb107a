import { useScrollToTop } from "@react-navigation/native";
import { useDeferredValue, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Page from "../../components/layout/Page";
import { useTabClearance } from "../../components/layout/useTabClearance";
import View from "../../components/primitives/View";
import { selectActiveCount, selectBrowseResults, selectQuery } from "../../store/finding/browse";
import { selectTodaysDinner } from "../../store/plan/planSelectors";
import RecipeGrid from "../shared/finding/RecipeGrid";
import TodaysDinner from "../shared/plan/TodaysDinner";
import BrowseControls from "./BrowseControls";
import Invitation from "./Invitation";
import Kitchens from "./Kitchens";
import NoMatches from "./NoMatches";
import ResultsLine from "./ResultsLine";
import UnfitHeading from "./UnfitHeading";

// About the room that dinner and the kitchens take. The cards that will fill it at the first letter
// or filter are built beforehand.
const EXTRAS_HEIGHT = 330;

export default function BrowseScreen() {
  const grid = useRef(null);
  useScrollToTop(grid);
  const dinner = useSelector(selectTodaysDinner, shallowEqual);
  const clearance = useTabClearance();
  // Deferred, so that a typed letter or a tapped chip shows before the cards are drawn.
  const query = useDeferredValue(useSelector(selectQuery));
  const results = useDeferredValue(useSelector((state) => selectBrowseResults(state, query)));
  const isFiltered = useDeferredValue(useSelector((state) => selectActiveCount(state) > 0));
  // Any new search or filter hides them again.
  const [revealedIn, setRevealedIn] = useState(null);
  const isRevealed = revealedIn === results;
  const { found, near, hidden, search } = results;
  const summaries = found.length > 0 ? found : near;
  const isUnnarrowed = !search && !isFiltered;

  const header = (
    <>
      <BrowseControls />
      <View style={!isUnnarrowed && styles.hidden}>
        {dinner.length > 0 ? <TodaysDinner meals={dinner} /> : <Invitation />}
        <Kitchens />
      </View>
      <ResultsLine count={found.length} isSearching={Boolean(search)} />
      {found.length === 0 && <NoMatches results={results} />}
    </>
  );

  const divider = hidden.length > 0 && (
    <UnfitHeading count={hidden.length} followsCards={summaries.length > 0}>
      <TextButton
        label={isRevealed ? "Hide" : "Show"}
        spokenLabel={`${isRevealed ? "Hide" : "Show"} recipes that don't fit`}
        onPress={() => setRevealedIn(isRevealed ? null : results)}
        style={styles.reveal}
      />
    </UnfitHeading>
  );

  return (
    <Page>
      <RecipeGrid
        ref={grid}
        summaries={summaries}
        divider={divider}
        more={isRevealed ? hidden : []}
        scrollsToMore={isRevealed}
        search={search}
        header={header}
        aheadAtTop={isUnnarrowed ? EXTRAS_HEIGHT : 0}
        clearance={clearance}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  reveal: { justifyContent: "flex-end" },
});

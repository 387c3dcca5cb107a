import { useScrollToTop } from "@react-navigation/native";
import { useDeferredValue, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Page from "../../components/layout/Page";
import { useTabClearance } from "../../components/layout/useTabClearance";
import { selectActiveCount, selectFindings } from "../../store/browse";
import { selectTodaysDinner } from "../../store/plan";
import { motionMs } from "../../theme/motion";
import RecipeGrid from "../shared/finding/RecipeGrid";
import TodaysDinner from "../shared/plan/TodaysDinner";
import BrowseControls from "./BrowseControls";
import Invitation from "./Invitation";
import Kitchens from "./Kitchens";
import NoMatches from "./NoMatches";
import ResultsLine from "./ResultsLine";
import UnfitHeading from "./UnfitHeading";

export default function BrowseScreen() {
  const grid = useRef(null);
  useScrollToTop(grid);
  const dinner = useSelector(selectTodaysDinner);
  const clearance = useTabClearance();
  // Deferred, so that a typed letter or a tapped chip shows before the cards are drawn.
  const findings = useDeferredValue(useSelector(selectFindings));
  const isFiltered = useDeferredValue(useSelector((state) => selectActiveCount(state) > 0));
  // Any new search or filter hides them again.
  const [revealedIn, setRevealedIn] = useState(null);
  const isRevealed = revealedIn === findings;
  const { found, near, hidden, search } = findings;
  const summaries = found.length > 0 ? found : near;

  useEffect(() => {
    if (!isRevealed || summaries.length === 0) return;
    // Their heading was the last row, so they have appeared below the screen.
    grid.current.scrollToIndex({
      index: summaries.length,
      viewPosition: 0.35,
      animated: motionMs(1) > 0,
    });
  }, [isRevealed, summaries]);

  const header = (
    <>
      <BrowseControls />
      {!search && !isFiltered && (
        <>
          {dinner.length > 0 ? <TodaysDinner meals={dinner} /> : <Invitation />}
          <Kitchens />
        </>
      )}
      <ResultsLine count={found.length} isSearching={Boolean(search)} />
      {found.length === 0 && <NoMatches findings={findings} />}
    </>
  );

  const divider = hidden.length > 0 && (
    <UnfitHeading count={hidden.length} followsCards={summaries.length > 0}>
      <TextButton
        label={isRevealed ? "Hide" : "Show"}
        spokenLabel={`${isRevealed ? "Hide" : "Show"} recipes that don't fit`}
        onPress={() => setRevealedIn(isRevealed ? null : findings)}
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
        search={search}
        header={header}
        clearance={clearance}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  reveal: { justifyContent: "flex-end" },
});

import { useSelector } from "react-redux";
import Page from "../../components/layout/Page";
import { useTabClearance } from "../../components/layout/useTabClearance";
import { selectResults } from "../../store/browse";
import RecipeGrid from "../shared/finding/RecipeGrid";
import BrowseControls from "./BrowseControls";
import NoMatches from "./NoMatches";

export default function BrowseScreen() {
  const results = useSelector(selectResults);
  const clearance = useTabClearance();
  return (
    <Page>
      <RecipeGrid
        results={results}
        header={<BrowseControls />}
        whenEmpty={<NoMatches />}
        clearance={clearance}
      />
    </Page>
  );
}

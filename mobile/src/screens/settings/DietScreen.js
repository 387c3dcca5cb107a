import { useDispatch, useSelector } from "react-redux";
import Labeled from "../../components/layout/Labeled";
import Text from "../../components/Text";
import { fits, fitsOnlyWithSwap } from "../../domain/household/fit";
import { countOf, withCommas } from "../../domain/wording";
import { selectCatalog } from "../../store/catalog";
import { changeDiet, selectEveryone, selectHouseholdDiets } from "../../store/household";
import AvoidChoices from "../shared/household/AvoidChoices";
import DietChoices from "../shared/household/DietChoices";
import SubPage from "../shared/routing/SubPage";

const countWhere = (matches) => (state) =>
  selectCatalog(state).summaries.filter((summary) => matches(summary, selectHouseholdDiets(state)))
    .length;

const selectFittingCount = countWhere(fits);
const selectSwapOnlyCount = countWhere(fitsOnlyWithSwap);

export default function DietScreen() {
  const dispatch = useDispatch();
  const everyone = useSelector(selectEveryone);
  const extras = useSelector(selectSwapOnlyCount);
  const fitting = useSelector(selectFittingCount);
  const { summaries } = useSelector(selectCatalog);
  return (
    <SubPage title="Household diet">
      <Text type="detail" tone="quiet">
        Browse and suggestions keep to this diet. Anywhere else, a recipe that conflicts with it
        says so.
      </Text>
      <Labeled label="Free of">
        <DietChoices
          diet={everyone}
          extras={extras}
          onChange={(change) => dispatch(changeDiet(null, change))}
        />
      </Labeled>
      <Labeled label="Ingredients to avoid">
        <AvoidChoices />
      </Labeled>
      <Text type="cardTitle" tone="accent" aria-live="polite">
        {withCommas(fitting)} of {countOf(summaries.length, "recipe")} fit your household.
      </Text>
    </SubPage>
  );
}

import SubPage from "../shared/routing/SubPage";
import Diets from "./Diets";
import DinnerLimits from "./DinnerLimits";
import UsualServings from "./UsualServings";

export default function HouseholdScreen() {
  return (
    <SubPage title="Household">
      <UsualServings />
      <Diets />
      <DinnerLimits />
    </SubPage>
  );
}

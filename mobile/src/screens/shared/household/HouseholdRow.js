import { countOf } from "@arrowroot/recipe-rules/wording";
import Users from "@lucide/icons/icons/users";
import { useSelector } from "react-redux";
import { dietLines } from "../../../domain/household/people";
import { selectHousehold, selectHouseholdDiets } from "../../../store/household/household";
import ScreenRow from "../routing/ScreenRow";

const MOST_DIETS = 2;

/** Sums up the household, and opens its screen. */
export default function HouseholdRow() {
  const { servings } = useSelector(selectHousehold);
  const diets = useSelector(selectHouseholdDiets);
  const dietFacts = diets.length > MOST_DIETS ? [countOf(diets.length, "diet")] : dietLines(diets);
  const facts = [servings && countOf(servings, "serving"), ...dietFacts].filter(Boolean);
  return (
    <ScreenRow
      screen="Household"
      icon={Users}
      label="Household"
      detail={facts.join(" · ") || "Servings, allergies and diets"}
    />
  );
}

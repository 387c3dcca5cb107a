import Users from "lucide-react-native/icons/users";
import { useSelector } from "react-redux";
import { selectDietChips } from "../../store/browse";
import ScreenRow from "../shared/routing/ScreenRow";

export default function DietRow() {
  const labels = useSelector(selectDietChips).map(({ label }) => label);
  return (
    <ScreenRow
      screen="Diet"
      icon={Users}
      label="Household diet"
      detail={labels.join(" · ") || "No restrictions"}
    />
  );
}

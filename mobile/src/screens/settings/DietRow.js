import Users from "lucide-react-native/icons/users";
import { useSelector } from "react-redux";
import { dietText } from "../../domain/household/diet";
import { selectEveryone } from "../../store/household";
import ScreenRow from "../shared/routing/ScreenRow";

export default function DietRow() {
  const everyone = useSelector(selectEveryone);
  return (
    <ScreenRow screen="Diet" icon={Users} label="Household diet" detail={dietText(everyone)} />
  );
}

import ChefHat from "lucide-react-native/icons/chef-hat";
import Chip from "../../../components/controls/Chip";
import { useStartCooking } from "../cooking/useStartCooking";

export default function StartCookingButton({ meals, hasIcon = true }) {
  const startCooking = useStartCooking();
  return (
    <Chip
      isOn
      label="Start cooking"
      icon={hasIcon ? ChefHat : null}
      onPress={() => startCooking(meals)}
    />
  );
}

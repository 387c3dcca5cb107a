import { useNavigation } from "@react-navigation/native";
import { createSharedState } from "../../../components/sharedState";

export const lastOpenedId = createSharedState(null);

/** Gives `openDish(recipeId)`. All dishes share one screen, so Back leaves them all. */
export function useOpenDish() {
  const navigation = useNavigation();
  return (id) => {
    lastOpenedId.set(id);
    navigation.navigate("Cook", { id }, { pop: true });
  };
}

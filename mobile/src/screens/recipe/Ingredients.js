import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import SwapSwitch from "../../components/controls/SwapSwitch";
import Notice from "../../components/Notice";
import IngredientList from "../../components/recipe/IngredientList";
import Text from "../../components/Text";
import { ingredientLines } from "../../domain/catalog/recipeView";
import { isSwap, isSwappable } from "../../domain/catalog/swaps";
import { containsText } from "../../domain/household/badges";
import { swapToOffer } from "../../domain/household/choice";
import { selectDiets } from "../../store/household";
import { SPACE } from "../../theme/metrics";

export default function Ingredients({ recipe, choice, units, onChoose }) {
  const diets = useSelector(selectDiets);
  return (
    <View style={styles.section}>
      <Text type="section" heading={2}>
        Ingredients
      </Text>
      {isSwappable(recipe) && (
        <SwapSwitch
          label="Use non-dairy swap"
          isOn={isSwap(recipe, choice.fat)}
          onChange={(isOn) => onChoose({ fat: isOn ? swapToOffer(recipe, diets) : null })}
        />
      )}
      <IngredientList label="Ingredients" lines={ingredientLines(recipe, choice, units)} />
      <Text type="smallBold" tone="quiet">
        {containsText(recipe, choice.fat)}
      </Text>
      {recipe.cautions?.map((caution) => (
        <Notice key={caution} icon={Info} message={caution} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.snug },
});

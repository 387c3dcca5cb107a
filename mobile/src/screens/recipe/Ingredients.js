import { containsText } from "@arrowroot/recipe-rules/dish/claimWords";
import { footnotes } from "@arrowroot/recipe-rules/dish/recipeView";
import Info from "@lucide/icons/icons/info";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Segments from "../../components/controls/Segments";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import Wrap from "../../components/layout/Wrap";
import Notice from "../../components/Notice";
import View from "../../components/primitives/View";
import IngredientList from "../../components/recipe/IngredientList";
import Text from "../../components/Text";
import { markedLines } from "../../domain/household/markedLines";
import { selectDiets } from "../../store/household/household";
import { SPACE } from "../../theme/metrics";
import FatChoice from "../shared/plan/FatChoice";
import ServingSegments from "../shared/plan/ServingSegments";
import { UNIT_OPTIONS } from "../shared/unitOptions";
import StandIns from "./StandIns";
import { useRecipeLinks } from "./useRecipeLinks";

const UNITS_WIDTH = 132;

const renderStandIns = (line) =>
  (line.standIns.length > 0 || line.standInNote) && <StandIns line={line} />;

export default function Ingredients({ recipe, choice, units, onChoose, onUnits }) {
  const { textScale } = useBreakpoints();
  const diets = useSelector(selectDiets);
  const lines = useRecipeLinks(recipe, markedLines(recipe, choice, units, diets));
  return (
    <View style={styles.section}>
      <View style={styles.tight}>
        <Wrap>
          <View style={styles.title}>
            <Text type="section" heading={2}>
              Ingredients
            </Text>
            {recipe.servingNote && (
              <Text type="small" tone="quiet">
                {recipe.servingNote}
              </Text>
            )}
          </View>
          <Segments
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={onUnits}
            style={{ width: UNITS_WIDTH * textScale, maxWidth: "100%" }}
          />
        </Wrap>
        <ServingSegments
          sizes={recipe.servingOptions}
          value={choice.servings}
          onChange={(servings) => onChoose({ servings })}
        />
      </View>
      <FatChoice summary={recipe} value={choice.fat} onChange={(fat) => onChoose({ fat })} />
      <IngredientList label="Ingredients" lines={lines} renderControl={renderStandIns} />
      <View style={[styles.tight, styles.smallPrint]}>
        <Text type="smallBold">{containsText(recipe, choice.fat)}</Text>
        {footnotes(recipe, lines, units).map((footnote) => (
          <Text key={footnote} type="small" tone="quiet">
            {footnote}
          </Text>
        ))}
      </View>
      {recipe.cautions?.map((caution) => (
        <Notice key={caution} icon={Info} message={caution} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  tight: { gap: SPACE.xs },
  title: { flexGrow: 1, flexBasis: "50%" },
  smallPrint: { paddingVertical: SPACE.xs },
});

import { COOKER_LABEL, sizeCaveat, stepText } from "@arrowroot/recipe-rules/dish/recipeView";
import CookingPot from "@lucide/icons/icons/cooking-pot";
import Scale from "@lucide/icons/icons/scale";
import MenuRow from "../../components/controls/MenuRow";
import Card from "../../components/layout/Card";
import Notice from "../../components/Notice";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { themedStyles } from "../../theme/appearance";
import { disc, SPACE } from "../../theme/metrics";

export default function Steps({ recipe, choice, units }) {
  const styles = useStyles();
  const caveat = sizeCaveat(recipe, choice);
  return (
    <View style={styles.section}>
      <Text type="section" heading={2}>
        Steps
      </Text>
      {caveat && <Notice tone="secondary" icon={Scale} message={caveat} />}
      <View role="list" aria-label="Steps" style={styles.section}>
        {recipe.steps.map((step, index) => (
          <View key={index} role="listitem" accessible style={styles.step}>
            <View style={styles.number}>
              <Text type="cardTitle" tone="onAccentFill" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.words}>{stepText(step, choice, units)}</Text>
          </View>
        ))}
      </View>
      {recipe.cookerNote && (
        <Card>
          <MenuRow icon={CookingPot} label={COOKER_LABEL} detail={recipe.cookerNote} />
        </Card>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: SPACE.md },
  step: { flexDirection: "row", gap: SPACE.snug },
  number: { ...disc(30), backgroundColor: palette.accentFill },
  words: { flex: 1, paddingTop: 3 },
}));

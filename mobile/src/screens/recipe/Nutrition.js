import { omit } from "@arrowroot/recipe-rules/collections";
import {
  NUTRIENT_LABELS,
  NUTRITION_SOURCE,
  nutritionOf,
} from "@arrowroot/recipe-rules/dish/nutrition";
import { StyleSheet } from "react-native";
import Badge from "../../components/Badge";
import Card from "../../components/layout/Card";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { usePalette } from "../../theme/appearance";
import { disc, row, SPACE } from "../../theme/metrics";
import EnergyRing from "./EnergyRing";

const ROWS = Object.entries(omit(NUTRIENT_LABELS, ["energy"]));
const TONES = { protein: "accentFill", fat: "fatFill", carbohydrate: "starchFill" };
const LEAST_LIST_WIDTH = 128;

export default function Nutrition({ recipe, choice }) {
  const palette = usePalette();
  const { textScale } = useBreakpoints();
  const nutrition = nutritionOf(recipe, choice);
  if (!nutrition) return null;
  const { figures, energySources, basis, omission } = nutrition;
  const parts = energySources.map(({ name, share }) => ({ share, tone: TONES[name] }));

  return (
    <View role="group" aria-label="Nutrition" style={styles.section}>
      <View>
        <View style={styles.title}>
          <Text type="section" heading={2}>
            Nutrition
          </Text>
          <Badge label="Estimate" tone="quiet" />
        </View>
        <Text type="small" tone="quiet">
          {basis}
        </Text>
      </View>
      <Card padded style={styles.card}>
        <EnergyRing energy={figures.energy} parts={parts} />
        <View role="list" style={[styles.list, { flexBasis: LEAST_LIST_WIDTH * textScale }]}>
          {ROWS.map(([name, label]) => (
            <View key={name} role="listitem" accessible style={styles.row}>
              <View style={[styles.dot, { backgroundColor: palette[TONES[name]] }]} />
              <Text type="detail" tone={name === "fiber" ? "quiet" : "text"} style={styles.label}>
                {`${label} `}
              </Text>
              <Text type="cardTitle">{`${figures[name].number} ${figures[name].unit}`}</Text>
            </View>
          ))}
        </View>
      </Card>
      <Text type="small" tone="quiet">
        {[NUTRITION_SOURCE, omission].filter(Boolean).join(" ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  title: { ...row(SPACE.sm), flexWrap: "wrap" },
  card: { ...row(SPACE.md), flexWrap: "wrap", justifyContent: "space-evenly" },
  list: { flexGrow: 1, maxWidth: 320, gap: 5 },
  row: row(6),
  dot: disc(9),
  label: { flex: 1 },
});

import { countOf, withCommas } from "@arrowroot/recipe-rules/wording";
import ShieldCheck from "@lucide/icons/icons/shield-check";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Icon from "../../components/Icon";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { fits } from "../../domain/household/fit";
import { selectCatalog } from "../../store/catalog/catalog";
import { row, SPACE } from "../../theme/metrics";

/** "112 of 174 recipes fit everyone" */
export default function FitCount({ diets, whom }) {
  const { summaries, isMissing } = useSelector(selectCatalog);
  if (isMissing) return null;

  const count = summaries.filter((summary) => fits(summary, diets)).length;
  const tone = count > 0 ? "accent" : "warning";
  const verb = count === 1 ? "fits" : "fit";
  return (
    <View style={styles.line}>
      <Icon icon={ShieldCheck} size={17} tone={tone} />
      <Text type="smallBold" tone={tone} aria-live="polite">
        {`${withCommas(count)} of ${countOf(summaries.length, "recipe")} ${verb} ${whom}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...row(SPACE.sm), marginTop: SPACE.xs },
});

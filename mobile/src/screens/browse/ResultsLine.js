import { countOf, withCommas } from "@arrowroot/recipe-rules/wording";
import ChevronDown from "@lucide/icons/icons/chevron-down";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import { useMenu } from "../../components/overlays/useMenu";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { orderLabels } from "../../domain/finding/order";
import { selectCatalog } from "../../store/catalog/catalog";
import { orderChosen, selectOrder } from "../../store/finding/browse";
import { row, SPACE } from "../../theme/metrics";

export default function ResultsLine({ count, isSearching }) {
  const dispatch = useDispatch();
  const showMenu = useMenu();
  const total = useSelector((state) => selectCatalog(state).summaries.length);
  const order = useSelector(selectOrder);
  const labels = orderLabels(isSearching);

  function chooseOrder() {
    const items = Object.entries(labels).map(([each, label]) => ({
      label,
      isChosen: each === order,
      onPress: () => dispatch(orderChosen(each)),
    }));
    showMenu({ title: "Order", items });
  }

  return (
    <View style={styles.line}>
      <Text type="small" tone="quiet" aria-live="polite">
        <Text type="smallBold">{withCommas(count)}</Text> of {countOf(total, "recipe")}
      </Text>
      <TextButton
        type="smallBold"
        label={labels[order]}
        spokenLabel={`Order: ${labels[order]}`}
        endIcon={ChevronDown}
        onPress={chooseOrder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...row(0),
    columnGap: SPACE.sm,
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: -2,
    marginBottom: -6,
  },
});

import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import { useMenu } from "../../components/overlays/useMenu";
import Text from "../../components/Text";
import { ORDER_LABELS } from "../../domain/finding/filters";
import { countOf, withCommas } from "../../domain/wording";
import { orderChosen, selectOrder, selectResults } from "../../store/browse";
import { selectCatalog } from "../../store/catalog";
import { row, SPACE } from "../../theme/metrics";

export default function ResultsLine() {
  const dispatch = useDispatch();
  const showMenu = useMenu();
  const found = useSelector((state) => selectResults(state).length);
  const total = useSelector((state) => selectCatalog(state).summaries.length);
  const order = useSelector(selectOrder);

  function chooseOrder() {
    const items = Object.entries(ORDER_LABELS).map(([each, label]) => ({
      label,
      isChosen: each === order,
      onPress: () => dispatch(orderChosen(each)),
    }));
    showMenu({ title: "Order", items });
  }

  return (
    <View style={styles.line}>
      <Text type="small" tone="quiet" aria-live="polite">
        <Text type="smallBold">{withCommas(found)}</Text> of {countOf(total, "recipe")}
      </Text>
      <TextButton
        type="smallBold"
        label={ORDER_LABELS[order]}
        spokenLabel={`Order: ${ORDER_LABELS[order]}`}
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

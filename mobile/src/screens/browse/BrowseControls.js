import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import SearchBox from "../../components/inputs/SearchBox";
import PageTitle from "../../components/layout/PageTitle";
import { usePresent } from "../../components/overlays/overlayContext";
import Text from "../../components/Text";
import { queryTyped, selectActiveCount, selectQuery } from "../../store/browse";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import FilterSheet from "./FilterSheet";
import QuickChips from "./QuickChips";
import ResultsLine from "./ResultsLine";

export default function BrowseControls() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const present = usePresent();
  const query = useSelector(selectQuery);
  const activeCount = useSelector(selectActiveCount);

  return (
    <View>
      <PageTitle eyebrow="Arrowroot" title="Grain-free recipes" />
      <View style={styles.searchRow}>
        <SearchBox
          label="Search recipes or ingredients"
          value={query}
          onChangeText={(text) => dispatch(queryTyped(text))}
          style={styles.search}
        />
        <Touchable
          label={activeCount > 0 ? `Filters, ${activeCount} active` : "Filters"}
          onPress={() => present(FilterSheet)}
          style={styles.filters}
        >
          <Icon icon={SlidersHorizontal} tone="onAccentFill" />
          {activeCount > 0 && (
            <Text type="cardTitle" tone="onAccentFill">
              {activeCount}
            </Text>
          )}
        </Touchable>
      </View>
      <QuickChips />
      <ResultsLine />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  searchRow: { ...row(SPACE.sm), marginBottom: 6 },
  search: { flex: 1 },
  filters: {
    ...row(6),
    alignSelf: "stretch",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.accentFill,
  },
}));

import SlidersHorizontal from "@lucide/icons/icons/sliders-horizontal";
import Star from "@lucide/icons/icons/star";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import SearchBox from "../../components/inputs/SearchBox";
import PageTitle from "../../components/layout/PageTitle";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import { usePresent } from "../../components/overlays/overlayContext";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { prepareSearch } from "../../domain/finding/search";
import { selectCatalog } from "../../store/catalog/catalog";
import { queryTyped, selectActiveCount, selectQuery } from "../../store/finding/browse";
import { selectTodaysDinner } from "../../store/plan/planSelectors";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import HouseholdChip from "../shared/household/HouseholdChip";
import { useGoTo } from "../shared/routing/useGoTo";
import ActiveFilters from "./ActiveFilters";
import CourseChips from "./CourseChips";
import FilterSheet from "./FilterSheet";

const CARET_SHOWS_MS = 50;

export default function BrowseControls() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const present = usePresent();
  const { isCramped } = useBreakpoints();
  const query = useSelector(selectQuery);
  const { summaries } = useSelector(selectCatalog);
  const activeCount = useSelector(selectActiveCount);
  // With a dinner to cook, the screen's green button is Start cooking.
  const isQuiet = useSelector((state) => selectTodaysDinner(state).length > 0);
  const tone = isQuiet ? "accent" : "onAccentFill";

  return (
    <View>
      <PageTitle eyebrow="Arrowroot" title="Grain-free recipes">
        <View style={isCramped && styles.closeToTitle}>
          <RoundButton
            label="Favorites"
            icon={Star}
            tone="star"
            onPress={() => goTo.screen("Favorites")}
          />
        </View>
      </PageTitle>
      <View style={styles.searchRow}>
        <SearchBox
          label="Search recipes or ingredients"
          placeholder={isCramped ? "Recipe or ingredient" : undefined}
          value={query}
          onChangeText={(text) => dispatch(queryTyped(text))}
          onFocus={() => setTimeout(() => prepareSearch(summaries), CARET_SHOWS_MS)}
          style={styles.search}
        />
        <Touchable
          label={activeCount > 0 ? `Filters, ${activeCount} active` : "Filters"}
          onPress={() => present(FilterSheet, { onOpenHousehold: () => goTo.screen("Household") })}
          style={[styles.filters, isQuiet && styles.quiet]}
        >
          <Icon icon={SlidersHorizontal} tone={tone} />
          {activeCount > 0 && (
            <Text type="cardTitle" tone={tone}>
              {activeCount}
            </Text>
          )}
        </Touchable>
      </View>
      <CourseChips>
        <HouseholdChip />
      </CourseChips>
      <ActiveFilters />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  closeToTitle: { marginLeft: -SPACE.sm, marginRight: -6 },
  searchRow: { ...row(SPACE.sm), marginBottom: 6 },
  search: { flex: 1 },
  filters: {
    ...row(6),
    alignSelf: "stretch",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.accentFill,
  },
  quiet: { backgroundColor: palette.accentTint },
}));

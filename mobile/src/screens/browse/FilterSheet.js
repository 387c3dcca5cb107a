import { COURSES, NAMED_SEASONS } from "@arrowroot/recipe-rules/vocabulary";
import { countOf } from "@arrowroot/recipe-rules/wording";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import ChipChoices from "../../components/controls/ChipChoices";
import Segments from "../../components/controls/Segments";
import Labeled from "../../components/layout/Labeled";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";
import Text from "../../components/Text";
import Unhurried from "../../components/Unhurried";
import { SWITCH_LABELS } from "../../domain/finding/filterChips";
import { TIME_LIMITS } from "../../domain/finding/filters";
import { selectCatalog } from "../../store/catalog/catalog";
import {
  filtersChanged,
  selectActiveCount,
  selectFilters,
  selectFoundRecipes,
} from "../../store/finding/browse";
import { motionMs, SLIDE_MS } from "../../theme/motion";
import ClearFilters from "./ClearFilters";
import FreeOfFilters from "./FreeOfFilters";
import HouseholdSummary from "./HouseholdSummary";

const TIME_OPTIONS = [...TIME_LIMITS.map((minutes) => [minutes, `${minutes} min`]), [null, "Any"]];
const SWITCHES = Object.keys(SWITCH_LABELS);

const switchesFrom = (chosen) =>
  Object.fromEntries(SWITCHES.map((field) => [field, chosen.includes(field)]));

export default function FilterSheet({ onOpenHousehold }) {
  const dispatch = useDispatch();
  const close = useClose();
  const filters = useSelector(selectFilters);
  const activeCount = useSelector(selectActiveCount);
  const found = useSelector((state) => selectFoundRecipes(state).length);
  const { authors } = useSelector(selectCatalog);
  const change = (fields) => dispatch(filtersChanged(fields));

  return (
    <Sheet
      tall
      title="Filters"
      subtitle={`${activeCount} active`}
      action={<ClearFilters />}
      footer={<Button label={`Show ${countOf(found, "recipe")}`} onPress={close} />}
    >
      <HouseholdSummary onOpen={onOpenHousehold} />
      <FreeOfFilters />
      <Labeled label="Course">
        <ChipChoices
          values={COURSES}
          chosen={filters.courses}
          onChange={(courses) => change({ courses })}
        />
      </Labeled>
      <Labeled label="Total time">
        <Segments
          label="Maximum total time"
          options={TIME_OPTIONS}
          value={filters.maxMinutes}
          onChange={(maxMinutes) => change({ maxMinutes })}
        />
      </Labeled>
      <Unhurried afterMs={motionMs(SLIDE_MS)}>
        <Labeled label="Season">
          <ChipChoices
            values={NAMED_SEASONS}
            chosen={filters.seasons}
            onChange={(seasons) => change({ seasons })}
          />
        </Labeled>
        <Labeled label="Only">
          <ChipChoices
            values={SWITCHES}
            chosen={SWITCHES.filter((field) => filters[field])}
            labelOf={(field) => SWITCH_LABELS[field]}
            onChange={(chosen) => change(switchesFrom(chosen))}
          />
          <Text type="small" tone="quiet">
            Portable: travels well in a lunchbox or a jar.
          </Text>
        </Labeled>
        <Labeled label="Author">
          <ChipChoices
            values={authors.map(({ id }) => id)}
            chosen={filters.authorIds}
            labelOf={(authorId) => authors.find(({ id }) => id === authorId).displayName}
            onChange={(authorIds) => change({ authorIds })}
          />
        </Labeled>
      </Unhurried>
    </Sheet>
  );
}

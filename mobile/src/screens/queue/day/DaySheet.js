import ArrowLeftRight from "@lucide/icons/icons/arrow-left-right";
import PencilLine from "@lucide/icons/icons/pencil-line";
import Refrigerator from "@lucide/icons/icons/refrigerator";
import { useDeferredValue, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/controls/Button";
import Chip from "../../../components/controls/Chip";
import SearchBox from "../../../components/inputs/SearchBox";
import SheetInput from "../../../components/inputs/SheetInput";
import Wrap from "../../../components/layout/Wrap";
import { useClose, usePresent } from "../../../components/overlays/overlayContext";
import Sheet from "../../../components/overlays/Sheet";
import View from "../../../components/primitives/View";
import { dayPhrase, dayTitle } from "../../../domain/plan/dayText";
import { entriesOn } from "../../../domain/plan/entries";
import { queueDishes, swapDays } from "../../../store/plan/planActions";
import { selectQueue } from "../../../store/plan/queue";
import { selectToday } from "../../../store/today";
import { SPACE } from "../../../theme/metrics";
import DayPickerSheet from "../../shared/plan/DayPickerSheet";
import { useLeftovers } from "../../shared/plan/useLeftovers";
import { usePlanChange } from "../../shared/plan/usePlanChange";
import DayOffers from "./DayOffers";
import HeadStarts from "./HeadStarts";
import PlannedEntries from "./PlannedEntries";
import PlanNoteSheet from "./PlanNoteSheet";

/** What one day holds, and what it could. May close with `{recipeId}` to open or `{meals}` to cook. */
export default function DaySheet({ day }) {
  const close = useClose();
  const present = usePresent();
  const changePlan = usePlanChange();
  const addLeftovers = useLeftovers();
  const today = useSelector(selectToday);
  const entries = entriesOn(useSelector(selectQueue), day);
  const [query, setQuery] = useState("");
  const [showsLeftovers, setShowsLeftovers] = useState(false);
  const settledQuery = useDeferredValue(query);

  function plan({ dish, cooking }) {
    Keyboard.dismiss();
    setQuery("");
    setShowsLeftovers(false);
    if (cooking) addLeftovers(cooking, day);
    else changePlan(queueDishes([dish]), `Planned for ${dayPhrase(day, today)}`);
  }

  async function swap() {
    const other = await present(DayPickerSheet, {
      title: "Swap with",
      subtitle: dayTitle(day),
      isTaken: (each) => each === day,
    });
    if (!other) return;
    close();
    changePlan(
      swapDays(day, other),
      `Swapped ${dayPhrase(day, today)} and ${dayPhrase(other, today)}`,
    );
  }

  return (
    <Sheet
      tall
      title={dayTitle(day)}
      footer={entries.length > 0 && <Button label="Done" onPress={() => close()} />}
    >
      <HeadStarts day={day} />
      {entries.length > 0 && (
        <PlannedEntries
          entries={entries}
          onOpenRecipe={(recipeId) => close({ recipeId })}
          onCook={(meals) => close({ meals })}
        />
      )}
      <View style={styles.ways}>
        <SearchBox
          as={SheetInput}
          label="Search all recipes"
          value={query}
          onChangeText={setQuery}
        />
        <Wrap>
          <Chip
            small
            label="Leftovers"
            icon={Refrigerator}
            isOn={showsLeftovers}
            aria-expanded={showsLeftovers}
            onPress={() => setShowsLeftovers(!showsLeftovers)}
          />
          <Chip
            small
            label="Add a note"
            icon={PencilLine}
            onPress={() => present(PlanNoteSheet, { note: { day } })}
          />
          {entries.length > 0 && (
            <Chip small label="Swap days" icon={ArrowLeftRight} onPress={swap} />
          )}
        </Wrap>
      </View>
      <DayOffers
        key={entries.length}
        day={day}
        query={settledQuery.trim()}
        showsLeftovers={showsLeftovers}
        onPlan={plan}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ways: { gap: SPACE.xs },
});

import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useDeferredValue, useState } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/controls/Button";
import Chip from "../../../components/controls/Chip";
import SearchBox from "../../../components/inputs/SearchBox";
import SheetInput from "../../../components/inputs/SheetInput";
import Wrap from "../../../components/layout/Wrap";
import { useClose, usePresent } from "../../../components/overlays/overlayContext";
import Sheet from "../../../components/overlays/Sheet";
import { dayPhrase, dayTitle } from "../../../domain/plan/dayText";
import { entriesOn } from "../../../domain/plan/entries";
import { swapDays } from "../../../store/planning";
import { selectQueue } from "../../../store/queue";
import { selectToday } from "../../../store/today";
import DayPickerSheet from "../../shared/plan/DayPickerSheet";
import { usePlanChange } from "../../shared/plan/usePlanChange";
import DayOffers from "./DayOffers";
import PlannedEntries from "./PlannedEntries";
import PlanNoteSheet from "./PlanNoteSheet";

/** What one day holds, and what it could. Closes with the id of a recipe to open, if any. */
export default function DaySheet({ day }) {
  const close = useClose();
  const present = usePresent();
  const changePlan = usePlanChange();
  const today = useSelector(selectToday);
  const entries = entriesOn(useSelector(selectQueue), day);
  const [query, setQuery] = useState("");
  const settledQuery = useDeferredValue(query);

  function plan(thunk) {
    Keyboard.dismiss();
    setQuery("");
    changePlan(thunk, `Planned for ${dayPhrase(day, today)}`);
  }

  async function swap() {
    const other = await present(DayPickerSheet, {
      title: "Swap with",
      subtitle: dayTitle(day),
      takenDays: [day],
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
      footer={entries.length > 0 && <Button label="Done" onPress={close} />}
    >
      {entries.length > 0 && <PlannedEntries entries={entries} onOpenRecipe={close} />}
      <Wrap>
        <Chip
          label="Type a line"
          icon={PencilLine}
          onPress={() => present(PlanNoteSheet, { note: { day } })}
        />
        {entries.length > 0 && <Chip label="Swap days" icon={ArrowLeftRight} onPress={swap} />}
      </Wrap>
      <SearchBox as={SheetInput} label="Search all recipes" value={query} onChangeText={setQuery} />
      <DayOffers key={entries.length} day={day} query={settledQuery.trim()} onPlan={plan} />
    </Sheet>
  );
}

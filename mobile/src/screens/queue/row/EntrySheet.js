import { useDispatch, useSelector } from "react-redux";
import Segments from "../../../components/controls/Segments";
import MenuSheet from "../../../components/overlays/MenuSheet";
import { recipeSummaryIn } from "../../../domain/catalog/catalog";
import { dayTitle } from "../../../domain/plan/dayText";
import { isMeal, isToTry } from "../../../domain/plan/entries";
import { mealtimeOf, MEALTIMES } from "../../../domain/plan/mealtimes";
import { entryTitle } from "../../../domain/plan/planText";
import { selectCatalog } from "../../../store/catalog";
import { entryEdited, selectEntry } from "../../../store/queue";
import MealChoices from "./MealChoices";

const MEALTIME_OPTIONS = Object.entries(MEALTIMES);

/** An entry's choices, which are saved at once, over a menu. Closes with the item that was tapped. */
export default function EntrySheet({ entry: opened, items }) {
  const dispatch = useDispatch();
  const catalog = useSelector(selectCatalog);
  const entry = useSelector((state) => selectEntry(state, opened.id)) ?? opened;
  const summary = recipeSummaryIn(catalog, entry.recipeId);

  return (
    <MenuSheet
      title={entryTitle(entry, catalog)}
      subtitle={isToTry(entry) ? null : dayTitle(entry.day)}
      items={items}
    >
      {isMeal(entry) && summary && <MealChoices summary={summary} />}
      {!isToTry(entry) && (
        <Segments
          label="Meal"
          options={MEALTIME_OPTIONS}
          value={mealtimeOf(entry, summary)}
          onChange={(mealtime) => dispatch(entryEdited({ id: entry.id, mealtime }))}
        />
      )}
    </MenuSheet>
  );
}

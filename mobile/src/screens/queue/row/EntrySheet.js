import { useDispatch, useSelector } from "react-redux";
import Chip from "../../../components/controls/Chip";
import Wrap from "../../../components/layout/Wrap";
import MenuSheet from "../../../components/overlays/MenuSheet";
import View from "../../../components/primitives/View";
import { recipeSummaryIn } from "../../../domain/catalog/catalog";
import { dayTitle } from "../../../domain/plan/dayText";
import { isMeal, isToTry } from "../../../domain/plan/entries";
import { mealtimeOf, MEALTIMES } from "../../../domain/plan/mealtimes";
import { entryTitle } from "../../../domain/plan/planText";
import { selectCatalog } from "../../../store/catalog/catalog";
import { entryEdited, selectEntry } from "../../../store/plan/queue";
import MealChoices from "./MealChoices";

// Apart from the sheet, whose frame is slow to render again.
function EntryChoices({ opened }) {
  const dispatch = useDispatch();
  const catalog = useSelector(selectCatalog);
  const entry = useSelector((state) => selectEntry(state, opened.id)) ?? opened;
  const summary = recipeSummaryIn(catalog, entry.recipeId);
  const chosen = mealtimeOf(entry, summary);

  return (
    <>
      {isMeal(entry) && summary && <MealChoices summary={summary} />}
      {!isToTry(entry) && (
        <View role="radiogroup" aria-label="Meal">
          <Wrap tight>
            {Object.entries(MEALTIMES).map(([mealtime, label]) => (
              <Chip
                key={mealtime}
                small
                role="radio"
                label={label}
                checked={mealtime === chosen}
                isOn={mealtime === chosen}
                onPress={() => dispatch(entryEdited({ id: entry.id, mealtime }))}
              />
            ))}
          </Wrap>
        </View>
      )}
    </>
  );
}

/** An entry's choices, which are saved at once, over a menu. Closes with the item that was tapped. */
export default function EntrySheet({ entry, items }) {
  return (
    <MenuSheet
      title={entryTitle(entry, useSelector(selectCatalog))}
      subtitle={isToTry(entry) ? null : dayTitle(entry.day)}
      items={items}
    >
      <EntryChoices opened={entry} />
    </MenuSheet>
  );
}

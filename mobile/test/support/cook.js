import { timersOnOffer } from "../../src/domain/cooking/timers";
import { avoidedByName } from "../../src/domain/household/avoiding";
import { BACKED_UP_KINDS } from "../../src/domain/records/recordKinds";
import { groupList, isRowChecked } from "../../src/domain/shopping/groups";
import { additionText } from "../../src/domain/shopping/listStatus";
import { mailText } from "../../src/domain/shopping/listText";
import { keptByName } from "../../src/domain/shopping/pantry";
import { rowText } from "../../src/domain/shopping/rowText";
import { selectRecipeSummary } from "../../src/store/catalog/catalog";
import { checkForUpdates } from "../../src/store/catalog/catalogUpdate";
import { goToStep, selectDish, startDish } from "../../src/store/cooking/cooking";
import { startTimer } from "../../src/store/cooking/timers";
import { changeDiet, saveDiet } from "../../src/store/household/dietActions";
import { selectEveryone, selectPeople } from "../../src/store/household/household";
import { queueDishes, removeEntries } from "../../src/store/plan/planActions";
import { selectAvailableMeals } from "../../src/store/plan/planSelectors";
import { selectQueuedMeals } from "../../src/store/plan/queue";
import { addFavorite } from "../../src/store/records/favorites";
import { saveMeal } from "../../src/store/records/history";
import { saveNote, selectNote } from "../../src/store/records/notes";
import { selectRecipeSnapshot } from "../../src/store/records/recipeChanges";
import { dispatchAndSave } from "../../src/store/records/saving";
import { keepAtHome, selectUnits, settingsChanged } from "../../src/store/settings";
import {
  addToList,
  addTypedItem,
  checkItems,
  removeItems,
  selectMealToList,
} from "../../src/store/shopping/listActions";
import { selectListWarnings } from "../../src/store/shopping/listWarnings";
import { selectListItems, selectListLayout } from "../../src/store/shopping/shopping";
import { readToday } from "../../src/store/today";
import { dietOf } from "../fixtures/diets";

const USUAL = { servings: 4, fat: null };

export const recipeIdsOf = (records) => records.map(({ recipeId }) => recipeId);

/** What a cook does and reads, without the screens. Each action resolves once it is stored. */
export function createCook({ dispatch, getState }) {
  const select = (selector, ...rest) => selector(getState(), ...rest);
  const about = (recipeId) => ({
    recipeId,
    recipeSnapshot: select(selectRecipeSnapshot, recipeId),
  });
  const groups = (view) =>
    groupList(select(selectListItems), { ...select(selectListLayout), view });

  function readRow(row) {
    const { amount, name, need, notes } = rowText(row, select(selectUnits));
    const food = amount ? `${amount} ${name}` : [name, need].filter(Boolean).join(", ");
    const beneath = [amount && need, ...notes].filter(Boolean).map((words) => `[${words}]`);
    return [isRowChecked(row) && "✓", food, ...beneath].filter(Boolean).join(" ");
  }

  const rowWith = (words, view = "aisle") =>
    groups(view)
      .flatMap((group) => group.rows)
      .find((row) => readRow(row).includes(words));
  const idsOf = (row) => row.items.map(({ id }) => id);

  const submitMeal = (meal) => dispatch(saveMeal(meal));

  /** The SaveResult, with what the cook is `told`. */
  async function listAndTell(wanted, options) {
    const before = getState().shopping;
    const result = await dispatch(addToList(wanted, options));
    return { ...result, told: additionText(wanted.length, before, getState().shopping) };
  }

  const cook = {
    dispatch,
    select,
    groups,
    rowWith,
    records: () => Object.fromEntries(BACKED_UP_KINDS.map((kind) => [kind, getState()[kind]])),

    favorite: (recipeId) => dispatch(addFavorite(recipeId)),
    note: (recipeId, text) =>
      dispatch(
        saveNote({ ...about(recipeId), originalText: select(selectNote, recipeId)?.text, text }),
      ),
    queue(recipeId, { day, mealtime, ...choice } = {}) {
      const summary = select(selectRecipeSummary, recipeId);
      return dispatch(queueDishes([{ summary, choice: { ...USUAL, ...choice }, day, mealtime }]));
    },
    meals: (recipeId) => select(selectQueuedMeals, recipeId),
    unqueue: (recipeId, options) => dispatch(removeEntries(cook.meals(recipeId), options)),
    markCooked(recipeId, fields) {
      const cookedOn = dispatch(readToday());
      return submitMeal({ ...about(recipeId), cookedOn, servings: 4, comment: "", ...fields });
    },
    editMeal: (fields) => submitMeal({ ...getState().history[0], ...fields }),
    list: (recipeId, choice, options) =>
      listAndTell([select(selectMealToList, recipeId, { ...USUAL, ...choice })], options),
    addAll: () => listAndTell(select(selectAvailableMeals)),
    type: (name, aisle = "Other") => dispatch(addTypedItem({ name, aisle })),
    tapRow(words, view) {
      const row = rowWith(words, view);
      return dispatch(checkItems(idsOf(row), !isRowChecked(row)));
    },
    removeRow: (words, view) => dispatch(removeItems(idsOf(rowWith(words, view)))),
    keep: (name, isKept) => dispatch(keepAtHome([keptByName(name)], isKept)),
    set: (settings) => dispatch(dispatchAndSave(settingsChanged(settings))),
    person: (name) => select(selectPeople).find((each) => each.name === name),
    addPerson: (name, diet) => dispatch(saveDiet(dietOf(), dietOf({ name, ...diet }))),
    /** Changes Everyone's diet, or that of the person with this `name`. Foods are given by name. */
    setDiet({ avoid, ...change }, name) {
      const diet = name ? cook.person(name) : select(selectEveryone);
      const edited = { ...diet, ...change, avoid: avoid?.map(avoidedByName) ?? diet.avoid };
      return dispatch(changeDiet(diet, edited));
    },
    async startCooking(recipeId, { step = 1, ...picked } = {}) {
      await dispatch(startDish(recipeId, picked));
      await dispatch(goToStep(recipeId, step));
    },
    /** The first timer of the step that the dish is at. */
    startTimer: (recipeId) => dispatch(startTimer(timersOnOffer(select(selectDish, recipeId))[0])),
    update: () => dispatch(checkForUpdates({ asked: true })),
    /** Makes a record of every kind about one recipe. */
    async useEverywhere(recipeId) {
      await cook.favorite(recipeId);
      await cook.note(recipeId, "Less salt.");
      await cook.queue(recipeId);
      await cook.markCooked(recipeId);
      await cook.list(recipeId);
    },

    rows: (view = "aisle") => groups(view).flatMap((group) => group.rows.map(readRow)),
    /** `[title, ...rows]` for each group. */
    sections: (view = "aisle") =>
      groups(view).map(({ title, rows }) => [title, ...rows.map(readRow)]),
    mail: (view = "aisle") =>
      mailText(groups(view), {
        view,
        units: select(selectUnits),
        warnings: select(selectListWarnings),
      }),
  };
  return cook;
}

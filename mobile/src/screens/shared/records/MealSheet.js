import { countOf } from "@arrowroot/recipe-rules/wording";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import DateInput from "../../../components/inputs/DateInput";
import InputFrame from "../../../components/inputs/InputFrame";
import SheetInput from "../../../components/inputs/SheetInput";
import TextBox from "../../../components/inputs/TextBox";
import FormSheet from "../../../components/overlays/FormSheet";
import { TEXT_LIMITS } from "../../../domain/records/textLimits";
import { saveMeal } from "../../../store/records/history";
import { selectRecipeSnapshot } from "../../../store/records/recipeChanges";
import { readToday, selectToday } from "../../../store/today";

/** The date and comment of a new or recorded meal. Closes with its SaveResult. */
export default function MealSheet({ title, meal }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const recipe =
    useSelector((state) => selectRecipeSnapshot(state, meal.recipeId)) ?? meal.recipeSnapshot;
  // Until a day is picked it is "today", whichever day that is at Save.
  const [pickedDay, setPickedDay] = useState(meal.cookedOn);
  const [comment, setComment] = useState(meal.comment);
  const [dateProblem, setDateProblem] = useState(null);

  function pickDay(day) {
    setPickedDay(day);
    setDateProblem(null);
  }

  async function save() {
    const cookedOn = pickedDay ?? dispatch(readToday());
    const result = await dispatch(saveMeal({ ...meal, cookedOn, comment }));
    setDateProblem(result.problems.cookedOn);
    return result;
  }

  return (
    <FormSheet
      title={title}
      subtitle={`${recipe.title} · ${countOf(meal.servings, "serving")}`}
      hasTypedText={
        comment.trim() !== meal.comment || (pickedDay ?? today) !== (meal.cookedOn ?? today)
      }
      onSave={save}
    >
      <InputFrame label="Date" problem={dateProblem}>
        <DateInput label="Date" day={pickedDay ?? today} onChange={pickDay} />
      </InputFrame>
      <TextBox
        as={SheetInput}
        label="Comment (optional)"
        placeholder="How did it turn out?"
        multiline
        limit={TEXT_LIMITS.comment}
        value={comment}
        onChangeText={setComment}
      />
    </FormSheet>
  );
}

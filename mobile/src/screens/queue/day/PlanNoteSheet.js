import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import Chip from "../../../components/controls/Chip";
import SheetInput from "../../../components/inputs/SheetInput";
import TextBox from "../../../components/inputs/TextBox";
import Wrap from "../../../components/layout/Wrap";
import FormSheet from "../../../components/overlays/FormSheet";
import { dayTitle } from "../../../domain/plan/dayText";
import { planNoteProblem, TEXT_LIMITS } from "../../../domain/records/textLimits";
import { savePlanNote } from "../../../store/plan/planActions";

const COMMON_LINES = ["Eating out", "From the freezer", "Away"];

/** Types a line on `note.day`, or rewrites the note if it has an id. */
export default function PlanNoteSheet({ note: { id, day, text: saved = "" } }) {
  const dispatch = useDispatch();
  const form = useRef(null);
  const field = useRef(null);
  const [text, setText] = useState(saved);
  const [wasTried, setTried] = useState(false);

  function save() {
    setTried(true);
    return dispatch(savePlanNote({ id, day, text }));
  }

  return (
    <FormSheet
      ref={form}
      title={id ? "Edit note" : "Add a note"}
      subtitle={dayTitle(day)}
      hasTypedText={text.trim() !== saved}
      onOpened={() => field.current?.focus()}
      onSave={save}
    >
      <TextBox
        ref={field}
        as={SheetInput}
        label="Plan"
        placeholder="Dinner at Grandma's"
        enterKeyHint="done"
        limit={TEXT_LIMITS.planNote}
        problem={wasTried ? planNoteProblem(text) : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => form.current.save()}
      />
      <Wrap>
        {COMMON_LINES.map((line) => (
          <Chip key={line} small label={line} onPress={() => setText(line)} />
        ))}
      </Wrap>
    </FormSheet>
  );
}

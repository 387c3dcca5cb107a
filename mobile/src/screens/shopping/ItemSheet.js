import { OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import { useRef, useState } from "react";
import { useSelector } from "react-redux";
import OptionPicker from "../../components/inputs/OptionPicker";
import SheetInput from "../../components/inputs/SheetInput";
import TextBox from "../../components/inputs/TextBox";
import FormSheet from "../../components/overlays/FormSheet";
import { itemNameProblem, TEXT_LIMITS } from "../../domain/textLimits";
import { selectAisleOrder } from "../../store/settings";
import { addFreeTextItem, editFreeTextItem } from "../../store/shopping";
import { useChanges } from "../shared/useChanges";

const NEW_ITEM = { name: "", aisle: OTHER_AISLE };

/** Adds a free-text item, or edits the `item` given. */
export default function ItemSheet({ item = NEW_ITEM }) {
  const changes = useChanges();
  const form = useRef(null);
  const field = useRef(null);
  const aisles = useSelector(selectAisleOrder);
  const [text, setText] = useState(item.name);
  const [aisle, setAisle] = useState(item.aisle);
  const [wasTried, setTried] = useState(false);
  const name = text.trim();
  const isNew = item === NEW_ITEM;

  function save() {
    setTried(true);
    if (itemNameProblem(text)) return undefined;
    return isNew
      ? changes.save(addFreeTextItem({ name, aisle }), `Added ${name}`)
      : changes.save(editFreeTextItem(item.id, { name, aisle }), "Item saved");
  }

  return (
    <FormSheet
      ref={form}
      title={isNew ? "Add an item" : "Edit item"}
      saveLabel={isNew ? "Add to list" : "Save"}
      hasTypedText={name !== item.name}
      onOpened={() => field.current?.focus()}
      onSave={save}
    >
      <TextBox
        ref={field}
        as={SheetInput}
        label="Item"
        placeholder="2 rolls of parchment paper"
        enterKeyHint="done"
        limit={TEXT_LIMITS.itemName}
        problem={wasTried ? itemNameProblem(text) : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => form.current.save()}
      />
      <OptionPicker label="Aisle" options={aisles} value={aisle} onChange={setAisle} />
    </FormSheet>
  );
}

import { OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import { useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import OptionPicker from "../../components/inputs/OptionPicker";
import SheetInput from "../../components/inputs/SheetInput";
import TextBox from "../../components/inputs/TextBox";
import FormSheet from "../../components/overlays/FormSheet";
import { showToast } from "../../components/overlays/showToast";
import { itemNameProblem, TEXT_LIMITS } from "../../domain/records/textLimits";
import { addTypedItem, editTypedItem } from "../../store/listActions";
import { selectAisleOrder } from "../../store/settings";

const NEW_ITEM = { name: "", aisle: OTHER_AISLE };

/** Adds a free-text item, or edits the `item` given. */
export default function ItemSheet({ item = NEW_ITEM }) {
  const dispatch = useDispatch();
  const form = useRef(null);
  const field = useRef(null);
  const aisles = useSelector(selectAisleOrder);
  const [text, setText] = useState(item.name);
  const [aisle, setAisle] = useState(item.aisle);
  const [wasTried, setTried] = useState(false);
  const name = text.trim();
  const isNew = item === NEW_ITEM;

  async function save() {
    setTried(true);
    const fields = { name, aisle };
    const result = await dispatch(isNew ? addTypedItem(fields) : editTypedItem(item.id, fields));
    if (result.status === "saved") showToast(isNew ? `Added ${name}` : "Item saved");
    return result;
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

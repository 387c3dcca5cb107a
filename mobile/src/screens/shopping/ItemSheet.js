import Plus from "@lucide/icons/icons/plus";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import OptionPicker from "../../components/inputs/OptionPicker";
import SheetInput from "../../components/inputs/SheetInput";
import TextBox from "../../components/inputs/TextBox";
import FormSheet from "../../components/overlays/FormSheet";
import { showToast } from "../../components/overlays/showToast";
import Text from "../../components/Text";
import { itemNameProblem, TEXT_LIMITS } from "../../domain/records/textLimits";
import { guessAisle, itemsToOffer } from "../../domain/shopping/typedItems";
import { selectCatalog } from "../../store/catalog/catalog";
import { SAVED } from "../../store/records/saving";
import { selectAisleOrder, selectTypedBefore } from "../../store/settings";
import { addTypedItem, editTypedItem } from "../../store/shopping/listActions";
import { selectList } from "../../store/shopping/shopping";
import { row, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

/** Adds free-text items, one after another, or edits the `item` given. */
export default function ItemSheet({ item }) {
  const dispatch = useDispatch();
  const saveWithToast = useSaveWithToast();
  const form = useRef(null);
  const field = useRef(null);
  const aisles = useSelector(selectAisleOrder);
  const catalog = useSelector(selectCatalog);
  const earlier = useSelector(selectTypedBefore);
  const list = useSelector(selectList);
  const [text, setText] = useState(item?.name ?? "");
  const [pickedAisle, setPickedAisle] = useState(item?.aisle);
  const [wasTried, setTried] = useState(false);
  const [hasAdded, setAdded] = useState(false);
  const name = text.trim();
  const aisle = pickedAisle ?? guessAisle(name, { earlier, catalog, aisles });
  const offers = itemsToOffer(earlier, name, list);
  const isDone = hasAdded && name === "";

  async function saveAndClose() {
    if (isDone) return SAVED;
    setTried(true);
    const fields = { name, aisle };
    const result = await dispatch(item ? editTypedItem(item.id, fields) : addTypedItem(fields));
    if (result.status === "saved") showToast(item ? "Item saved" : `Added ${name}`);
    return result;
  }

  // The field empties at once, so that the next item can be typed while this one is stored.
  async function addAndStay(fields) {
    setText("");
    setPickedAisle(undefined);
    setTried(false);
    setAdded(true);
    const message = `Added ${fields.name} to ${fields.aisle}`;
    const { status } = await saveWithToast(addTypedItem(fields), message);
    if (status === "refused") setText((next) => [fields.name, next].filter(Boolean).join(", "));
  }

  function submit() {
    if (item || itemNameProblem(text)) form.current.save();
    else addAndStay({ name, aisle });
  }

  const addLabel = isDone ? "Done" : "Add to list";
  return (
    <FormSheet
      ref={form}
      title={item ? "Edit item" : "Add an item"}
      saveLabel={item ? "Save" : addLabel}
      hasTypedText={name !== (item?.name ?? "")}
      onOpened={() => field.current?.focus()}
      onSave={saveAndClose}
    >
      <TextBox
        ref={field}
        as={SheetInput}
        label="Item"
        placeholder="2 rolls of parchment paper"
        enterKeyHint={item ? "done" : "next"}
        // Phones read the first of these, and browsers the second.
        submitBehavior="submit"
        blurOnSubmit={false}
        limit={TEXT_LIMITS.itemName}
        problem={wasTried ? itemNameProblem(text) : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {/* Always one line high, so that the field stays put as the offers change. */}
      {!item && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.offers}
        >
          {offers.map((offer) => (
            <Chip
              key={offer.name}
              icon={Plus}
              label={offer.name}
              spokenLabel={`Add ${offer.name} again`}
              onPress={() => addAndStay(offer)}
            />
          ))}
          {offers.length === 0 && (
            <Text type="small" tone="quiet">
              Enter adds it, ready for the next.
            </Text>
          )}
        </ScrollView>
      )}
      <OptionPicker label="Aisle" options={aisles} value={aisle} onChange={setPickedAisle} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  offers: { ...row(SPACE.sm), minHeight: TOUCH_TARGET },
});

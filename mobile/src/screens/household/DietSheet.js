import Trash from "@lucide/icons/icons/trash";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import FormSheet from "../../components/overlays/FormSheet";
import { useClose } from "../../components/overlays/overlayContext";
import View from "../../components/primitives/View";
import { withFlags } from "../../domain/household/diet";
import { fitsOnlyWithSwap } from "../../domain/household/fit";
import { EVERYONE } from "../../domain/household/people";
import { isSame } from "../../domain/records/merge";
import { selectCatalog } from "../../store/catalog/catalog";
import { removePerson, saveDiet } from "../../store/household/dietActions";
import { SPACE } from "../../theme/metrics";
import FreeOfChoices from "../shared/household/FreeOfChoices";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import AvoidChoices from "./AvoidChoices";
import FitCount from "./FitCount";
import NameField from "./NameField";

/**
 * Edits the `original`: Everyone's diet, a person or, with a name but no id, a new one. It is a
 * form, so that a stray tap cannot take an allergy away.
 */
export default function DietSheet({ original }) {
  const dispatch = useDispatch();
  const close = useClose();
  const saveWithToast = useSaveWithToast();
  const { summaries } = useSelector(selectCatalog);
  // Apart from the diet, so that typing a name does not judge every recipe again.
  const [name, setName] = useState(original.name);
  const [diet, setDiet] = useState(original);
  const [problem, setProblem] = useState(null);

  const isPerson = name !== undefined;
  const isNew = isPerson && !original.id;
  const edited = isPerson ? { ...diet, name: name.trim() } : diet;
  const diets = [diet];

  function rename(text) {
    setName(text);
    setProblem(null);
  }

  async function save() {
    const result = await dispatch(saveDiet(original, edited));
    setProblem(result.problems.name);
    return result;
  }

  function remove() {
    close();
    saveWithToast(removePerson(original.id), `Removed ${original.name} from your household`);
  }

  return (
    <FormSheet
      tall
      title={isNew ? "Add a person" : (original.name ?? EVERYONE)}
      subtitle={isPerson ? null : "What nobody in your household eats"}
      action={
        original.id && (
          <RoundButton
            label={`Remove ${original.name}`}
            icon={Trash}
            tone="danger"
            onPress={remove}
          />
        )
      }
      hasTypedText={!isSame(original, edited)}
      onSave={save}
    >
      <View style={styles.sections}>
        {isPerson && <NameField name={name} isNew={isNew} problem={problem} onChange={rename} />}
        <FreeOfChoices
          diet={diet}
          swapExtras={summaries.filter((summary) => fitsOnlyWithSwap(summary, diets)).length}
          onFlags={(flags) => setDiet(withFlags(diet, flags))}
          onIncludeSwaps={(includeSwaps) => setDiet({ ...diet, includeSwaps })}
        />
        <AvoidChoices diet={diet} onChange={setDiet} />
        <FitCount diets={diets} whom="this diet" />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.md },
});

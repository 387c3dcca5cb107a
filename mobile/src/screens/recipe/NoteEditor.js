import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import TextBox from "../../components/inputs/TextBox";
import AboveKeyboard from "../../components/layout/AboveKeyboard";
import Page from "../../components/layout/Page";
import TopBar from "../../components/layout/TopBar";
import { showToast } from "../../components/overlays/showToast";
import Text from "../../components/Text";
import { TEXT_LIMITS } from "../../domain/textLimits";
import { saveNote, selectNote } from "../../store/notes";
import { selectSaveFailure } from "../../store/storageHealth";
import { column, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/useGoTo";
import { useLeaveGuard } from "./useLeaveGuard";

const SAVE_FAILED = "Your note isn't saved yet. Your text is still here: try Save again.";

export default function NoteEditor({ recipeId, seen }) {
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const { bottom } = useSafeAreaInsets();
  const savedText = useSelector((state) => selectNote(state, recipeId)?.text ?? "");
  const [typed, setTyped] = useState(null);
  const [openedWith] = useState(savedText);
  const isUnstored =
    useSelector((state) => selectSaveFailure(state) !== null) && savedText !== openedWith;
  const text = typed ?? savedText;

  async function save() {
    const { saved, undo } = await dispatch(saveNote({ recipeId, seen, text }));
    if (!saved) return false;
    if (!undo) showToast("Note saved");
    else if (savedText) showToast("Note deleted", () => dispatch(undo));
    return true;
  }

  /** A note that failed to save is still waiting in the store, and must be taken back. */
  function discard() {
    if (isUnstored) dispatch(saveNote({ recipeId, seen, text: openedWith }));
  }

  const hasUnsavedText = text.trim() !== savedText.trim() || isUnstored;
  const leaveFreely = useLeaveGuard(hasUnsavedText, { save, discard });

  async function saveAndLeave() {
    if (await save()) leaveFreely(goTo.back);
  }

  return (
    <Page>
      <TopBar title="Notes" onBack={goTo.back}>
        <Chip label="Save" isOn onPress={saveAndLeave} />
      </TopBar>
      <AboveKeyboard>
        <View style={[styles.form, { paddingBottom: bottom + SPACE.md }]}>
          <Text type="subtitle" tone="brown" numberOfLines={2} style={styles.title}>
            {seen.title}
          </Text>
          <TextBox
            label="Your note"
            placeholder="What worked, what to change, who loved it…"
            multiline
            fills
            autoFocus
            limit={TEXT_LIMITS.note}
            problem={isUnstored ? SAVE_FAILED : null}
            value={text}
            onChangeText={setTyped}
          />
        </View>
      </AboveKeyboard>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { ...column(), flex: 1, gap: SPACE.sm },
  title: { flexShrink: 0 },
});

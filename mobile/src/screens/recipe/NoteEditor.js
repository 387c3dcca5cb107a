import { useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import TextBox from "../../components/inputs/TextBox";
import Page from "../../components/layout/Page";
import TopBar from "../../components/layout/TopBar";
import { showToast } from "../../components/overlays/showToast";
import Text from "../../components/Text";
import { TEXT_LIMITS } from "../../domain/textLimits";
import { saveNote, selectNote } from "../../store/notes";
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
  const [refusedText, setRefusedText] = useState(null);
  const text = typed ?? savedText;

  async function save() {
    const { saved, undo } = await dispatch(saveNote({ recipeId, seen, text }));
    if (!saved) setRefusedText(text);
    else if (!undo) showToast("Note saved");
    else if (savedText) showToast("Note deleted", { label: "Undo", onPress: () => dispatch(undo) });
    return saved;
  }

  const hasUnsavedText = text.trim() !== savedText.trim() || text === refusedText;
  const leaveFreely = useLeaveGuard(hasUnsavedText, save);

  async function saveAndLeave() {
    if (await save()) leaveFreely(goTo.back);
  }

  return (
    <Page>
      <TopBar title="Notes" onBack={goTo.back}>
        <Chip label="Save" isOn onPress={saveAndLeave} />
      </TopBar>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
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
            problem={text === refusedText ? SAVE_FAILED : null}
            value={text}
            onChangeText={setTyped}
          />
        </View>
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { ...column(), flex: 1, gap: SPACE.sm },
  title: { flexShrink: 0 },
});

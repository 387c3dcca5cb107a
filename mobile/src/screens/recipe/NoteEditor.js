import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import TextBox from "../../components/inputs/TextBox";
import AboveKeyboard from "../../components/layout/AboveKeyboard";
import Page from "../../components/layout/Page";
import TopBar from "../../components/layout/TopBar";
import { showToast } from "../../components/overlays/showToast";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { TEXT_LIMITS } from "../../domain/records/textLimits";
import { saveNote, selectNote } from "../../store/records/notes";
import { column, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/routing/useGoTo";
import { useLeaveGuard } from "./useLeaveGuard";

export default function NoteEditor({ recipeId, recipeSnapshot }) {
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const { bottom } = useSafeAreaInsets();
  const savedText = useSelector((state) => selectNote(state, recipeId)?.text ?? "");
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState(null);
  const { text, originalText } = typed ?? { text: savedText, originalText: savedText };

  async function save() {
    const { status, problems, undo } = await dispatch(
      saveNote({ recipeId, recipeSnapshot, originalText, text }),
    );
    setProblem(problems.storage && `${problems.storage} Your text is still here: try Save again.`);
    if (status === "saved" && undo) showToast("Note deleted", () => dispatch(undo));
    if (status === "saved" && text.trim() !== "") showToast("Note saved");
    return status !== "refused";
  }

  const leaveFreely = useLeaveGuard(text.trim() !== savedText.trim(), save);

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
          <Text type="subtitle" tone="secondary" numberOfLines={2} style={styles.title}>
            {recipeSnapshot.title}
          </Text>
          <TextBox
            label="Your note"
            placeholder="What worked, what to change, who loved it…"
            multiline
            fills
            autoFocus
            limit={TEXT_LIMITS.note}
            problem={problem}
            value={text}
            onChangeText={(nextText) => setTyped({ text: nextText, originalText })}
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

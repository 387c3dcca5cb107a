import { useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";
import Button from "../controls/Button";
import Notice from "../Notice";
import Dialog from "./Dialog";
import { useClose, usePresent } from "./overlayContext";
import { SAVE_OR_DISCARD } from "./saveOrDiscard";
import Sheet from "./Sheet";

/**
 * A sheet with a Save button. `onSave` resolves to a SaveResult, which the sheet closes with
 * unless it was refused.
 * While it `hasTypedText`, every other way out asks first.
 */
export default function FormSheet({
  ref,
  saveLabel = "Save",
  hasTypedText,
  onSave,
  children,
  ...props
}) {
  const close = useClose();
  const present = usePresent();
  const isSaving = useRef(false);
  const [problem, setProblem] = useState(null);

  async function save() {
    // The keyboard's Enter can ask too, and a form saves once.
    if (isSaving.current) return;
    isSaving.current = true;
    const result = await onSave();
    setProblem(result.problems.storage);
    if (result.status === "refused") isSaving.current = false;
    else close(result);
  }

  useImperativeHandle(ref, () => ({ save }));

  async function askBeforeLeaving() {
    const wantsToSave = await present(Dialog, SAVE_OR_DISCARD);
    if (wantsToSave) save();
    if (wantsToSave === false) close();
  }

  return (
    <Sheet
      // On iOS, turning a picker's wheel would pull the sheet along.
      pullsByGripOnly={Platform.OS === "ios"}
      footer={<Button label={saveLabel} onPress={save} />}
      onDismiss={hasTypedText ? askBeforeLeaving : undefined}
      {...props}
    >
      {problem && <Notice role="alert" tone="danger" message={problem} />}
      {children}
    </Sheet>
  );
}

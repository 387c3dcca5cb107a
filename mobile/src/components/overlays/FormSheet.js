import { useImperativeHandle, useRef } from "react";
import Button from "../controls/Button";
import Dialog from "./Dialog";
import { useClose, usePresent } from "./overlayContext";
import { SAVE_OR_DISCARD } from "./saveOrDiscard";
import Sheet from "./Sheet";

/**
 * A sheet with a Save button. `onSave` gives what to close with, or nothing to stay open.
 * While it `hasTypedText`, every other way out asks first.
 */
export default function FormSheet({ ref, saveLabel = "Save", hasTypedText, onSave, ...props }) {
  const close = useClose();
  const present = usePresent();
  const result = useRef(undefined);

  function save() {
    // A double tap saves once.
    if (!result.current) result.current = onSave();
    if (result.current) close(result.current);
  }

  useImperativeHandle(ref, () => ({ save }));

  async function askBeforeLeaving() {
    const wantsToSave = await present(Dialog, SAVE_OR_DISCARD);
    if (wantsToSave) save();
    if (wantsToSave === false) close();
  }

  return (
    <Sheet
      footer={<Button label={saveLabel} onPress={save} />}
      onDismiss={hasTypedText ? askBeforeLeaving : undefined}
      {...props}
    />
  );
}

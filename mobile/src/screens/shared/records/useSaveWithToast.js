import { useDispatch } from "react-redux";
import { showToast } from "../../../components/overlays/showToast";

/**
 * Gives `saveWithToast(thunk, message, action)`, which confirms a change once it is stored, with any
 * Undo, and resolves to its SaveResult. A change that is kept but not stored has its own banner.
 * A message that depends on the change is given as a function. `action` is as for showToast.
 */
export function useSaveWithToast() {
  const dispatch = useDispatch();

  return async function saveWithToast(thunk, message, action) {
    const result = await dispatch(thunk);
    const { status, problems, undo } = result;
    const onUndo = undo && (() => saveWithToast(undo));
    if (status === "saved" && message)
      showToast(typeof message === "function" ? message() : message, onUndo, action);
    if (status === "unsaved" && onUndo) showToast("Not saved yet", onUndo);
    if (status === "refused" && problems.storage) showToast(problems.storage);
    return result;
  };
}

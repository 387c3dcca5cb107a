import { useDispatch } from "react-redux";
import { showToast } from "../../components/overlays/showToast";

/**
 * Runs a change and confirms it, but only once it is stored. A failed write shows its own banner,
 * so nothing is said here.
 */
export function useChanges() {
  const dispatch = useDispatch();
  return {
    async save(thunk, message) {
      if (await dispatch(thunk)) showToast(message);
    },
    async remove(thunk, message) {
      const { saved, undo } = await dispatch(thunk);
      showToast(saved ? message : "Not saved yet", () => dispatch(undo));
    },
  };
}

import { changeDiet } from "../../../store/household";
import { useSaveWithToast } from "../records/useSaveWithToast";

/** An allergy must never leave the household's diet unnoticed. */
export function useDietRemoval() {
  const saveWithToast = useSaveWithToast();
  return ({ label, change }) =>
    saveWithToast(changeDiet(null, change), `“${label}” is no longer in your household's diet`);
}

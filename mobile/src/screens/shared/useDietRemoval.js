import { loosenDiet } from "../../store/settings";
import { useChanges } from "./useChanges";

/** An allergy must never leave the household's diet unnoticed. */
export function useDietRemoval() {
  const changes = useChanges();
  return ({ label, change }) =>
    changes.remove(loosenDiet(change), `“${label}” is no longer in your household's diet`);
}

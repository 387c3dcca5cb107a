import { removeFromQueue } from "../../../store/queue";
import { useSaveWithToast } from "../records/useSaveWithToast";

export function useDequeue() {
  const saveWithToast = useSaveWithToast();
  return (recipeId) => saveWithToast(removeFromQueue(recipeId), "Removed from your queue");
}

import { removeFromQueue } from "../../store/queue";
import { useChanges } from "./useChanges";

export function useDequeue() {
  const changes = useChanges();
  return (recipeId) => changes.remove(removeFromQueue(recipeId), "Removed from your queue");
}

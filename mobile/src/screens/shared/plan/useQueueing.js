import { useStore } from "react-redux";
import { selectChoice } from "../../../store/choices";
import { addToQueue } from "../../../store/queue";
import { useSaveWithToast } from "../records/useSaveWithToast";
import { useDequeue } from "./useDequeue";

/** Queues a recipe without opening it, at the household's size and fat. */
export function useQueueing() {
  const store = useStore();
  const saveWithToast = useSaveWithToast();
  const removeFromQueue = useDequeue();

  function enqueue(summary) {
    const choice = selectChoice(store.getState(), summary);
    return saveWithToast(addToQueue([{ summary, choice }]), "Added to your queue");
  }

  return { addToQueue: enqueue, removeFromQueue };
}

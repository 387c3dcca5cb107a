import { useStore } from "react-redux";
import { withListEffect } from "../../../domain/shopping/listStatus";
import { selectListItems } from "../../../store/shopping/shopping";
import { useSaveWithToast } from "../records/useSaveWithToast";

/** As useSaveWithToast, and the message goes on to say what the change did to the shopping list. */
export function usePlanChange() {
  const { getState } = useStore();
  const saveWithToast = useSaveWithToast();
  return (thunk, message, action) => {
    const before = selectListItems(getState());
    const fullMessage = () => withListEffect(message, before, selectListItems(getState()));
    return saveWithToast(thunk, fullMessage, action);
  };
}

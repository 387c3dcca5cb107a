import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { useDispatch, useSelector } from "react-redux";
import { queueItemMoved, selectQueue } from "../../store/queue";
import { useDequeue } from "../shared/plan/useDequeue";
import { useFavorite } from "../shared/records/useFavorite";
import { useMarkCooked } from "../shared/records/useMarkCooked";

/** A queue row's swipe actions, and the menu that offers them and the drag without a gesture. */
export function useRowActions(recipeId, choice) {
  const dispatch = useDispatch();
  const dequeue = useDequeue();
  const markCooked = useMarkCooked();
  const { isFavorite, toggleFavorite } = useFavorite(recipeId);
  const isFirst = useSelector((state) => selectQueue(state).at(0)?.recipeId === recipeId);
  const isLast = useSelector((state) => selectQueue(state).at(-1)?.recipeId === recipeId);

  const favorite = {
    label: isFavorite ? "Unfavorite" : "Favorite",
    icon: Star,
    tone: "warning",
    onPress: () => toggleFavorite({ confirm: true }),
  };
  const cooked = {
    label: "Mark Cooked",
    icon: CircleCheck,
    tone: "accent",
    onPress: () => markCooked(recipeId, choice),
  };
  const remove = {
    label: "Remove",
    icon: Trash,
    tone: "danger",
    onPress: () => dequeue(recipeId),
  };
  const move = (label, icon, by) => ({
    label,
    icon,
    onPress: () => dispatch(queueItemMoved({ recipeId, by })),
  });

  return {
    swipeActions: [favorite, cooked, remove],
    menuItems: [
      cooked,
      favorite,
      !isFirst && move("Move up", ArrowUp, -1),
      !isLast && move("Move down", ArrowDown, 1),
      remove,
    ],
  };
}

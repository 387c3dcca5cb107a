import { startTransition, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import Sortable from "react-native-sortables";
import { useDispatch, useSelector } from "react-redux";
import { tapLightly } from "../../services/haptics";
import { queueReordered, selectQueue } from "../../store/queue";
import { SPACE } from "../../theme/metrics";
import QueueRow from "./QueueRow";

const ROWS_AT_A_TIME = 4;
const LEAST_ROW_HEIGHT = 100;
const PAUSE_BETWEEN_MS = 100;

const keyOfItem = ({ recipeId }) => recipeId;
const renderItem = ({ item }) => <QueueRow item={item} />;

/** Dragging needs every row mounted, so a long queue mounts a few at a time. */
function useMountedCount(total) {
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  useEffect(() => {
    if (count >= total) return undefined;
    const mountMore = () => startTransition(() => setCount(count + ROWS_AT_A_TIME));
    const timer = setTimeout(mountMore, PAUSE_BETWEEN_MS);
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}

export default function QueueRows({ scroller, hasScrolled }) {
  const dispatch = useDispatch();
  const queue = useSelector(selectQueue);
  const screenful = Math.floor(useWindowDimensions().height / LEAST_ROW_HEIGHT);
  const count = useMountedCount(Math.min(queue.length, hasScrolled ? Infinity : screenful));
  return (
    <Sortable.Grid
      data={queue.slice(0, count)}
      keyExtractor={keyOfItem}
      renderItem={renderItem}
      columns={1}
      rowGap={SPACE.snug}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={100}
      activeItemScale={1.02}
      enableActiveItemSnap={false}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      overDrag="vertical"
      scrollableRef={scroller}
      onDragStart={tapLightly}
      onDragEnd={({ data }) => dispatch(queueReordered(data.map(keyOfItem)))}
    />
  );
}

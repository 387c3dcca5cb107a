import { startTransition, useEffect, useState } from "react";
import Sortable from "react-native-sortables";
import { useDispatch, useSelector } from "react-redux";
import { tapLightly } from "../../services/haptics";
import { queueReordered, selectQueue } from "../../store/queue";
import { SPACE } from "../../theme/metrics";
import QueueRow from "./QueueRow";

const ROWS_AT_A_TIME = 4;
const PAUSE_BETWEEN_MS = 100;

const keyOfItem = ({ recipeId }) => recipeId;
const renderItem = ({ item }) => <QueueRow item={item} />;

/** Dragging needs every row mounted, so a long queue mounts one screenful at a time. */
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

export default function QueueRows({ scroller }) {
  const dispatch = useDispatch();
  const queue = useSelector(selectQueue);
  const count = useMountedCount(queue.length);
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

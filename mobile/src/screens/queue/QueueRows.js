import { startTransition, useDeferredValue, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import Sortable from "react-native-sortables";
import { useSelector, useStore } from "react-redux";
import { useSharedState } from "../../components/sharedState";
import { isMeal } from "../../domain/plan/entries";
import { moveByDrag } from "../../domain/plan/outline";
import { tapLightly } from "../../services/haptics";
import { selectOutline } from "../../store/plan/planSelectors";
import { entryMoved } from "../../store/plan/queue";
import { useQueueing } from "../shared/plan/useQueueing";
import { dayDrop, endDayDrop, followFinger, startDayDrop } from "./dayDrop";
import QueueRow from "./row/QueueRow";

const ROWS_AT_A_TIME = 5;
const LEAST_ROW_HEIGHT = 60;
const PAUSE_BETWEEN_MS = 100;

const keyOfRow = ({ key }) => key;
const orderOf = (rows) => rows.map(keyOfRow).join();
const renderItem = ({ item: { key, ...row } }) => <QueueRow key={key} {...row} />;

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
  const { dispatch, getState } = useStore();
  const { move } = useQueueing();
  // The grid is slow to take new rows, and the control that changed them should answer first.
  const rows = useDeferredValue(useSelector(selectOutline));
  const screenful = Math.floor(useWindowDimensions().height / LEAST_ROW_HEIGHT);
  const count = useMountedCount(Math.min(rows.length, hasScrolled ? Infinity : screenful));
  // The grid's auto-scroll runs on every frame for as long as it is enabled.
  const [isDragging, setDragging] = useState(false);
  // The grid keeps a dropped order until its data changes, so a drop that was refused remounts it.
  const [refusals, setRefusals] = useState(0);
  const isOverStrip = Boolean(useSharedState(dayDrop)?.day);

  function drop({ fromIndex, toIndex }) {
    const day = endDayDrop();
    if (!day && fromIndex === toIndex) return;
    const { entry } = rows[fromIndex];
    const wanted = day ? { id: entry.id, day } : moveByDrag(rows, fromIndex, toIndex);
    if (wanted.day === entry.day) dispatch(entryMoved(wanted));
    else if (wanted.day || isMeal(entry)) move(entry, wanted.day, wanted.beforeId);
    if (orderOf(selectOutline(getState())) !== orderOf(rows)) return;
    setRefusals(refusals + 1);
    setDragging(false);
  }

  return (
    <Sortable.Grid
      key={refusals}
      data={rows.slice(0, count)}
      keyExtractor={keyOfRow}
      renderItem={renderItem}
      columns={1}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={100}
      activeItemScale={1.02}
      activeItemOpacity={isOverStrip ? 0.08 : 1}
      enableActiveItemSnap={false}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      overDrag="vertical"
      scrollableRef={scroller}
      autoScrollEnabled={isDragging}
      onDragStart={() => {
        tapLightly();
        startDayDrop();
        setDragging(true);
      }}
      onDragMove={followFinger}
      onDragEnd={drop}
      onActiveItemDropped={() => setDragging(false)}
    />
  );
}

// Dropping a dragged row on the week strip, which also reaches the days that have no row.
import { createRef } from "react";
import { createSharedState } from "../../components/sharedState";

/** The Queue's strip, which has `findDay(x, y, onFound)`. */
export const strip = createRef();

/** Null at rest. During a drag `{day}`: the day of the strip under the finger, or null. */
export const dayDrop = createSharedState(null);

export const startDayDrop = () => dayDrop.set({ day: null });

export function followFinger({ touchData: { absoluteX, absoluteY } }) {
  strip.current.findDay(absoluteX, absoluteY, (day) => {
    const drop = dayDrop.get();
    if (drop && drop.day !== day) dayDrop.set({ day });
  });
}

/** Gives the day that the row was let go on, or null. */
export function endDayDrop() {
  const day = dayDrop.get()?.day ?? null;
  dayDrop.set(null);
  return day;
}

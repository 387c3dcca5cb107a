import { isLongPast } from "../../domain/cooking/dishes";
import { endOf, started, withMinuteMore } from "../../domain/cooking/timers";
import { cookingStopped } from "../events";
import { createRecordSlice } from "../records/recordSlice";
import { dispatchAndSave, removeRecords } from "../records/saving";
import { readClock } from "../today";

export const timersSlice = createRecordSlice("timers", {
  reducers: {
    timerStarted: (timers, { timer, nowMs }) => [
      ...timers.filter(({ id }) => id !== timer.id),
      started(timer, nowMs),
    ],
    minuteAdded: (timers, { id, nowMs }) =>
      timers.map((timer) => (timer.id === id ? withMinuteMore(timer, nowMs) : timer)),
  },
  events: {
    [cookingStopped]: (timers, { recipeId }) => timers.filter((each) => each.recipeId !== recipeId),
  },
});

const { timerStarted, minuteAdded } = timersSlice.actions;

/** In the order in which they began, so that none moves under a finger that adds minutes. */
export const selectTimers = (state) => state.timers;

export const selectTimer = (state, id) => state.timers.find((timer) => timer.id === id);

export const startTimer = (timer) => (dispatch) =>
  dispatch(dispatchAndSave(timerStarted({ timer, nowMs: dispatch(readClock()) })));

export const addMinute = (id) => (dispatch) =>
  dispatch(dispatchAndSave(minuteAdded({ id, nowMs: dispatch(readClock()) })));

export const removeTimer = (id) => removeRecords("timers", (timer) => timer.id === id);

export const forgetOldTimers = () => (dispatch, getState) => {
  const nowMs = dispatch(readClock());
  const isOld = (timer) => isLongPast(endOf(timer), nowMs);
  if (getState().timers.some(isOld)) dispatch(removeRecords("timers", isOld));
};

import { createSlice } from "@reduxjs/toolkit";
import { dayOf } from "../domain/calendar";

export const todaySlice = createSlice({
  name: "today",
  initialState: null,
  reducers: { dayBegan: (_, { payload }) => payload },
});

export const selectToday = (state) => state.today;

/** Looks at the clock, and gives today's date. */
export const readToday =
  () =>
  (dispatch, getState, { now }) => {
    const today = dayOf(now());
    if (today !== selectToday(getState())) dispatch(todaySlice.actions.dayBegan(today));
    return today;
  };

/** The time in milliseconds. */
export const readClock =
  () =>
  (dispatch, getState, { now }) =>
    now().getTime();

import { fireEvent, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/src/jestUtils";
import { find, happen, tap } from "./phone";

const panOf = ({ type, props }) =>
  type === GestureDetector && props.gesture.handlerName === "PanGestureHandler" && props.gesture;

export async function swipeLeft(words) {
  let row = screen.getByText(words);
  while (!panOf(row)) row = row.parent;
  const { onLayout } = row.findAll(({ props }) => props.onLayout)[0].props;
  await happen(() => onLayout({ nativeEvent: { layout: { width: 390 } } }));
  await happen(() =>
    fireGestureHandler(panOf(row), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -200 },
      { state: State.END, translationX: -200 },
    ]),
  );
}

/** Chooses a day in the system's picker: a dialog on Android, a control in the sheet on iOS. */
export function pickDay(day) {
  const timestamp = new Date(`${day}T00:00`).getTime();
  if (Platform.OS === "ios") {
    return happen(() => fireEvent(find("Date"), "change", { nativeEvent: { timestamp } }));
  }
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp });
  return tap(/^Date: /);
}

// Drives the real screens as a thumb would.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppState, DeviceEventEmitter, Dimensions, Linking, Platform } from "react-native";
import App from "../../App";
import { createDevice } from "./device";

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SHEET_EXIT_MS = 200;

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Does something to the app, and lets its writes, sheets and dialogs finish. */
export async function happen(event) {
  // Not awaited: a tap that opens a sheet gives a promise that lasts until the sheet closes.
  await act(async () => void event());
  await wait(SHEET_EXIT_MS);
}

/** Opens the app at the address `path`, once `prepare(app)` has made the records that it needs. */
export async function openApp({ device = createDevice(), path, prepare } = {}) {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  Linking.getInitialURL.mockResolvedValue(path ? `arrowroot://${path}` : null);
  Linking.openURL.mockResolvedValue(true);
  const app = await device.launch();
  await prepare?.(app);
  render(<App store={app.store} />);
  await happen(() => {});
  return app;
}

export function restart({ device }, path) {
  screen.unmount();
  return openApp({ device, path });
}

/** What has this label or, failing that, these words. Whatever a sheet covers is out of reach. */
export const find = (name) => screen.queryByLabelText(name) ?? screen.getByText(name);

export async function tap(...names) {
  for (const name of names) await happen(() => fireEvent.press(find(name)));
}

export const type = (label, text) => happen(() => fireEvent.changeText(find(label), text));

const countOf = (words) => screen.queryAllByText(words).length;

export const expectShown = (...texts) => expect(texts.filter(countOf)).toEqual(texts);

export const expectNotShown = (...texts) => expect(texts.filter(countOf)).toEqual([]);

export const pressHardwareBack = () => happen(() => DeviceEventEmitter.emit("hardwareBackPress"));

/** Android's Back, or on iOS VoiceOver's escape gesture, on the top sheet or dialog. */
export const leaveOverlay = Platform.select({
  android: pressHardwareBack,
  ios: () => happen(() => fireEvent(overlays().at(-1), "accessibilityEscape")),
});

/** The open sheets and dialogs, the top one last. */
export const overlays = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.role === "dialog");

export const returnToForeground = () =>
  happen(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });

/** The file last handed to the share sheet. */
export const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

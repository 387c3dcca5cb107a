// Only what needs a phone is replaced. Navigation, lists, sheets and gestures run their own code.
import { NativeModules, Share } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(195, 100),
  };
});
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  measure: () => ({ x: 0, y: 0, pageX: 0, pageY: 0, width: 390, height: 100 }),
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo/fetch", () => ({ fetch: jest.fn().mockRejectedValue(new Error("No network")) }));
jest.mock("expo-haptics");
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });

for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${dialog}Picker`] = { open: jest.fn() };
}

jest.useFakeTimers();
setUpTests();

// The presets' frames take no time, so on a fake clock an animation would never end.
const FRAME_MS = 32;
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), FRAME_MS);

// A library's warning is often the only sign that it is being misused.
const ABOUT_NATIVE_VIEWS = /scrollable node handle|animatedRef is not initialized/;
const spies = ["warn", "error"].map((level) => jest.spyOn(console, level).mockImplementation());
afterEach(() => {
  const complaints = spies.flatMap(({ mock }) => mock.calls);
  expect(complaints.filter(([message]) => !ABOUT_NATIVE_VIEWS.test(message))).toEqual([]);
});

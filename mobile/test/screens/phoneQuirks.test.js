// Where iOS or Android needs something that a browser does not.
import BottomSheet from "@gorhom/bottom-sheet";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { AccessibilityInfo, FlatList, Platform } from "react-native";
import { expectNotShown, expectShown, happen, openApp, tap, type, wait } from "../support/phone";

test.each([
  ["Back up", shareAsync],
  ["Restore from a backup", getDocumentAsync],
])(
  "a second tap on %s is passed over while the system's sheet is up",
  async (name, openSystemSheet) => {
    let dismiss;
    openSystemSheet.mockImplementation(
      () => new Promise((resolve) => (dismiss = () => resolve({ canceled: true }))),
    );
    await openApp({ path: "settings" });
    await tap(name, name);
    expect(openSystemSheet).toHaveBeenCalledTimes(1);
    expectNotShown(/couldn't/);

    await happen(dismiss);
    await tap(name);
    expect(openSystemSheet).toHaveBeenCalledTimes(2);
    await happen(dismiss);
  },
);

test("sharing that fails says so, and can be tried again", async () => {
  shareAsync.mockRejectedValue(new Error("No space left on device"));
  await openApp({ path: "settings" });
  await tap("Back up", "Back up");
  expectShown(/couldn't be shared/);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test("a picked backup is copied on iOS, and read in place on Android", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true });
  await openApp({ path: "settings" });
  await tap("Restore from a backup");
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === "ios");
});

test("the list keeps its sliding rows attached, and a screen reader finds its progress", async () => {
  await openApp({ path: "shopping", prepare: (cook) => cook.list("soup") });
  expect(screen.UNSAFE_getByType(FlatList).props.removeClippedSubviews).toBe(false);
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
});

test("on iOS a form's wheels cannot pull its sheet", async () => {
  await openApp({ path: "recipe/soup" });
  await tap("Mark Cooked");
  const { props } = screen.UNSAFE_getByType(BottomSheet.type);
  expect(props.enableContentPanningGesture).toBe(Platform.OS !== "ios");
});

test("the count of a search is spoken", async () => {
  await openApp();
  await type("Search recipes or ingredients", "pancakes");
  await wait(1000);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["1 of 6 recipes"]]);
});

// What works differently on a phone than in a browser.
import { fireEvent, screen } from "@testing-library/react-native";
import { Appearance, Platform } from "react-native";
import { recordsReplaced } from "../../src/store/events";
import { travelHome, travelTo } from "../support/clock";
import { recipeIdsOf } from "../support/cook";
import { createDevice } from "../support/device";
import { pickDay, swipeLeft } from "../support/gestures";
import {
  expectNotShown,
  expectShown,
  happen,
  leaveOverlay,
  openApp,
  pressHardwareBack,
  tap,
  type,
  wait,
} from "../support/phone";

afterEach(travelHome);

describe("Mark Cooked", () => {
  test.each(["America/Los_Angeles", "Australia/Brisbane"])(
    "in %s refuses tomorrow, and takes the picked day",
    async (zone) => {
      travelTo(zone);
      await openApp({ path: "recipe/soup" });
      await tap("Mark Cooked");
      await pickDay("2027-01-08");
      await tap("Save");
      expectShown("Date can't be in the future.");

      await pickDay("2027-01-01");
      await tap("Save", "Cooked 1 time, last on Jan 1");
      expectShown("January 2027", "Fri, Jan 1 · 4 servings · butter");
    },
  );

  test("left open past midnight saves the new day, and once for a double tap", async () => {
    const device = createDevice({ time: "2027-01-07T23:59" });
    const app = await openApp({ device, path: "recipe/soup" });
    await tap("Mark Cooked");
    device.clock.set("2027-01-08T00:01");
    const save = screen.getByText("Save");
    await happen(() => [save, save].forEach((button) => fireEvent.press(button)));
    expect(app.records().history).toMatchObject([{ cookedOn: "2027-01-08" }]);
  });
});

describe("the system's way back", () => {
  const fireOnTopmost = (event, details) =>
    happen(() =>
      screen.UNSAFE_root.findAll(({ props }) => props[event])
        .at(-1)
        .props[event](details),
    );

  // On iOS a screen is swiped away.
  const leaveScreen = Platform.select({
    android: pressHardwareBack,
    ios: () => fireOnTopmost("onNativeDismissCancelled", { nativeEvent: { dismissCount: 1 } }),
  });

  test.each([
    ["Save", [{ text: "Less salt" }]],
    ["Discard", []],
  ])("asks about an unsaved note: %s", async (answer, notes) => {
    const app = await openApp({ path: "recipe/soup" });
    await tap("Notes");
    await type("Your note", "Less salt");
    await leaveScreen();
    await tap(answer);
    expectShown("Add to Shopping List");
    expect(app.records().notes).toMatchObject(notes);
  });

  test("closes a sheet, not its screen, and asks first if it holds typing", async () => {
    const app = await openApp({ path: "recipe/soup" });
    await tap("Mark Cooked");
    await leaveOverlay();
    await tap("Mark Cooked");
    await type("Comment (optional)", "Good");
    await leaveOverlay();
    expectShown("Save your changes?");
    await leaveOverlay();
    expect(screen.getByDisplayValue("Good")).toBeOnTheScreen();
    await leaveOverlay();
    await tap("Discard");
    await wait(200);
    expectShown("Add to Shopping List");
    expect(app.records().history).toEqual([]);
  });
});

describe("swiping", () => {
  test("a queued recipe can favorite, remove and cook it", async () => {
    const app = await openApp({ path: "queue", prepare: (cook) => cook.queue("stew") });
    await swipeLeft("Hunter's Stew");
    await tap("Favorite");
    expect(recipeIdsOf(app.records().favorites)).toEqual(["stew"]);

    await swipeLeft("Hunter's Stew");
    await tap("Remove");
    expectNotShown("Hunter's Stew");
    await tap("Undo");

    await swipeLeft("Hunter's Stew");
    await tap("Mark Cooked", "Save");
    expectShown("Remove from queue?");
    expect(app.records().history).toMatchObject([{ recipeId: "stew", cookedOn: "2027-01-07" }]);
    await tap("Yes");
    expectShown("Queue recipes you want to try this week.");
  });

  test("a History entry deletes it, with Undo", async () => {
    await openApp({ path: "history", prepare: (cook) => cook.markCooked("stew") });
    await swipeLeft("Hunter's Stew");
    await tap("Delete");
    expectShown("Recipes you mark cooked appear here.");
    await tap("Undo");
    expectShown("Hunter's Stew");
  });
});

test("the system's own dialogs follow the chosen appearance", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await openApp({ path: "settings" });
  await tap("Dark", "System");
  expect(setColorScheme.mock.calls.flat()).toEqual(["unspecified", "dark", "unspecified"]);
});

test("a crash shows a calm screen that leads back to the recipes", async () => {
  const app = await openApp({ path: "history", prepare: (cook) => cook.markCooked("stew") });
  const history = [{ ...app.records().history[0], cookedOn: "not a day" }];
  app.device.reportError = jest.fn();
  await happen(() => app.dispatch(recordsReplaced({ records: { history } })));
  expectShown("Something boiled over", "RangeError: Invalid time value");
  expect(app.device.reportError.mock.calls).toMatchObject([[{ name: "RangeError" }]]);
  console.error.mockClear();
  await tap("Back to recipes");
  expectShown("6 of 6 recipes");
});

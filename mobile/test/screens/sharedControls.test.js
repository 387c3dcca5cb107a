// The shared controls and overlays on their own, whatever screens are made of them.
import Trash from "@lucide/icons/icons/trash";
import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { createRef, useImperativeHandle } from "react";
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import Button from "../../src/components/controls/Button";
import TapShield from "../../src/components/controls/TapShield";
import { LaterPartsContext } from "../../src/components/Later";
import ActionBar from "../../src/components/layout/ActionBar";
import { ScreenFocusContext } from "../../src/components/layout/screenFocus";
import Dialog from "../../src/components/overlays/Dialog";
import { usePresent } from "../../src/components/overlays/overlayContext";
import OverlayHost from "../../src/components/overlays/OverlayHost";
import Sheet from "../../src/components/overlays/Sheet";
import SheetFrame from "../../src/components/overlays/SheetFrame";
import { showToast } from "../../src/components/overlays/showToast";
import Text from "../../src/components/Text";
import {
  expectNotShown,
  expectShown,
  find,
  happen,
  leaveOverlay,
  overlays,
  tap,
  wait,
} from "../support/phone";

const INSETS = { top: 40, right: 0, bottom: 24, left: 0 };
const LATER_PARTS = { SheetFrame: (props) => <SheetFrame {...props} /> };
const presenter = createRef();

function Presenter() {
  const present = usePresent();
  useImperativeHandle(presenter, () => present);
  return null;
}

const stage = (children, { isInView = true } = {}) => (
  <SafeAreaInsetsContext value={INSETS}>
    <LaterPartsContext value={LATER_PARTS}>
      <OverlayHost>
        <Presenter />
        <ScreenFocusContext value={isInView}>{children}</ScreenFocusContext>
      </OverlayHost>
    </LaterPartsContext>
    <TapShield />
  </SafeAreaInsetsContext>
);

const present = (Component, props, onAnswer) =>
  happen(() => presenter.current(Component, props).then(onAnswer));
const question = (title) => ({ icon: Trash, title, message: "", yes: "Yes", no: "No" });
const at = (pageX) => ({ nativeEvent: { pageX, pageY: 100 } });

test.each([
  ["on the same spot", {}, 280, at(110), 1],
  ["after a pause", {}, 450, at(100), 2],
  ["a finger's width away", {}, 100, at(144), 2],
  ["on a repeatable button", { repeatable: true }, 100, at(100), 2],
  ["on a checkbox", { role: "checkbox" }, 100, at(100), 2],
  ["by a key or TalkBack", {}, 100, { nativeEvent: {} }, 2],
])("a second press %s", async (_, props, gap, second, count) => {
  const onPress = jest.fn();
  render(stage(<Button label="Go" onPress={onPress} {...props} />));
  fireEvent.press(find("Go"), at(100));
  await wait(gap);
  fireEvent.press(find("Go"), second);
  expect(onPress).toHaveBeenCalledTimes(count);
});

describe("a dialog over a dialog", () => {
  beforeEach(() => void render(stage()));

  test("hides the first from screen readers, and each gets its own answer", async () => {
    const answers = {};
    for (const title of ["First?", "Second?"])
      await present(Dialog, question(title), (answer) => (answers[title] = answer));
    expect(overlays().map(({ props }) => props.importantForAccessibility)).toEqual([
      "no-hide-descendants",
      "auto",
    ]);
    expectNotShown("First?");
    await tap("No", "Yes");
    expect(answers).toEqual({ "First?": true, "Second?": false });
  });

  test("is not the very same question again", async () => {
    const same = question("Sure?");
    await present(Dialog, same);
    await present(Dialog, same);
    expect(overlays()).toHaveLength(1);
  });
});

test("a closing sheet turns taps away on a plain View, as Android needs", async () => {
  render(stage());
  await present(Sheet, { title: "Choices" });
  fireEvent.press(find("Close"));
  const [frame] = screen.UNSAFE_getByType(SheetFrame).children;
  expect(frame.type.displayName).toBe("View");
  expect(frame.props.style).toContainEqual({ pointerEvents: "box-only" });
});

describe("a toast", () => {
  const expectRaisedBy = (bottom) =>
    expect(screen.UNSAFE_getByProps({ role: "status" }).props.style).toContainEqual({ bottom });

  function raiseKeyboardBy(points) {
    const height = Platform.select({ ios: points, android: points - INSETS.bottom });
    return happen(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height } }));
  }

  test("moves into an open sheet and out again, and its Undo works once", async () => {
    const onUndo = jest.fn();
    render(stage());
    await happen(() => showToast("Removed", onUndo));
    await present(Sheet, { title: "Choices" });
    expect(within(overlays()[0]).getByRole("button", { name: "Undo" })).toBeOnTheScreen();
    await leaveOverlay();
    await tap("Undo");
    expect(onUndo).toHaveBeenCalledTimes(1);
    expectNotShown("Removed", "Undo");
  });

  test("stays longer when it offers something", async () => {
    render(stage());
    await happen(() => showToast("Queued", null, { label: "Pick a day", onPress() {} }));
    await wait(5000);
    expectShown("Pick a day");
    await happen(() => showToast("Saved"));
    await wait(2500);
    expectShown("Saved");
    await wait(1000);
    expectNotShown("Saved");
  });

  test("clears a footer, as long as its screen is in view", () => {
    const footer = <ActionBar testID="footer" />;
    render(stage(footer));
    fireEvent(screen.getByTestId("footer"), "layout", { nativeEvent: { layout: { height: 200 } } });
    expectRaisedBy(208);
    screen.rerender(stage(footer, { isInView: false }));
    expectRaisedBy(102);
  });

  test("gives way to a sheet's head, also one that the keyboard lifts", async () => {
    const layOut = (words, height) =>
      fireEvent(find(words), "layout", { nativeEvent: { layout: { y: 0, height } } });
    const expectTop = (top) =>
      expect(overlays()[0].findByProps({ role: "status" }).props.style).toContainEqual({ top });
    Dimensions.set({ window: { width: 320, height: 600, scale: 2, fontScale: 1 } });
    render(stage());
    await present(Sheet, { title: "Choices" });
    await happen(() => showToast("Added"));
    fireEvent(screen.getByText("Choices"), "contentSizeChange", 320, 250);
    layOut("Close", 50);
    layOut("Added", 80);
    expectTop(44);

    await raiseKeyboardBy(300);
    expectTop(600 - 300 - INSETS.bottom - 8 - 80);
    // With no room between the two, the head counts for more. It now starts at 89.
    await raiseKeyboardBy(400);
    expectTop(89 + 50);
  });

  test("clears the keyboard", async () => {
    render(stage());
    await raiseKeyboardBy(324);
    expectRaisedBy(332);
    await happen(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
    expectRaisedBy(102);
  });
});

test.each([
  ["is spoken once it has settled", true, [["3 recipes"]]],
  ["keeps quiet on a covered screen", false, []],
])("live text %s", async (_, isInView, spoken) => {
  const line = (count) =>
    stage(
      <Text aria-live="polite">
        <Text>{count}</Text> recipes
      </Text>,
      { isInView },
    );
  render(line(9));
  await wait(1000);
  for (const count of [5, 3]) {
    screen.rerender(line(count));
    await wait(200);
  }
  await wait(1000);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(spoken);
});

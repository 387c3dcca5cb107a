// Presses every button of a screen, so that a new sheet is tried without being listed here.
import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { BackHandler } from "react-native";
import { happen, leaveOverlay, openApp, overlays } from "../support/phone";

const PATHS = ["", "queue", "shopping", "history", "recipe/soup", "recipe/soup/cook", "settings"];

const isInTabBar = (element) =>
  element !== null && (element.props.role === "tablist" || isInTabBar(element.parent));
const buttons = () => screen.getAllByRole("button").filter((button) => !isInTabBar(button));

test.each(PATHS)("the way back closes each sheet of /%s, and only the sheet", async (path) => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  getDocumentAsync.mockResolvedValue({ canceled: true });
  const open = () => openApp({ path, prepare: (cook) => cook.useEverywhere("soup") });
  const tried = [];
  await open();

  for (const place of buttons().keys()) {
    const button = buttons()[place];
    await happen(() => fireEvent.press(button));
    if (overlays().length === 0) {
      screen.unmount();
      await open();
      continue;
    }
    const title = overlays()[0].props["aria-label"];
    await leaveOverlay();
    tried.push({
      title,
      hasClosed: overlays().length === 0,
      screenStays: buttons().includes(button),
    });
  }

  expect(tried).not.toEqual([]);
  expect(tried.filter(({ hasClosed, screenStays }) => !hasClosed || !screenStays)).toEqual([]);
  expect(exitApp).not.toHaveBeenCalled();
});

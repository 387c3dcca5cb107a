import { Picker } from "@react-native-picker/picker";
import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/phone";

describe("for a phone's screen reader", () => {
  beforeEach(async () => {
    await openApp({ path: "shopping" });
    await tap("Add an item");
  });

  // React Native's View drops aria-modal, and the picker drops aria-label.
  test("an open sheet is modal", () => {
    expect(screen.UNSAFE_getByProps({ role: "dialog" }).props.accessibilityViewIsModal).toBe(true);
  });

  test("the aisle picker has a name", () => {
    expect(screen.UNSAFE_getByType(Picker).props.accessibilityLabel).toBe("Aisle");
  });
});

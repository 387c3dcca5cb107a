import { showToast } from "../../src/components/overlays/showToast";
import { expectNotShown, expectShown, happen, openApp, wait } from "../support/phone";

test("a toast has its full time, even if the one before runs out while it is being drawn", async () => {
  await openApp();
  await happen(() => showToast("First"));
  await wait(2500);
  await happen(() => {
    showToast("Second", () => {});
    jest.advanceTimersByTime(1000);
  });
  expectShown("Second", "Undo");
  await wait(6000);
  expectNotShown("Second", "Undo");
});

import { Share } from "react-native";
import { expectShown, openApp, tap } from "../support/phone";

beforeEach(() => openApp({ path: "recipe/soup" }));

test("Share hands the recipe to the share sheet as it shows", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await tap("Metric", "Share");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("• 28 g butter") });
});

test("a share that fails says so", async () => {
  jest.spyOn(Share, "share").mockRejectedValue(new Error("No activity"));
  await tap("Share");
  expectShown("That couldn't be shared. Try again.");
});

import { Linking } from "react-native";
import { expectNotShown, expectShown, happen, openApp, overlays, tap } from "../support/phone";

const NOT_FOUND = "There's nothing at this address";
const FROM_EXPO_RUN = "expo-development-client/?url=http%3A%2F%2Flaptop.test%3A8081";

const followLink = (path) =>
  happen(() => Linking.addEventListener.mock.lastCall[1]({ url: `arrowroot://${path}` }));

describe.each([
  ["starts the app", (path) => openApp({ path })],
  ["reaches the open app", (path) => openApp().then(() => followLink(path))],
])("a link that %s", (_, arrive) => {
  test("opens its recipe, with a way back to the rest", async () => {
    await arrive("recipe/soup");
    expectShown("Add to Shopping List");
    await tap("Back");
    expectShown("Hunter's Stew");
  });

  test("says when it leads nowhere", async () => {
    await arrive("nowhere");
    expectShown(NOT_FOUND);
  });

  test("is passed over if it comes from Expo's own tools", async () => {
    await arrive(FROM_EXPO_RUN);
    expectNotShown(NOT_FOUND);
    expectShown("Hunter's Stew");
  });
});

test("a link closes the sheet of the screen that it leaves", async () => {
  await openApp({ path: "recipe/soup" });
  await tap("Mark Cooked");
  await followLink("resources");
  await happen(() => {});
  expect(overlays()).toHaveLength(0);
  expectShown("Lard");
});

test("a week's list of over 4,000 characters reaches the mail app whole", async () => {
  const names = Array.from({ length: 80 }, (_, index) => `jalapeño & lime salsa, jar #${index}`);
  await openApp({
    path: "shopping",
    async prepare(cook) {
      await cook.list("soup");
      for (const name of names) await cook.type(name);
    },
  });
  await tap("List menu", "E-mail");

  const [link] = Linking.openURL.mock.lastCall;
  expect(link.length).toBeGreaterThan(4000);
  // iOS would encode a link again if any of it were left raw.
  expect(link).toMatch(/^mailto:\?subject=[\w%]+&body=[\w%.!~*'()-]+$/);
  const body = new URL(link).searchParams.get("body");
  expect(names.filter((name) => !body.includes(`${name}\r\n`))).toEqual([]);
  expect(body).toContain("[ ] Butternut squash: 2 lb");
});

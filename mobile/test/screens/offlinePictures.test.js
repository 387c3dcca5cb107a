import NetInfo from "@react-native-community/netinfo";
import { screen } from "@testing-library/react-native";
import { fetch } from "expo/fetch";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { CATALOG_URL } from "../fixtures/catalogs";
import { RECIPES, SOUP } from "../fixtures/recipes";
import { happen, openApp, restart, returnToForeground, tap, wait } from "../support/phone";

const HEAD_START_MS = 1500;

const folder = new Directory(Paths.cache, "recipe-pictures");
const CARDS = RECIPES.map(({ thumbnailUrl, imageUrl }) => CATALOG_URL + (thumbnailUrl ?? imageUrl));
const addressOf = (name) => `${CATALOG_URL}/catalog/images/${name}.webp`;

/** Each answer's body is its address. */
const serve = (type, ok = true) =>
  fetch.mockImplementation(async (url) => ({
    ok,
    headers: new Map([["Content-Type", type]]),
    arrayBuffer: async () => Uint8Array.from(Buffer.from(url)).buffer,
  }));
const fail = () => fetch.mockRejectedValue(new Error("Offline"));

const fetched = () => fetch.mock.calls.map(([url]) => url);
const kept = () => new Set(folder.exists ? folder.list().map((file) => file.textSync()) : []);
const topPicture = () => screen.UNSAFE_queryAllByType(Image).at(-1)?.props;
const placeholder = () => screen.queryByTestId("picture-placeholder");

const reconnect = () =>
  happen(() => {
    for (const [listener] of NetInfo.addEventListener.mock.calls) {
      listener({ isConnected: false, type: "none" });
      listener({ isConnected: true, type: "wifi" });
    }
  });

beforeEach(() => {
  if (folder.exists) folder.delete();
  serve("image/webp");
});

test("the queue's pictures are fetched ahead, then every card's, then a new favorite's", async () => {
  await openApp({ path: "recipe/soup", prepare: (cook) => cook.queue("stew") });
  expect(fetched()).toEqual([]);
  await wait(HEAD_START_MS);
  expect(fetched()[0]).toBe(addressOf("stew"));
  expect(kept()).toEqual(new Set(CARDS));

  await tap("Favorite");
  await wait(HEAD_START_MS);
  expect(fetched().slice(CARDS.length)).toEqual([addressOf("soup")]);
});

test("a kept picture shows from a file of the app's own, which no cache's age limit empties", async () => {
  const app = await openApp();
  await wait(HEAD_START_MS);
  fetch.mockClear();
  await restart(app, "recipe/stew");
  await wait(HEAD_START_MS);
  expect(new File(topPicture().source).textSync()).toBe(addressOf("stew"));
  expect(fetched()).toEqual([]);
});

test("an update drops the pictures that it no longer uses", async () => {
  const app = await openApp();
  await wait(HEAD_START_MS);
  app.device.api.publish([SOUP]);
  await happen(() => app.update());
  await wait(HEAD_START_MS);
  expect(kept()).toEqual(new Set([addressOf("soup-small")]));
});

test.each([
  ["no answer", fail],
  ["a sign-in page", () => serve("text/html")],
  ["an error", () => serve("image/png", false)],
])("%s is not kept, and the pictures come when the network returns", async (_, spoil) => {
  spoil();
  await openApp();
  await wait(HEAD_START_MS);
  expect(kept().size).toBe(0);

  serve("image/webp");
  await reconnect();
  await wait(HEAD_START_MS);
  expect(kept()).toEqual(new Set(CARDS));
});

test.each([
  ["when the network returns", reconnect],
  ["when the app returns", returnToForeground],
  ["after a pause", () => wait(5000)],
])("a picture that gave way to a placeholder is tried again %s", async (_, recover) => {
  fail();
  await openApp({ path: "recipe/stew" });
  expect(placeholder()).toBeNull();
  await happen(() => topPicture().onError({ error: "Offline" }));
  expect(topPicture()).toBeUndefined();

  await recover();
  expect(topPicture().source).toBe(addressOf("stew"));
  expect(placeholder()).toBeVisible();
  await happen(() => topPicture().onLoad());
  expect(placeholder()).toBeNull();
});

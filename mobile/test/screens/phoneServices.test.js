// What the app asks of the phone: mail, files, storage and the network.
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";
import { findCatalogUrl } from "../../src/api/catalogUrl";
import { isKnownOffline } from "../../src/services/connectivity";
import { storage } from "../../src/services/storage";
import { createDevice } from "../support/device";
import { expectShown, openApp, restart, sharedFile, tap } from "../support/phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Given on import, and read before the first test clears the record of it.
const [netInfoSettings] = NetInfo.configure.mock.lastCall;

describe("the list", () => {
  beforeEach(() => openApp({ path: "shopping", prepare: (cook) => cook.list("saute") }));

  test("opens in the mail composer, with no share sheet", async () => {
    await tap("List menu", "E-mail");
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^mailto:.*%C2%BD%20bunch/));
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("with no mail app, E-mail shares it as a file", async () => {
    Linking.openURL.mockRejectedValue(new Error("No app can open this link"));
    await tap("List menu", "E-mail");
    expect(await sharedFile().text()).toContain("Produce\r\n[ ] Cilantro: 1 bunch (½ bunch)");
  });

  test("Share sends the chosen aisles as a message", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    await tap("List menu", "Share", "Share 3 items");
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("• Butter: 2 tbsp") });
  });
});

describe("a backup", () => {
  let file, app;
  beforeEach(async () => {
    await openApp({ path: "settings", prepare: (cook) => cook.note("soup", "Ginger 🥕") });
    await tap("Back up");
    file = sharedFile();
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
    app = await restart({ device: createDevice() }, "settings");
  });

  test("restores on another phone after asking, even with a byte order mark", async () => {
    file.write(`\ufeff${await file.text()}`);
    await tap("Restore from a backup");
    expectShown(/holds 1 note and/);
    expect(app.records().notes).toEqual([]);
    await tap("Replace");
    expectShown("Backup restored");
    expect(app.records().notes).toMatchObject([{ text: "Ginger 🥕" }]);
  });

  test("that was cut short names the cause and changes nothing", async () => {
    file.write((await file.text()).slice(0, -20));
    await tap("Restore from a backup");
    expectShown(/cut short.*Nothing was changed/);
    expect(app.records().notes).toEqual([]);
  });
});

test("storage is AsyncStorage, and passes on its failures", async () => {
  await storage.write({ kept: "🥕", removed: "🧅" });
  await storage.write({ removed: null });
  expect(await storage.keys()).toEqual(["kept"]);
  expect([await storage.read("kept"), await storage.read("removed")]).toEqual(["🥕", null]);

  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  await expect(storage.write({ kept: "" })).rejects.toThrow("full");
});

test("connectivity probes no third party, and an unknown state is not offline", async () => {
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
  NetInfo.refresh.mockResolvedValue({ isConnected: null });
  expect(await isKnownOffline()).toBe(false);
  NetInfo.refresh.mockResolvedValue({ isConnected: false });
  expect(await isKnownOffline()).toBe(true);
});

test.each([
  ["laptop.test:8081", "http://laptop.test:4000"],
  [undefined, "http://localhost:4000"],
])("in development, a bundle from %s looks for the catalog at %s", (hostUri, address) => {
  Constants.expoConfig.hostUri = hostUri;
  expect(findCatalogUrl()).toBe(address);
});

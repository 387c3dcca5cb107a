import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { packages } from "../../../package-lock.json";

const APP_DIR = path.dirname(require.resolve("../../app.json"));

// Android grants these at install, without asking.
const NEVER_PROMPT = ["INTERNET", "ACCESS_NETWORK_STATE", "ACCESS_WIFI_STATE", "VIBRATE"].map(
  (name) => `android.permission.${name}`,
);

let android, ios;

beforeAll(() => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const output = execFileSync(process.execPath, command, { cwd: APP_DIR, env });
  const { modResults } = JSON.parse(output)._internal;
  android = modResults.android.manifest.manifest;
  ios = modResults.ios;
});

/** Gradle merges each library's own manifest into the app's. */
const permissionsOfLibraries = () =>
  Object.keys(packages)
    .filter((folder) => folder.includes("node_modules"))
    .map((folder) => path.join(APP_DIR, "..", folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);

test("Android asks for no permission that prompts", () => {
  const own = android["uses-permission"].map(({ $ }) => $);
  const namesOf = (entries) => entries.map((entry) => entry["android:name"]);
  const removed = namesOf(own.filter((entry) => entry["tools:node"] === "remove"));
  const asked = [...namesOf(own), ...permissionsOfLibraries()];

  expect(asked).toContain("android.permission.ACCESS_NETWORK_STATE");
  expect(asked.filter((name) => ![...removed, ...NEVER_PROMPT].includes(name))).toEqual([]);
});

test("iOS asks for no permission and no entitlement", () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test("a device's own backup includes the records", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(android.application[0].$["android:allowBackup"]).toBe("true");
});

test("iOS has the scene manifest that a launch on iOS 27 needs", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
  ]);
});

test("both systems hand arrowroot:// links to the app", () => {
  const filters = android.application[0].activity.flatMap((each) => each["intent-filter"]);
  const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $["android:scheme"]));
  expect(schemes).toContain("arrowroot");
  expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    "arrowroot",
  );
});

test("Reanimated is past the release that loses a sheet after a stall", () => {
  const { version } = packages["node_modules/react-native-reanimated"];
  expect(version.localeCompare("4.5.3", "en", { numeric: true })).toBeGreaterThanOrEqual(0);
});

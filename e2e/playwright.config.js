import { defineConfig } from "@playwright/test";
import { CHROMIUM, PHONE, PLACE } from "../dev/chromium.js";

// Should the app ever ask for another address, the test fails and the request goes nowhere.
const LOOPBACK_ONLY = [
  "--no-proxy-server",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
];

// Each window would load the address bar's pop-ups, which cost as much as a short test. This list
// replaces Playwright's own, so it repeats the three that Playwright cannot work with.
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
];

const args = [...CHROMIUM.args, ...LOOPBACK_ONLY, `--disable-features=${DISABLED_FEATURES}`];

export default defineConfig({
  globalSetup: "./support/publishOnce.js",
  outputDir: ".output/results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A second try would hide a fault that shows only now and then.
  retries: 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { ...CHROMIUM, args },
    viewport: PHONE,
    ...PLACE,
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});

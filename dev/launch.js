// npm run dev, after publishing a draft: its host in this process, and Expo in the terminal.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { DRAFTS_DIR } from "../backend/src/folders.js";
import { createHost } from "../backend/src/host/createHost.js";

const catalogPort = process.env.PORT ?? "4000";
const appPort = process.env.APP_PORT ?? "8081";
const mobile = new URL("../mobile/", import.meta.url);

try {
  await once(createHost({ publishedDir: DRAFTS_DIR }).listen(catalogPort), "listening");
} catch (error) {
  console.error(
    `The catalog host cannot use port ${catalogPort} (${error.code}). Set PORT to another.`,
  );
  process.exit(1);
}

console.log(`\nArrowroot in a browser:  http://localhost:${appPort}`);
console.log(`Catalog host:            http://localhost:${catalogPort}/catalog/manifest.json`);
console.log("On an iPhone:            Expo Go needs a sign-in; see docs/phones.md\n");

// Expo keeps the terminal, because it draws the phone's QR code only when it has one.
const expo = spawn(
  process.execPath,
  [createRequire(mobile).resolve("expo/bin/cli"), "start", "--port", appPort],
  {
    cwd: mobile,
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
      ...process.env,
      EXPO_PUBLIC_CATALOG_PORT: catalogPort,
    },
  },
);

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill(signal));
const [exitCode] = await once(expo, "exit");
process.exit(exitCode ?? 0);

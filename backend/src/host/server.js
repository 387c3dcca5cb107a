import { existsSync } from "node:fs";
import path from "node:path";
import { DEFAULT_PUBLISHED_DIR } from "../folders.js";
import { createHost } from "./createHost.js";

const DEFAULT_PORT = "4000";
const HIGHEST_PORT = 65_535;
const GRACE_MS = 5000;

function fail(message) {
  console.error(message);
  process.exit(1);
}

const port = process.env.PORT || DEFAULT_PORT;
const host = process.env.HOST || undefined;
const publishedDir = path.resolve(process.env.CATALOG_DIR || DEFAULT_PUBLISHED_DIR);

if (!/^\d+$/.test(port) || Number(port) > HIGHEST_PORT) {
  fail(`PORT must be a number up to ${HIGHEST_PORT}, not '${port}'.`);
}
if (!existsSync(path.join(publishedDir, "catalog", "manifest.json"))) {
  console.warn(`${publishedDir} holds no catalog yet. Run 'npm run catalog:publish'.`);
}

const server = createHost({ publishedDir }).listen({ port: Number(port), host }, (error) => {
  if (error) fail(`The catalog host cannot listen (${error.message}). Set another PORT or HOST.`);
  const hostname = host?.includes(":") ? `[${host}]` : (host ?? "localhost");
  console.log(`Catalog host: http://${hostname}:${server.address().port}/catalog/manifest.json`);
});

/** Lets downloads in progress finish, but does not wait long for a stalled one. */
function stop() {
  server.close();
  setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
}

process.on("SIGINT", stop).on("SIGTERM", stop);

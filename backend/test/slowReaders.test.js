import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createDesk } from "./support/content.js";
import { startHost } from "./support/host.js";

const ADDRESS = "/catalog/large.webp";
// Far more than the system's buffers hold, so that the host has to wait for its reader.
const BYTES = 48_000_000;
const STALL_MS = 1500;

async function startDownload(t) {
  const desk = createDesk(t);
  mkdirSync(path.join(desk.outDir, "catalog"), { recursive: true });
  writeFileSync(path.join(desk.outDir, ADDRESS), Buffer.alloc(BYTES));
  const { server, url } = await startHost(t, desk, { stallMs: STALL_MS });
  const [[hostSide], [response]] = await Promise.all([
    once(server, "connection"),
    once(get(url + ADDRESS, { agent: false }), "response"),
  ]);
  return { hostSide, response };
}

test("a reader that has stalled is dropped", { timeout: 60_000 }, async (t) => {
  const { hostSide, response } = await startDownload(t);
  await once(hostSide, "close");
  await assert.rejects(buffer(response), { code: "ECONNRESET" });
});

test("a steady reader finishes, though it takes three times what a stall may", async (t) => {
  const { response } = await startDownload(t);
  let received = 0;
  for await (const { length } of response) {
    received += length;
    await sleep((3 * STALL_MS * length) / BYTES);
  }
  assert.equal(received, BYTES);
});

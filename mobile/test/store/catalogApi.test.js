import { once } from "node:events";
import { createServer } from "node:http";
import { createCatalogApi } from "../../src/api/catalogApi";

let server;

async function apiOfHost(answer) {
  server = createServer((request, response) => answer(response, request)).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createCatalogApi(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test("asks for the two addresses of the contract", async () => {
  const api = await apiOfHost((response, { url }) => response.end(JSON.stringify(url)));
  expect(await api.fetchManifest()).toBe("/catalog/manifest.json");
  expect(await api.fetchCatalog(7)).toBe("/catalog/v7.json");
  expect(await api.fetchCatalog(7, { cacheKey: 12 })).toBe("/catalog/v7.json?fresh=12");
});

test("joins letters that arrive split between pieces", async () => {
  const text = "½🥕é".repeat(100_000);
  const api = await apiOfHost((response) => response.end(JSON.stringify(text)));
  expect((await api.fetchCatalog(1)) === text).toBe(true);
});

test.each([
  ["a 404", "server", (response) => response.writeHead(404).end("{}")],
  ["a 500", "server", (response) => response.writeHead(500).end("{}")],
  ["a sign-in page", "malformed", (response) => response.end("<!doctype html><p>Sign in")],
  ["a 511", "malformed", (response) => response.writeHead(511).end("Sign in")],
  ["half a file", "malformed", (response) => response.end('{"recipes":[')],
  ["a dropped connection", "unreachable", (response) => response.destroy()],
  ["a cut-off body", "unreachable", (response) => response.write("{", () => response.destroy())],
  ["an endless body", "oversized", (response) => response.write(" ".repeat(20_000_001))],
])("%s fails as %s", async (_, kind, answer) => {
  const api = await apiOfHost(answer);
  await expect(api.fetchCatalog(1)).rejects.toMatchObject({ kind });
});

test("a silent host is given up after 15 seconds, and its connection closed", async () => {
  const api = await apiOfHost(() => {});
  jest.useFakeTimers();
  const onFailure = jest.fn();
  api.fetchCatalog(1).catch(onFailure);
  const [, response] = await once(server, "request");
  const closed = once(response, "close");

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure.mock.calls).toMatchObject([[{ kind: "timeout" }]]);
  await closed;
});

describe("a slow download", () => {
  let response, download, onFailure, onProgress;

  /** Resolves to the count of recipes. Each piece ends in the middle of the next one's field. */
  async function sendRecipeAfter(milliseconds) {
    await jest.advanceTimersByTimeAsync(milliseconds);
    response.write('Servings":4},{"base');
    return new Promise((resolve) => onProgress.mockImplementation(resolve));
  }

  beforeEach(async () => {
    const api = await apiOfHost((answer) => answer.write('[{"base'));
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    [onFailure, onProgress] = [jest.fn(), jest.fn()];
    download = api.fetchCatalog(1, { onProgress }).catch(onFailure);
    [, response] = await once(server, "request");
  });

  test("finishes, and counts the recipes as they arrive", async () => {
    for (const count of [1, 2, 3]) expect(await sendRecipeAfter(14_000)).toBe(count);
    response.end('Servings":4}]');
    expect(await download).toHaveLength(4);
  });

  test.each([
    ["15 seconds after its last piece", 2, 15_000],
    ["after five minutes in all", 29, 10_000],
  ])("is given up %s", async (_, pieces, rest) => {
    for (let sent = 0; sent < pieces; sent += 1) await sendRecipeAfter(10_000);
    await jest.advanceTimersByTimeAsync(rest - 1);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onFailure.mock.calls).toMatchObject([[{ kind: "timeout" }]]);
  });
});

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
  ["half a file", "malformed", (response) => response.end('{"recipes":[')],
  ["a dropped connection", "unreachable", (response) => response.destroy()],
  ["a cut-off body", "unreachable", (response) => response.write("{", () => response.destroy())],
  ["an endless body", "oversized", (response) => response.write(" ".repeat(20_000_001))],
])("%s fails as %s", async (_, kind, answer) => {
  const api = await apiOfHost(answer);
  await expect(api.fetchCatalog(1)).rejects.toMatchObject({ kind });
});

test("a body that stalls is given up after 15 seconds, and its connection closed", async () => {
  const api = await apiOfHost((response) => response.write("{"));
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

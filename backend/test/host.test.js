import { checkCatalog } from "@arrowroot/recipe-rules";
import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { get } from "node:http";
import path from "node:path";
import { test } from "node:test";
import request from "supertest";
import { createDesk, picture, SERVER } from "./support/content.js";
import { startHost } from "./support/host.js";

const FOREVER = "public, max-age=31536000, immutable";

const serve = async (t, desk) => request((await startHost(t, desk)).server);

async function publishAndServe(t) {
  const desk = createDesk(t);
  desk.write("pictures/carrot-soup.png", await picture("red").png().toBuffer());
  await desk.publish();
  return { desk, host: await serve(t, desk) };
}

test("the manifest is checked every time, and costs no body while it is unchanged", async (t) => {
  const { desk, host } = await publishAndServe(t);
  const ask = () => host.get("/catalog/manifest.json").expect("Cache-Control", "no-cache");
  const { headers } = await ask().expect(200, desk.manifest());
  await ask().set("If-None-Match", headers.etag).expect(304);
  desk.writeRecipe("stew");
  await desk.publish();
  await ask().set("If-None-Match", headers.etag).expect(200, desk.manifest());
});

test("no spelling of the manifest's address may be kept by a cache", async (t) => {
  const desk = createDesk(t);
  await desk.publish();
  const { url } = await startHost(t, desk);
  for (const spelling of [
    "/catalog//manifest.json",
    "/catalog///manifest.json",
    "/catalog/./manifest.json",
    "/catalog/images/../manifest.json",
    "/catalog/images/%2e%2e/manifest.json",
    "/catalog/v1.json/../manifest.json",
    "/catalog/%6Danifest.json",
    "/catalog/%2Fmanifest%2Ejson",
    "/CATALOG/Manifest.JSON",
    "/catalog/manifest.json/",
    "/catalog//manifest.json?v1.json",
  ]) {
    // Sent as it is spelled, where most clients would tidy it first.
    const [response] = await once(get(url, { path: spelling }), "response");
    response.resume();
    assert.deepEqual(
      [response.statusCode, response.headers["cache-control"]],
      [200, "no-cache"],
      spelling,
    );
  }
});

test("a recipe's page is checked every time, even if its id ends like a hash", async (t) => {
  const desk = createDesk(t);
  const host = await serve(t, desk);
  const id = "stew-0123456789ab";
  const ask = (folder = "recipes") =>
    host.get(`/catalog/${folder}/${id}.html`).expect("Cache-Control", "no-cache");
  desk.writeRecipe(id, { title: "Old Stew" });
  await desk.publish();
  const { headers } = await ask()
    .expect("Content-Type", /html/)
    .expect(200, /Old Stew/);
  await ask("/recipes").expect(200);
  await ask().set("If-None-Match", headers.etag).expect(304);
  desk.writeRecipe(id, { title: "New Stew" });
  await desk.publish();
  await ask()
    .set("If-None-Match", headers.etag)
    .expect(200, /New Stew/);
});

test("all else is immutable, and open to a web app on another origin", async (t) => {
  const { desk, host } = await publishAndServe(t);
  const { recipes, authors } = desk.catalog();
  for (const [address, type] of [
    [desk.catalogAddress(), /^application\/json/],
    [recipes[0].thumbnailUrl, "image/webp"],
    [authors[0].siteUrl, /^text\/html/],
    [desk.page("carrot-soup").match(/\/catalog\/fonts\/[^)]+/)[0], "font/woff2"],
  ]) {
    await host
      .get(address)
      .expect(200)
      .expect("Content-Type", type)
      .expect("Cache-Control", FOREVER)
      .expect("Access-Control-Allow-Origin", "*")
      .expect("Cross-Origin-Resource-Policy", "cross-origin")
      .expect("X-Content-Type-Options", "nosniff")
      .expect("Content-Security-Policy", /default-src 'none'/);
  }
  await host.options("/catalog/manifest.json").expect(204);
});

test("the catalog is sent as it was compressed at publishing", async (t) => {
  const { desk, host } = await publishAndServe(t);
  for (const [accepted, encoding, suffix] of [
    ["gzip, deflate, br", "br", ".br"],
    ["gzip", "gzip", ".gz"],
    ["gzip, br;q=0", "gzip", ".gz"],
    ["identity", undefined, ""],
  ]) {
    const { headers } = await host
      .get(desk.catalogAddress())
      .set("Accept-Encoding", accepted)
      .expect("Vary", /Accept-Encoding/)
      .expect("Content-Length", String(desk.published(desk.catalogAddress() + suffix).length))
      .expect(200, desk.catalog());
    assert.equal(headers["content-encoding"], encoding);
  }
});

test("nothing outside the catalog folder is served, and no error is cached", async (t) => {
  const { desk, host } = await publishAndServe(t);
  writeFileSync(path.join(desk.outDir, "notes.txt"), "private");
  writeFileSync(path.join(desk.outDir, "catalog/.notes"), "private");
  const refusal = (asking, status) =>
    asking.expect(status).expect("Cache-Control", "no-store").expect("Content-Type", /json/);
  for (const address of [
    "/",
    "/notes.txt",
    "/catalog/..%2fnotes.txt",
    "/catalog/.notes",
    "/catalog/images",
    "/catalog/v2.json",
    "/catalog/%E0%A4%A",
  ]) {
    await refusal(host.get(address), 404).expect("Access-Control-Allow-Origin", "*");
  }
  await refusal(host.post("/catalog/manifest.json"), 404);
  await refusal(host.get(desk.catalogAddress()).set("Range", "bytes=999999-"), 416);
});

test("a host that started first serves the catalog once it is published", async (t) => {
  const desk = createDesk(t);
  const host = await serve(t, desk);
  await host.get("/catalog/manifest.json").expect(404).expect("Cache-Control", "no-store");
  await desk.publish();
  await host.get("/catalog/manifest.json").expect(200);
});

test("phones that check during publishing always get a whole version", async (t) => {
  const { desk, host } = await publishAndServe(t);
  const lastCount = 11;
  async function phone() {
    const { body: manifest } = await host.get("/catalog/manifest.json").expect(200);
    const { body: catalog } = await host.get(`/catalog/v${manifest.version}.json`).expect(200);
    assert.deepEqual(checkCatalog(catalog, manifest), []);
    if (manifest.recipeCount < lastCount && !t.signal.aborted) await phone();
  }
  async function editor() {
    for (let count = 2; count <= lastCount; count += 1) {
      desk.writeRecipe(`stew-${count}`);
      await desk.publish();
    }
  }
  await Promise.all([editor(), phone(), phone(), phone()]);
});

test("the server takes its settings, explains a busy port, and stops cleanly", async (t) => {
  const desk = createDesk(t);
  await desk.publish();
  const settings = (PORT) => ({
    env: { ...process.env, PORT, HOST: "127.0.0.1", CATALOG_DIR: desk.outDir },
    encoding: "utf8",
  });
  const server = spawn(process.execPath, [SERVER], settings("0"));
  t.after(() => server.kill("SIGKILL"));
  const [address] = String(await once(server.stdout, "data")).match(/http\S+/);
  assert.deepEqual(await (await fetch(address)).json(), desk.manifest());

  const failureOn = (port) => spawnSync(process.execPath, [SERVER], settings(port)).stderr;
  assert.match(failureOn(new URL(address).port), /^The catalog host cannot listen .*EADDRINUSE/);
  assert.match(failureOn("eighty"), /^PORT must be a number/);

  server.kill("SIGTERM");
  assert.deepEqual(await once(server, "exit"), [0, null]);
});

const openCutLink = (host) =>
  host
    .get("/catalog/recipes/carrot-so")
    .set("Accept", "text/html,*/*;q=0.8")
    .expect("Content-Type", /html/)
    .expect("Cache-Control", "no-store")
    .expect(404, /The link may be cut short/);

test("a cut link shows a browser what to do, in the look of a recipe's page", async (t) => {
  const { host } = await publishAndServe(t);
  const stylesOf = ({ text }) => text.match(/<style>.*?<\/style>/g);
  const styles = stylesOf(await openCutLink(host));
  const recipeStyles = stylesOf(await host.get("/catalog/recipes/carrot-soup.html").expect(200));
  assert.deepEqual(styles, recipeStyles.slice(0, styles.length));
});

test("that page leads to the app, also while nothing is published", async (t) => {
  await openCutLink(await serve(t, createDesk(t))).expect(/href="arrowroot:\/\/"/);
});

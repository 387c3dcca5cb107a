import { selectCatalog, selectCheck, selectFailure } from "../../src/store/catalog/catalog";
import {
  queryTyped,
  selectActiveCount,
  selectQuery,
  filtersChanged,
} from "../../src/store/finding/browse";
import { freeOfFilterChanged } from "../../src/store/household/freeOfFilter";
import { launch, resume } from "../../src/store/launch";
import { dispatchAndSave } from "../../src/store/records/saving";
import { line } from "../fixtures/foods";
import { recipe, RECIPES, SOUP, STEW } from "../fixtures/recipes";
import { comeToRest, createDevice, launchApp } from "../support/device";
import { incompressibleText } from "../support/incompressibleText";

const versionOf = (app) => app.select(selectCatalog).meta.version;
const failureOf = (app) =>
  app.select(selectCheck) === "failed" ? app.select(selectFailure) : null;

describe("the first launch", () => {
  test("downloads the catalog, and starts with no records and no diet", async () => {
    const app = await launchApp();
    const { settings, ...lists } = app.records();
    expect(app.select(selectCatalog).summaries).toHaveLength(RECIPES.length);
    expect(Object.values(lists).flat()).toEqual([]);
    expect(settings).toMatchObject({ units: "us", catalogVersion: 1 });
    expect(app.select(selectActiveCount)).toBe(0);
  });

  test("shows the recipes before they are stored, and withdraws them if they cannot be", async () => {
    const device = createDevice();
    device.disk.fillUp();
    const app = device.start();
    const versions = new Set();
    app.store.subscribe(() => versions.add(versionOf(app)));
    await app.dispatch(launch());
    expect([...versions]).toEqual([0, 1]);
    expect([versionOf(app), failureOf(app)]).toEqual([0, "storage"]);
  });

  test("while offline fails, and a return to the app tries again at once", async () => {
    const device = createDevice();
    device.goOffline();
    const app = await device.launch();
    expect([versionOf(app), failureOf(app)]).toEqual([0, "offline"]);
    device.goOnline();
    await app.dispatch(resume());
    expect([versionOf(app), failureOf(app)]).toEqual([1, null]);
  });

  test("downloads even if the phone cannot say whether it is online", async () => {
    const device = createDevice();
    device.isKnownOffline = () => Promise.reject(new Error("No connectivity service"));
    const app = device.start();
    await app.dispatch(launch());
    expect(versionOf(app)).toBe(1);
  });
});

describe("with a catalog saved", () => {
  let app, device, api;
  beforeEach(async () => {
    app = await launchApp();
    ({ device } = app);
    ({ api } = device);
    api.requests = [];
  });

  test("a restart keeps the free-of filters and forgets the other filters", async () => {
    const filter = { freeOf: ["nut", "dairy"], includeSwaps: true };
    app.dispatch(queryTyped("soup"));
    app.dispatch(filtersChanged({ freezable: true }));
    await app.dispatch(dispatchAndSave(freeOfFilterChanged(filter)));
    app = await device.launch();
    expect(app.records().settings.freeOfFilter).toEqual(filter);
    expect([app.select(selectQuery), app.select(selectActiveCount)]).toEqual(["", 2]);
  });

  describe.each([
    ["a launch", () => device.launch()],
    ["a return to the foreground", () => app.dispatch(resume())],
  ])("%s", (_, open) => {
    test.each([
      [23.99, []],
      [24, ["manifest"]],
      [-1, ["manifest"]],
    ])("%d hours after the last check asks for %j", async (hours, requests) => {
      device.clock.passHours(hours);
      await open();
      await open();
      expect(api.requests).toEqual(requests);
    });
  });

  test("Check for updates does not wait, and applies a higher version in one write", async () => {
    api.publish([SOUP]);
    device.disk.writes = [];
    expect(await app.update()).toBe("updated");
    await comeToRest();
    expect(device.disk.writes.filter((key) => key !== "arrowroot.settings")).toEqual([
      "arrowroot.catalog",
    ]);
    device.goOffline();
    expect((await device.launch()).select(selectCatalog).summaries).toHaveLength(1);
  });

  test.each([
    ["an equal", null],
    ["a lower", "stale"],
  ])("%s version downloads nothing", async (_, fault) => {
    api.publish([SOUP]);
    await app.update();
    Object.assign(api, { fault, requests: [] });
    expect(await app.update()).toBe("current");
    expect([versionOf(app), failureOf(app), api.requests]).toEqual([2, null, ["manifest"]]);
  });

  test("a check while offline is skipped with no banner, and is still due afterward", async () => {
    api.publish([SOUP]);
    device.clock.passHours(25);
    device.goOffline();
    await app.dispatch(resume());
    expect([failureOf(app), api.requests]).toEqual([null, []]);
    device.goOnline();
    await app.dispatch(resume());
    expect(versionOf(app)).toBe(2);
  });

  test("Check for updates during a check starts no other, and gets its result", async () => {
    api.publish([SOUP]);
    device.clock.passHours(25);
    app.dispatch(resume());
    expect(await app.update()).toBe("updated");
    expect(api.requests).toEqual(["manifest", "catalog"]);
  });

  test("Settings mirrors the stored catalog's version after a kill between the two", async () => {
    api.publish([SOUP]);
    const settings = device.disk.get("arrowroot.settings");
    await app.update();
    await comeToRest();
    device.disk.set("arrowroot.settings", settings);
    app = await device.launch();
    expect([versionOf(app), app.records().settings.catalogVersion]).toEqual([2, 2]);
  });

  const serving = (second) => ({ catalog: (body) => ({ ...body, recipes: [SOUP, second] }) });
  const withFood = (name) => serving(recipe("dish", [line(name, "1 cup")]));

  test.each([
    ["a 500", "server", 500],
    ["a timeout", "timeout", "timeout"],
    ["no answer", "unreachable", "unreachable"],
    ["a corrupt body", "malformed", "corrupt"],
    ["a null manifest", "malformed", { manifest: () => null }],
    ["a version in quotes", "malformed", { manifest: (body) => ({ ...body, version: "2" }) }],
    ["a version with no file", "server", { manifest: (body) => ({ ...body, version: 9 }) }],
    ["a wrong count", "invalid", { manifest: (body) => ({ ...body, recipeCount: 3 }) }],
    ["a null catalog", "invalid", { catalog: () => null }],
    ["a repeated id", "invalid", serving(SOUP)],
    ["a missing flag", "invalid", serving({ ...STEW, contains: { grains: false } })],
    ["a wrong type", "invalid", serving({ ...STEW, totalMin: "150" })],
    ["a grain", "invalid", withFood("quinoa")],
    ["an unlisted sweetener", "invalid", withFood("agave syrup")],
    ["other dairy", "invalid", withFood("heavy cream")],
    [
      "more than a phone can read back",
      "oversized",
      serving({ ...STEW, description: incompressibleText(1_850_000) }),
    ],
  ])("after %s everything stays, and the next good version applies", async (_, cause, fault) => {
    await app.useEverywhere("salmon");
    const stored = () => [...device.disk.values].filter(([key]) => key !== "arrowroot.settings");
    const before = stored();
    api.publish([SOUP, STEW]);
    api.fault = fault;

    expect(await app.update()).toBe("failed");
    await comeToRest();
    expect([versionOf(app), failureOf(app)]).toEqual([1, cause]);
    expect(stored()).toEqual(before);

    api.fault = null;
    await app.update();
    expect([versionOf(app), failureOf(app)]).toEqual([2, null]);
  });

  test("a catalog that cannot be written is not shown either", async () => {
    api.publish([SOUP]);
    device.disk.isReadOnly = true;
    await app.update();
    expect([versionOf(app), failureOf(app)]).toEqual([1, "storage"]);
  });

  test.each([
    ["cut short", (text) => text.slice(0, -40)],
    ["changed by one letter", (text) => text.replace(/"pages":\["./, '"pages":["_')],
    ["changed by an accent", (text) => text.replace("Produce", "Průduce")],
    ["in a newer format", (text) => text.replace('"format":2', '"format":99')],
  ])("a stored catalog that is %s downloads again, and costs no record", async (_, spoil) => {
    await app.useEverywhere("soup");
    await app.setDiet({ freeOf: ["nut"] });
    const before = app.records();
    const { values } = device.disk;
    values.set("arrowroot.catalog", spoil(values.get("arrowroot.catalog")));

    device.goOffline();
    expect((await device.launch()).select(selectCatalog).isMissing).toBe(true);
    device.goOnline();
    api.requests = [];
    app = await device.launch();
    expect([versionOf(app), api.requests]).toEqual([1, ["manifest", "catalog"]]);
    expect(app.records()).toEqual(before);
  });
});

// What a failed check costs, and how often the cook hears of it.
import { lastCheckLines } from "../../src/domain/catalog/updates";
import {
  failureDismissed,
  selectCatalog,
  selectFailure,
  selectHasUpdateBanner,
} from "../../src/store/catalog/catalog";
import { resume } from "../../src/store/launch";
import stored from "../fixtures/format1/storage.json";
import { RECIPES } from "../fixtures/recipes";
import { comeToRest, createDevice, launchApp } from "../support/device";

let app, device, api;
const version = () => app.select(selectCatalog).meta.version;
const hasBanner = () => app.select(selectHasUpdateBanner);

describe("a day after the last check, with a new version out", () => {
  beforeEach(async () => {
    app = await launchApp();
    ({ device } = app);
    ({ api } = device);
    api.publish(RECIPES);
    device.clock.passHours(24);
  });

  function settingsText() {
    const { lastCheckedAt, failedCheck } = app.records().settings;
    return lastCheckLines(lastCheckedAt, failedCheck).join(". ");
  }

  test("a failure is told after a restart, until a check succeeds", async () => {
    api.fault = 500;
    await device.launch();
    app = await device.launch();
    expect(settingsText()).toBe(
      "Last check failed Jan 8, 2027, 12:00 PM. The recipe server answered with an error.",
    );
    expect(hasBanner()).toBe(false);

    api.fault = null;
    device.clock.passHours(1);
    await app.update();
    await comeToRest();
    app = await device.launch();
    expect(settingsText()).toBe("Last checked Jan 8, 2027, 1:00 PM");
  });

  test.each([
    ["portal", 2],
    ["unreachable", 2],
    ["timeout", 2],
    [500, 1],
    ["corrupt", 1],
  ])("after the fault %s, the next launch that day has version %d", async (fault, expected) => {
    api.fault = fault;
    app = await device.launch();
    expect(hasBanner()).toBe(true);
    api.fault = null;
    app = await device.launch();
    expect(version()).toBe(expected);
  });

  test("behind a portal, a dismissed banner returns only when the cook asks", async () => {
    api.fault = "portal";
    await app.dispatch(resume());
    app.dispatch(failureDismissed());
    expect([await app.dispatch(resume()), hasBanner()]).toEqual(["failed", false]);
    expect([await app.update(), hasBanner()]).toEqual(["failed", true]);
  });

  test("a check that is skipped offline does not hide a failure", async () => {
    api.fault = "timeout";
    await app.dispatch(resume());
    device.goOffline();
    expect([await app.dispatch(resume()), app.select(selectFailure)]).toEqual([
      "skipped",
      "timeout",
    ]);
  });

  test("another tab's success takes the banner down", async () => {
    api.fault = "unreachable";
    app = await device.launch({ isTab: true });
    expect(hasBanner()).toBe(true);
    api.fault = null;
    await device.launch({ isTab: true });
    await device.disk.tellTabs();
    await comeToRest();
    expect([version(), hasBanner()]).toEqual([2, false]);
  });

  test("a bad body that only a cache holds is passed over in the same check", async () => {
    api.fault = { catalog: (body, { cacheKey }) => (cacheKey ? body : { ...body, version: 1 }) };
    expect([await app.dispatch(resume()), version(), hasBanner()]).toEqual(["updated", 2, false]);
  });
});

describe("fetching again the version that 1.0 stored", () => {
  const isWhole = () => app.select(selectCatalog).format > 1;

  beforeEach(() => {
    const { lastCheckedAt } = JSON.parse(stored["arrowroot.settings"]).data;
    device = createDevice({ stored, time: lastCheckedAt });
    ({ api } = device);
    api.publish(RECIPES);
  });

  test.each(["portal", "unreachable", 500, "corrupt"])(
    "says nothing of the fault %s, and succeeds at the next launch",
    async (fault) => {
      api.fault = fault;
      app = await device.launch();
      expect([isWhole(), hasBanner(), app.select(selectFailure)]).toEqual([false, false, null]);
      api.fault = null;
      app = await device.launch();
      expect(isWhole()).toBe(true);
    },
  );

  test("does not download a bad body again at each return to the app", async () => {
    api.fault = "corrupt";
    app = await device.launch();
    api.requests = [];
    await app.dispatch(resume());
    expect(api.requests).toEqual([]);
  });

  test("is not called an update", async () => {
    device.goOffline();
    app = await device.launch();
    device.goOnline();
    expect([await app.update(), isWhole()]).toEqual(["current", true]);
  });

  test("tells its failure to a cook who asks meanwhile", async () => {
    api.fault = "unreachable";
    app = await device.launch();
    app.dispatch(resume());
    expect([await app.update(), hasBanner()]).toEqual(["failed", true]);
  });
});

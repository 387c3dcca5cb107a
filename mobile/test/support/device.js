import { setImmediate } from "node:timers/promises";
import { createStore } from "../../src/store/createStore";
import { launch } from "../../src/store/launch";
import { CATALOG_URL } from "../fixtures/catalogs";
import { recipe } from "../fixtures/recipes";
import { createClock } from "./clock";
import { createCook } from "./cook";
import { createFakeCatalogApi } from "./fakeCatalogApi";
import { createMemoryDisk } from "./memoryDisk";

/** The stand-ins use no timers, so all that can happen has happened by the event loop's next turn. */
export const comeToRest = () => setImmediate();

/** All that is outside the app: the host with its `recipes`, a disk with what is `stored`, a clock. */
export function createDevice({ recipes, foods, stored, time } = {}) {
  let lastId = 0;
  let running = null;

  const device = {
    api: createFakeCatalogApi(recipes, foods),
    disk: createMemoryDisk(stored),
    clock: createClock(time),
    region: "US",
    isKnownOffline: async () => false,
    deleteCachedFiles: async () => {},
    /** An unexpected error fails the test, unless the test replaces this. */
    reportError(error) {
      throw error;
    },

    goOffline() {
      device.isKnownOffline = async () => true;
      device.api.fault = "unreachable";
    },

    goOnline() {
      device.isKnownOffline = async () => false;
      device.api.fault = null;
    },

    /** A new run of the app, not yet launched. Unless it `isTab`, it kills the run before. */
    start(options = {}) {
      if (!options.isTab) running?.stop();
      const storage = options.isTab
        ? device.disk.connectTab()
        : (running = device.disk.connectPhone(options));
      const store = createStore({
        api: device.api,
        catalogUrl: CATALOG_URL,
        storage,
        isKnownOffline: () => device.isKnownOffline(),
        deleteCachedFiles: () => device.deleteCachedFiles(),
        readRegion: () => device.region,
        reportError: (error) => device.reportError(error),
        now: device.clock.now,
        yieldToUi: () => Promise.resolve(),
        newId: () => `id-${(lastId += 1)}`,
      });
      return { ...createCook(store), store, storage, device };
    },

    /** A run of the app that has loaded, checked for a catalog and come to rest. */
    async launch(options) {
      const app = device.start(options);
      app.dispatch(launch());
      await comeToRest();
      return app;
    },
  };
  return device;
}

export const launchApp = (options) => createDevice(options).launch();

/** An app whose list holds one recipe ("dish 1", "dish 2"…) for each array of ingredients. */
export async function launchWithList(...ingredientLists) {
  const recipes = ingredientLists.map((lines, index) => recipe(`dish ${index + 1}`, lines));
  const app = await launchApp({ recipes });
  for (const { id } of recipes) await app.list(id);
  return app;
}

import { CatalogFailure } from "../../src/domain/catalog/updates";
import { release } from "../fixtures/catalogs";

const failWith = (kind) => () => Promise.reject(new CatalogFailure(kind));

/** How each fault changes the manifest or the catalog on its way. */
const FAULTS = {
  stale: { manifest: (manifest) => ({ ...manifest, version: 1 }) },
  corrupt: { catalog: failWith("malformed") },
  portal: { manifest: failWith("malformed") },
  timeout: { manifest: failWith("timeout") },
  500: { manifest: failWith("server") },
  unreachable: { manifest: failWith("unreachable") },
  silent: { manifest: () => new Promise(() => {}) },
};

/** Stands in for the catalog host. Set `fault` to a key of FAULTS, or to a fault of that form. */
export function createFakeCatalogApi(recipes, foods) {
  let published = release(recipes, 1, foods);

  async function answer(file, options) {
    api.requests.push(file);
    const body = JSON.parse(JSON.stringify(published[file]));
    const spoil = (FAULTS[api.fault] ?? api.fault)?.[file];
    return spoil ? spoil(body, options) : body;
  }

  const api = {
    fault: null,
    requests: [],
    publish(nextRecipes, nextFoods = foods) {
      published = release(nextRecipes, published.manifest.version + 1, nextFoods);
    },
    fetchManifest: () => answer("manifest"),
    fetchCatalog: (version, options) =>
      version === published.manifest.version ? answer("catalog", options) : failWith("server")(),
  };
  return api;
}

import { catalogApplied } from "./catalog";
import { checkForUpdates } from "./catalogUpdate";
import { storageLoaded } from "./events";
import { CATALOG_KEY, loadCatalog } from "./persistence/storedCatalog";
import { readToday } from "./today";

const followOtherTab = (key) => async (dispatch, getState, services) => {
  if (key === null) return;
  if (key !== CATALOG_KEY) return services.keeper.refresh(key);
  const catalog = await loadCatalog(services);
  if (catalog) dispatch(catalogApplied({ catalog }));
};

/** Shows what is saved, then looks for a newer catalog. */
export const launch = () => async (dispatch, getState, services) => {
  dispatch(readToday());
  const [catalog, records] = await Promise.all([loadCatalog(services), services.keeper.load()]);
  dispatch(storageLoaded({ catalog, records }));
  services.storage.watch?.((key) => dispatch(followOtherTab(key)));
  return dispatch(checkForUpdates());
};

/** Coming back to the foreground counts as a launch. */
export const resume = () => (dispatch) => {
  dispatch(readToday());
  return dispatch(checkForUpdates());
};

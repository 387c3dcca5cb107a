import { checkForUpdates } from "./catalogUpdate";
import { catalogApplied, storageLoaded } from "./events";
import { CATALOG_KEY, loadCatalog } from "./persistence/storedCatalog";
import { readToday } from "./today";

const followOtherTab = (key) => async (dispatch, getState, services) => {
  if (key !== CATALOG_KEY) return services.persistor.refresh(key).catch(services.reportError);
  const catalog = await loadCatalog(services);
  if (!catalog.isMissing) dispatch(catalogApplied({ catalog }));
};

/** Shows what is saved, then looks for a newer catalog. */
export const launch = () => async (dispatch, getState, services) => {
  dispatch(readToday());
  services.storage.watch?.((key) => dispatch(followOtherTab(key)));
  const catalog = loadCatalog(services);
  await services.persistor.load(async (records) => {
    dispatch(storageLoaded({ catalog: await catalog, records }));
  });
  return dispatch(checkForUpdates());
};

/** Coming back to the foreground counts as a launch. */
export const resume = () => (dispatch) => {
  dispatch(readToday());
  return dispatch(checkForUpdates());
};

import { KINDS, RECORD_KINDS } from "../domain/records/recordKinds";
import { settingsForRegion } from "../domain/region";
import { selectCatalog } from "./catalog/catalog";
import { checkForUpdates } from "./catalog/catalogUpdate";
import { forgetOldCooking } from "./cooking/cooking";
import { catalogApplied, storageLoaded } from "./events";
import { CATALOG_KEY, loadCatalog } from "./persistence/storedCatalog";
import { selectReadErrors } from "./records/storageHealth";
import { settingsChanged } from "./settings";
import { readToday } from "./today";

const followOtherTab = (key) => async (dispatch, getState, services) => {
  if (key !== CATALOG_KEY) return services.persistor.refresh(key).catch(services.reportError);
  const catalog = await loadCatalog(services);
  if (!catalog.isMissing) dispatch(catalogApplied({ catalog }));
};

const isFreshInstall = (state, records) =>
  selectCatalog(state).isMissing &&
  RECORD_KINDS.every(
    (kind) => records[kind] === KINDS[kind].empty && !selectReadErrors(state)[kind],
  );

/** Shows what is saved, then looks for a newer catalog. */
export const launch = () => async (dispatch, getState, services) => {
  dispatch(readToday());
  services.storage.watch?.((key) => dispatch(followOtherTab(key)));
  const catalog = loadCatalog(services);
  await services.persistor.load(async (records) => {
    dispatch(storageLoaded({ catalog: await catalog, records }));
    dispatch(forgetOldCooking());
    if (isFreshInstall(getState(), records)) {
      dispatch(settingsChanged(settingsForRegion(services.readRegion())));
    }
  });
  return dispatch(checkForUpdates());
};

/** Catches up with the time that has passed. */
export const keepTime = () => (dispatch) => {
  dispatch(readToday());
  dispatch(forgetOldCooking());
};

/** Coming back to the foreground counts as a launch. */
export const resume = () => (dispatch) => {
  dispatch(keepTime());
  return dispatch(checkForUpdates());
};

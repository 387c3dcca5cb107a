import { readCatalog } from "@arrowroot/recipe-rules";
import { catalogFieldsHash, manifestShape } from "@arrowroot/recipe-rules/catalogShape";
import * as v from "valibot";
import { CatalogFailure, isCheckDue } from "../domain/catalog/updates";
import { checkEnded, checkStarted, selectCatalog, selectCheck } from "./catalog";
import { catalogApplied } from "./events";
import { storeCatalog } from "./persistence/storedCatalog";
import { selectSettings, settingsChanged } from "./settings";

/** An earlier release stored this catalog, and left out fields that this one reads. */
const isPartlyStored = (catalog) => catalog.fieldsHash !== catalogFieldsHash();

const applyNewerCatalog = () => async (dispatch, getState, services) => {
  const manifest = await services.api.fetchManifest();
  if (!v.is(manifestShape, manifest)) throw new CatalogFailure("malformed");
  const stored = selectCatalog(getState());
  const leastWanted = stored.meta.version + (isPartlyStored(stored) ? 0 : 1);
  if (manifest.version < leastWanted) return "current";

  const download = await services.api.fetchCatalog(manifest.version);
  const { problems, catalog } = readCatalog(download, manifest);
  if (problems.length > 0) throw new CatalogFailure("invalid", { cause: problems });
  dispatch(catalogApplied({ catalog: await storeCatalog(services, catalog, manifest) }));
  return "updated";
};

const runCheck =
  (isNeeded) =>
  async (dispatch, getState, { now, isKnownOffline, reportError }) => {
    dispatch(checkStarted());
    const isOffline = await isKnownOffline().catch(() => false);
    // A needed check goes ahead regardless: the host may be on this very machine.
    if (isOffline && !isNeeded) {
      dispatch(checkEnded({ failure: null }));
      return "skipped";
    }
    try {
      const outcome = await dispatch(applyNewerCatalog());
      dispatch(checkEnded({ failure: null }));
      return outcome;
    } catch (error) {
      const isExpected = error instanceof CatalogFailure;
      if (!isExpected) reportError(error);
      const cause = isOffline ? "offline" : error.kind;
      dispatch(checkEnded({ failure: isExpected ? cause : "bug" }));
      return "failed";
    } finally {
      // Noted only now, so that a check cut short by closing the app is tried again.
      dispatch(settingsChanged({ lastCheckedAt: now().toISOString() }));
    }
  };

/**
 * Looks for a newer catalog if a check is due or the cook `asked` for one, or joins the check that
 * is running. Resolves to "updated", "current", "failed" or "skipped".
 */
export const checkForUpdates =
  ({ asked = false } = {}) =>
  async (dispatch, getState, services) => {
    const state = getState();
    if (selectCheck(state) !== "running") {
      const isNeeded = asked || selectCatalog(state).isMissing;
      const isDue =
        isPartlyStored(selectCatalog(state)) ||
        isCheckDue(selectSettings(state).lastCheckedAt, services.now());
      if (!isNeeded && !isDue) return "skipped";
      services.latestCheck = dispatch(runCheck(isNeeded));
    }
    return services.latestCheck;
  };

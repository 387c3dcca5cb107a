import { catalogFieldsHash, manifestShape } from "@arrowroot/recipe-rules/catalogShape";
import * as v from "valibot";
import { CatalogFailure, isCheckDue } from "../../domain/catalog/updates";
import { selectSettings, settingsChanged } from "../settings";
import {
  checkEnded,
  checkWanted,
  selectCatalog,
  selectCheck,
  selectCheckReason,
  selectHasReachedHost,
} from "./catalog";
import { downloadCatalog } from "./catalogDownload";

/**
 * @typedef {object} CheckResult
 * @property {"updated"|"current"|"failed"|"skipped"} outcome
 * @property {boolean} [hasReachedHost] Only such a check uses up the day.
 * @property {string} [cause] Of a failure: a key of FAILURE_CAUSES.
 */

const SKIPPED = { outcome: "skipped" };

/** An earlier release stored this catalog, and left out fields that this one reads. */
const isPartlyStored = (catalog) => catalog.fieldsHash !== catalogFieldsHash();

/** Resolves to a CheckResult. */
const askHost = () => async (dispatch, getState, services) => {
  function failed(error, hasReachedHost) {
    const isExpected = error instanceof CatalogFailure;
    if (!isExpected) services.reportError(error);
    return { outcome: "failed", hasReachedHost, cause: isExpected ? error.kind : "bug" };
  }

  let manifest;
  try {
    manifest = await services.api.fetchManifest();
    if (!v.is(manifestShape, manifest)) throw new CatalogFailure("malformed");
  } catch (error) {
    if (selectCheckReason(getState()) === "refetch") return SKIPPED;
    return failed(error, error.kind === "server");
  }

  const download = () =>
    dispatch(downloadCatalog(manifest)).then(
      () => ({ outcome: "updated", hasReachedHost: true }),
      (error) => failed(error, true),
    );
  const stored = selectCatalog(getState());
  if (manifest.version > stored.meta.version) return download();
  // However this one ends, the cook has the latest recipes.
  if (manifest.version === stored.meta.version && isPartlyStored(stored)) await download();
  return { outcome: "current", hasReachedHost: true };
};

const runCheck = () => async (dispatch, getState, services) => {
  const isOffline = await services.isKnownOffline().catch(() => false);
  // A needed check goes ahead regardless: the host may be on this very machine.
  const isPointless = isOffline && selectCheckReason(getState()) !== "needed";
  const { outcome, hasReachedHost, cause } = isPointless ? SKIPPED : await dispatch(askHost());

  // Noted only now, so that a check cut short by closing the app is tried again.
  if (outcome !== "skipped") {
    const at = services.now().toISOString();
    const told = isOffline && !hasReachedHost ? "offline" : cause;
    const failedCheck = cause ? { at, cause: told } : null;
    dispatch(settingsChanged({ failedCheck, ...(hasReachedHost && { lastCheckedAt: at }) }));
  }
  dispatch(checkEnded({ outcome, hasReachedHost }));
  return outcome;
};

function reasonToCheck(state, now) {
  const catalog = selectCatalog(state);
  if (catalog.isMissing) return "needed";
  if (isCheckDue(selectSettings(state).lastCheckedAt, now)) return "due";
  return isPartlyStored(catalog) && !selectHasReachedHost(state) ? "refetch" : null;
}

/**
 * Looks for a newer catalog if there is a reason to or the cook `asked`, or joins the check that is
 * running. Resolves to the `outcome` of a CheckResult.
 */
export const checkForUpdates =
  ({ asked = false } = {}) =>
  async (dispatch, getState, services) => {
    if (selectCheck(getState()) === "running") {
      if (asked) dispatch(checkWanted("needed"));
      return services.latestCheck;
    }
    const reason = asked ? "needed" : reasonToCheck(getState(), services.now());
    if (reason === null) return "skipped";
    dispatch(checkWanted(reason));
    services.latestCheck = dispatch(runCheck());
    return services.latestCheck;
  };

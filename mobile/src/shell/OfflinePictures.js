import { useEffect, useState } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { PictureContext } from "../components/recipe/pictureContext";
import { createPrefetcher, picturesOf } from "../domain/catalog/pictures";
import { isSavingData, onChanceToRetry } from "../services/connectivity";
import { dropPicturesExcept, keepPicture, sourceOf } from "../services/keptPictures";
import { selectCatalog } from "../store/catalog/catalog";
import { selectCardPictures, selectOwnPictures } from "../store/catalog/pictures";
import { reportError } from "../store/errors";

// The pictures on screen go first.
const HEAD_START_MS = 1000;

const PICTURE_SERVICES = { sourceOf, onChanceToRetry };

/** Fetches pictures ahead, so that they show offline, and tells its `children` where they are. */
export default function OfflinePictures({ children }) {
  const store = useStore();
  const catalog = useSelector(selectCatalog);
  const ownPictures = useSelector(selectOwnPictures, shallowEqual);
  const [keepAll] = useState(() => createPrefetcher(keepPicture));
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    const round = new AbortController();
    let stopWaiting;
    const headStart = setTimeout(async () => {
      const cards = isSavingData() ? [] : selectCardPictures(store.getState());
      const hasAll = await keepAll([...ownPictures, ...cards], round.signal);
      if (hasAll || round.signal.aborted) return;
      stopWaiting = onChanceToRetry(() => setRetries(retries + 1), retries);
    }, HEAD_START_MS);
    return () => {
      clearTimeout(headStart);
      round.abort();
      stopWaiting?.();
    };
  }, [store, keepAll, catalog, ownPictures, retries]);

  useEffect(() => {
    if (catalog.isMissing) return undefined;
    const report = (error) => store.dispatch(reportError(error));
    const tidy = () =>
      dropPicturesExcept(picturesOf([...catalog.authors, ...catalog.summaries])).catch(report);
    const headStart = setTimeout(tidy, HEAD_START_MS);
    return () => clearTimeout(headStart);
  }, [store, catalog]);

  return <PictureContext value={PICTURE_SERVICES}>{children}</PictureContext>;
}

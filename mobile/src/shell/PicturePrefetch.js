import { createSelector } from "@reduxjs/toolkit";
import { Image } from "expo-image";
import { useEffect, useRef, useState } from "react";
import { useSelector } from "react-redux";
import { useOnForeground } from "../components/useOnForeground";
import { recipeSummaryIn } from "../domain/catalog/catalog";
import { selectCatalog } from "../store/catalog";
import { selectFavorites } from "../store/favorites";
import { selectQueue } from "../store/queue";

// The pictures on screen go first.
const HEAD_START_MS = 1000;

const selectWantedPictures = createSelector(
  [selectQueue, selectFavorites, selectCatalog],
  (queue, favorites, catalog) =>
    [...queue, ...favorites]
      .map(({ recipeId }) => recipeSummaryIn(catalog, recipeId))
      .flatMap((summary) => [summary?.thumbnailUrl, summary?.imageUrl])
      .filter(Boolean),
);

/** Fetches the pictures of queued and favorite recipes ahead, so that they show offline. */
export default function PicturePrefetch() {
  const urls = useSelector(selectWantedPictures);
  const requested = useRef(new Set());
  const [returns, setReturns] = useState(0);
  useOnForeground(() => setReturns(returns + 1));

  useEffect(() => {
    async function fetchOnce(url) {
      if (requested.current.has(url)) return;
      requested.current.add(url);
      if (!(await Image.prefetch(url, "disk"))) requested.current.delete(url);
    }
    const timer = setTimeout(() => urls.forEach(fetchOnce), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [urls, returns]);

  return null;
}

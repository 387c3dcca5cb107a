import { combineSlices, configureStore, lruMemoize } from "@reduxjs/toolkit";
import { catalogSlice } from "./catalog/catalog";
import { cookingSlice } from "./cooking/cooking";
import { timersSlice } from "./cooking/timers";
import { browseSlice } from "./finding/browse";
import { notEatingSlice } from "./household/household";
import { createPersistor } from "./persistence/persistor";
import { queueSlice } from "./plan/queue";
import { favoritesSlice } from "./records/favorites";
import { historySlice } from "./records/history";
import { notesSlice } from "./records/notes";
import { storageHealthSlice } from "./records/storageHealth";
import { settingsSlice } from "./settings";
import { shoppingSlice, withCurrentList } from "./shopping/shopping";
import { todaySlice } from "./today";

const slices = combineSlices(
  browseSlice,
  catalogSlice,
  cookingSlice,
  favoritesSlice,
  historySlice,
  notEatingSlice,
  notesSlice,
  queueSlice,
  settingsSlice,
  shoppingSlice,
  storageHealthSlice,
  timersSlice,
  todaySlice,
);

// A form's event is reduced to be stored, and then dispatched. One result serves both, unless the
// state has changed in between.
const reducer = lruMemoize((state, event) => withCurrentList(slices(state, event)));

// The development checks would otherwise walk every recipe after every action.
const BUT_THE_CATALOG = { ignoredPaths: ["catalog.content"], warnAfter: Infinity };

/** `outside` is all that the store needs of the world, as index.js lists it. */
export function createStore(outside) {
  const services = { ...outside };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: BUT_THE_CATALOG,
        serializableCheck: { ...BUT_THE_CATALOG, ignoredActionPaths: ["payload.catalog"] },
      }),
  });
  services.persistor = createPersistor(store, reducer, outside);
  return store;
}

import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { browseSlice } from "./browse";
import { catalogSlice } from "./catalog";
import { cookingSlice } from "./cooking";
import { favoritesSlice } from "./favorites";
import { historySlice } from "./history";
import { notEatingSlice } from "./household";
import { notesSlice } from "./notes";
import { createPersistor } from "./persistence/persistor";
import { queueSlice } from "./queue";
import { settingsSlice } from "./settings";
import { shoppingSlice, withCurrentList } from "./shopping";
import { storageHealthSlice } from "./storageHealth";
import { timersSlice } from "./timers";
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

const reducer = (state, event) => withCurrentList(slices(state, event));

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

import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { browseSlice } from "./browse";
import { catalogSlice } from "./catalog";
import { favoritesSlice } from "./favorites";
import { historySlice } from "./history";
import { notesSlice } from "./notes";
import { createKeeper } from "./persistence/keeper";
import { queueSlice } from "./queue";
import { settingsSlice } from "./settings";
import { shoppingSlice } from "./shopping";
import { storageHealthSlice } from "./storageHealth";
import { todaySlice } from "./today";

const reducer = combineSlices(
  browseSlice,
  catalogSlice,
  favoritesSlice,
  historySlice,
  notesSlice,
  queueSlice,
  settingsSlice,
  shoppingSlice,
  storageHealthSlice,
  todaySlice,
);

/** `outside` is all that the store needs of the world, as index.js lists it. */
export function createStore(outside) {
  const services = { ...outside };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // Both development checks would walk the whole catalog after every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  services.keeper = createKeeper(store, outside);
  return store;
}

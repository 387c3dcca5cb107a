import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import App from "./App";
import { createCatalogApi } from "./src/api/catalogApi";
import { findCatalogUrl } from "./src/api/catalogUrl";
import { deleteCachedFiles } from "./src/services/cachedFiles";
import { isKnownOffline } from "./src/services/connectivity";
import { newId } from "./src/services/ids";
import { keepAvailableOffline } from "./src/services/offlineCache";
import { readRegion } from "./src/services/region";
import { reportError } from "./src/services/reportError";
import { storage } from "./src/services/storage";
import { createStore } from "./src/store/createStore";
import { launch } from "./src/store/launch";

const catalogUrl = findCatalogUrl();
const store = createStore({
  api: createCatalogApi(catalogUrl),
  catalogUrl,
  storage,
  deleteCachedFiles,
  isKnownOffline,
  readRegion,
  reportError,
  now: () => new Date(),
  newId,
  yieldToUi: () => new Promise((resolve) => setTimeout(resolve)),
});

SplashScreen.preventAutoHideAsync();
store.dispatch(launch());
keepAvailableOffline();

registerRootComponent(function Arrowroot() {
  return <App store={store} />;
});

import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_CATALOG_PORT ?? 4000;

/** In development the catalog host runs on the machine that serves the bundle. */
function developmentUrl() {
  // A debug build made with Xcode or Gradle is not told which machine that is.
  const { hostUri = "localhost" } = Constants.expoConfig;
  const { hostname } = Platform.OS === "web" ? window.location : new URL(`http://${hostUri}`);
  return `http://${hostname}:${DEVELOPMENT_PORT}`;
}

/** A phone release always has the setting: metro.config.js refuses to bundle one without it. */
export function findCatalogUrl() {
  const setting = process.env.EXPO_PUBLIC_CATALOG_URL;
  if (setting) return setting.replace(/\/+$/, "");
  return __DEV__ ? developmentUrl() : window.location.origin;
}

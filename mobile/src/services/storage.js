import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

const watchOtherTabs = (onChange) => window.addEventListener("storage", ({ key }) => onChange(key));

export const storage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  // Only in a browser can something else write while the app runs.
  watch: Platform.OS === "web" ? watchOtherTabs : null,
};

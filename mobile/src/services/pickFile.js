import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { ignoreWhileBusy } from "./ignoreWhileBusy";
import { openPickedFile } from "./openPickedFile";

// Any type: a backup that went through e-mail or a drive is often no longer marked as JSON.
const OPTIONS = {
  base64: false,
  // Android reads the file where it is. In Expo Go, a copy would lie outside the app's own folders.
  copyToCacheDirectory: Platform.OS !== "android",
};

async function pick() {
  const { canceled, assets } = await getDocumentAsync(OPTIONS);
  if (canceled) return null;
  const file = openPickedFile(assets[0]);
  return { size: file.size, readBytes: () => file.arrayBuffer() };
}

/**
 * Lets the user choose a file: `{size, readBytes}`, or null if they cancel. A phone refuses a second
 * picker, whereas an older browser never tells that the first was canceled.
 */
export const pickFile = Platform.OS === "web" ? pick : ignoreWhileBusy(pick);

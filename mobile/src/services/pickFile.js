import { getDocumentAsync } from "expo-document-picker";
import { openPickedFile } from "./openPickedFile";

/** Lets the user choose a file: `{size, readBytes}`, or null if they cancel. */
export async function pickFile() {
  // Any type: a backup that went through e-mail or a drive is often no longer marked as JSON.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const file = openPickedFile(assets[0]);
  return { size: file.size, readBytes: () => file.arrayBuffer() };
}

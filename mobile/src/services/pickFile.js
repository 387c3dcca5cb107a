import { getDocumentAsync } from "expo-document-picker";
import { openPickedFile } from "./openPickedFile";

/** Lets the user choose a file: `{size, readText}`, or null if they cancel. */
export async function pickFile() {
  // Any type: a backup that went through e-mail or a drive is often no longer marked as JSON.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const file = openPickedFile(assets[0]);
  const readText = async () => new TextDecoder().decode(await file.arrayBuffer());
  return { size: file.size, readText };
}

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { ignoreWhileBusy } from "./ignoreWhileBusy";

/** Offers text to the system share sheet, which takes only files, and on Android one at a time. */
export const shareFile = ignoreWhileBusy(async ({ name, text, mimeType }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
});

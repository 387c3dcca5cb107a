import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers text to the system share sheet, which takes only files. */
export async function shareFile({ name, text, mimeType }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

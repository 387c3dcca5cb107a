import path from "node:path";
import { writeSampleContent } from "../../dev/sampleContent.js";

export const CONTENT_DIR = path.join(import.meta.dirname, "../.output/content");
export const PUBLISHED_DIR = path.join(import.meta.dirname, "../.output/published");

export default async function publishOnce() {
  // Loaded here, so that the workers do not each wait for the picture library.
  const { publishCatalog } = await import("../../backend/src/publish/publishCatalog.js");
  await writeSampleContent(CONTENT_DIR);
  await publishCatalog({ contentDir: CONTENT_DIR, outDir: PUBLISHED_DIR });
}

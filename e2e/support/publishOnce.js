import path from "node:path";

export const PUBLISHED_DIR = path.join(import.meta.dirname, "../.output/published");

export default async function publishOnce() {
  // Loaded here, so that the workers do not each wait for the picture library.
  const { publishCatalog } = await import("../../backend/src/publish/publishCatalog.js");
  await publishCatalog({ outDir: PUBLISHED_DIR });
}

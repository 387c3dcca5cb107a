import { fileURLToPath } from "node:url";

export const DEFAULT_CONTENT_DIR = fileURLToPath(new URL("../content", import.meta.url));
export const DEFAULT_PUBLISHED_DIR = fileURLToPath(new URL("../published", import.meta.url));
export const DRAFTS_DIR = fileURLToPath(new URL("../drafts", import.meta.url));
export const DEFAULT_CACHE_DIR = fileURLToPath(new URL("../.cache", import.meta.url));

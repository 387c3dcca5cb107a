// The catalog's own content. Many test files read it, so they share the tool's cache.
import { DEFAULT_CACHE_DIR, DEFAULT_CONTENT_DIR } from "../../src/folders.js";
import { openCache } from "../../src/publish/cache/cache.js";
import { readContent } from "../../src/publish/readContent.js";
import { readTables } from "../../src/publish/readTables.js";

const cache = openCache(DEFAULT_CACHE_DIR);

export const realTables = readTables(DEFAULT_CONTENT_DIR, [], cache);

export const readRealContent = () => readContent(DEFAULT_CONTENT_DIR, cache);

// Keeps what was read from the editor's files for the next run. A value is found only by the bytes
// that it was made from and the tool that made it, never by a file's date, so none can be stale.
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { deserialize, serialize } from "node:v8";
import { fullHashOf, hashOf } from "../hashOf.js";
import { toolHash } from "./toolHash.js";

/**
 * @typedef {object} Shelf What is kept about one folder of the content.
 * @property {(...inputs: (string|Buffer)[]) => {value?: unknown}} entryFor Set `value` to keep it.
 * @property {() => void} save Stores the entries that this run asked for, and drops the others.
 */

const CHECKSUM_LENGTH = fullHashOf().length;
const SHELF_FILE = /^[\da-f]{12}\.shelf$/;
const MOST_SHELVES = 20;

/** A cache that cannot be read or written only costs time, so no such failure is an error. */
function unlessDiskFails(work) {
  try {
    return work();
  } catch (error) {
    if (!error.syscall) throw error;
    return undefined;
  }
}

// The checksum also fails for a file that is half written, or that another tool wrote.
function load(file, tool) {
  const bytes = readFileSync(file);
  const [checksum, body] = [bytes.subarray(0, CHECKSUM_LENGTH), bytes.subarray(CHECKSUM_LENGTH)];
  return String(checksum) === fullHashOf(tool, body) ? deserialize(body) : undefined;
}

function store(file, tool, values) {
  const body = serialize(values);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, Buffer.concat([Buffer.from(fullHashOf(tool, body)), body]));
}

function dropOldShelves(cacheDir) {
  readdirSync(cacheDir)
    .filter((name) => SHELF_FILE.test(name))
    .map((name) => path.join(cacheDir, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs)
    .slice(MOST_SHELVES)
    .forEach((file) => rmSync(file));
}

function openShelf(file, tool) {
  const stored = unlessDiskFails(() => load(file, tool)) ?? new Map();
  const entries = new Map();

  function entryFor(...inputs) {
    const key = fullHashOf(...inputs);
    if (!entries.has(key)) entries.set(key, { value: stored.get(key) });
    return entries.get(key);
  }

  function save() {
    const values = [...entries].flatMap(([key, { value }]) => (value ? [[key, value]] : []));
    if (values.every(([key, value]) => stored.get(key) === value)) return;
    unlessDiskFails(() => {
      store(file, tool, new Map(values));
      dropOldShelves(path.dirname(file));
    });
  }

  return { entryFor, save };
}

export const NO_CACHE = { shelfFor: () => ({ entryFor: () => ({}), save() {} }) };

/** @returns {{shelfFor: (folder: string) => Shelf}} */
export function openCache(cacheDir) {
  const tool = unlessDiskFails(toolHash);
  if (!tool) return NO_CACHE;
  return { shelfFor: (folder) => openShelf(path.join(cacheDir, `${hashOf(folder)}.shelf`), tool) };
}

/** The entry's value, or else that of `read()`, which is kept unless it added to `problems`. */
export function readThrough(entry, problems, read) {
  if (entry.value) return entry.value;
  const problemsBefore = problems.length;
  const value = read();
  if (problems.length === problemsBefore) entry.value = value;
  return value;
}

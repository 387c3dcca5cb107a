import { cooking, timers } from "./kinds/cooking";
import { favorites } from "./kinds/favorites";
import { history } from "./kinds/history";
import { notes } from "./kinds/notes";
import { queue } from "./kinds/queue";
import { settings } from "./kinds/settings";
import { shopping } from "./kinds/shopping";

/**
 * @typedef {object} RecordKind One slice of the store that is stored and merged.
 * @property {string} label What the cook calls it.
 * @property {object} shape Its Valibot schema, in today's format.
 * @property {*} empty Its value on a fresh install.
 * @property {string} [key] For a list: the field that tells its records apart.
 * @property {(versions: Array) => *} merge Joins [base, ours, theirs].
 * @property {(value: *) => string[]} contents What a value holds, in words.
 * @property {(ours: *, theirs: *) => string[]} losses What replacing ours would lose, in words.
 */

/** @type {Record<string, RecordKind>} */
export const KINDS = { favorites, notes, queue, history, shopping, cooking, timers, settings };

export const RECORD_KINDS = Object.keys(KINDS);

/** A backup leaves out what is on the stove now, and a restore leaves that alone. */
export const BACKED_UP_KINDS = RECORD_KINDS.filter((kind) => !["cooking", "timers"].includes(kind));

/** What Delete my data removes: everything but the settings. */
export const LIST_KINDS = RECORD_KINDS.filter((kind) => KINDS[kind].key);

export const changedKinds = (before, after) =>
  RECORD_KINDS.filter((kind) => before[kind] !== after[kind]);

export const mergeRecords = (kind, { base, ours, theirs }) =>
  ours === base ? theirs : KINDS[kind].merge([base, ours, theirs]);

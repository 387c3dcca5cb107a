// The one path by which stored values and backups of any released format reach today's.
import { shapes as format1Shapes } from "./format1/shapes";
import { upgrades as format1Upgrades } from "./format1/upgrades";
import { KINDS } from "./recordKinds";
import { validate } from "./validate";

/** In order, from format 1. */
const EARLIER_FORMATS = [{ shapes: format1Shapes, upgrades: format1Upgrades }];

export const RECORDS_FORMAT = EARLIER_FORMATS.length + 1;

export const isNewerFormat = (format) => Number.isInteger(format) && format > RECORDS_FORMAT;

export const isKnownFormat = (format) =>
  Number.isInteger(format) && format >= 1 && format <= RECORDS_FORMAT;

/** The sound part of `data`, in today's format, as `value`, and whether that was all of it. */
export function migrate(kind, format, data) {
  let value = data;
  let isWhole = true;

  function keepSoundPart(shape) {
    const sound = validate(shape, value);
    value = sound.value;
    isWhole &&= sound.isWhole;
  }

  for (const { shapes, upgrades } of EARLIER_FORMATS.slice(format - 1)) {
    keepSoundPart(shapes[kind]);
    value = upgrades[kind](value);
  }
  keepSoundPart(KINDS[kind].shape);

  const { key } = KINDS[kind];
  if (!key) return { value, isWhole };
  const distinct = [...new Map(value.map((record) => [record[key], record])).values()];
  return { value: distinct, isWhole: isWhole && distinct.length === value.length };
}

/** Whether a format had this kind of record at all. */
export const hasKind = (format, kind) => kind in (EARLIER_FORMATS[format - 1]?.shapes ?? KINDS);

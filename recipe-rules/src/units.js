/**
 * `plural`: the spelling from 2 up; abbreviations have none.
 * `smaller`: the unit to step down to, and how many of it make one of this.
 * `tidier`: the unit of an exact equivalent, offered from `from` of this unit up.
 */
export const UNITS = new Map(
  Object.entries({
    cup: { plural: "cups", smaller: { unit: "tbsp", per: 16 } },
    tbsp: { smaller: { unit: "tsp", per: 3 }, tidier: [{ unit: "cup", per: 16, from: 12 }] },
    tsp: {
      tidier: [
        { unit: "cup", per: 48, from: 12 },
        { unit: "tbsp", per: 3, from: 6 },
      ],
    },
    lb: { smaller: { unit: "oz", per: 16 } },
    oz: { tidier: [{ unit: "lb", per: 16, from: 16 }] },
    g: { metric: true },
    ml: { metric: true },
    kg: { metric: true, smaller: { unit: "g", per: 1000 } },
    l: { metric: true, smaller: { unit: "ml", per: 1000 } },
    bunch: { plural: "bunches", counted: true },
    can: { plural: "cans", counted: true },
    clove: { plural: "cloves", counted: true },
    head: { plural: "heads", counted: true },
    sheet: { plural: "sheets", counted: true },
    slice: { plural: "slices", counted: true },
    sprig: { plural: "sprigs", counted: true },
    stalk: { plural: "stalks", counted: true },
  }),
);

/** A unit this table lacks is shown as the catalog spells it. */
export const unitFacts = (unit) => UNITS.get(unit) ?? {};

/** Whether the shop sells it in whole pieces: lemons, or bunches of something. */
export const isCounted = (unit) => unit === null || unitFacts(unit).counted === true;

/** Where a unit stands in "¼ cup + 2 tbsp + 3 lemons": in this table's order, a bare count last. */
export const placeOfUnit = (unit) => (unit === null ? UNITS.size : [...UNITS.keys()].indexOf(unit));

/**
 * `plural`: the spelling from 2 up; abbreviations have none.
 * `spellings`: other ways to write it, each of which may also take an s.
 * `smaller`: the unit to step down to, and how many of it make one of this.
 */
export const UNITS = new Map(
  Object.entries({
    cup: { plural: "cups", spellings: ["c"], smaller: { unit: "tbsp", per: 16 } },
    tbsp: {
      spellings: ["tablespoon", "tbs", "tbl", "tblsp"],
      smaller: { unit: "tsp", per: 3 },
    },
    tsp: { spellings: ["teaspoon"] },
    lb: { spellings: ["pound"], smaller: { unit: "oz", per: 16 } },
    oz: { spellings: ["ounce"] },
    g: { metric: true, spellings: ["gram", "gramme"] },
    ml: { metric: true, spellings: ["milliliter", "millilitre"] },
    kg: {
      metric: true,
      spellings: ["kilo", "kilogram", "kilogramme"],
      smaller: { unit: "g", per: 1000 },
    },
    l: { metric: true, spellings: ["liter", "litre"], smaller: { unit: "ml", per: 1000 } },
    bunch: { plural: "bunches", counted: true },
    can: { plural: "cans", counted: true },
    clove: { plural: "cloves", counted: true },
    drop: { plural: "drops", counted: true },
    head: { plural: "heads", counted: true },
    leaf: { plural: "leaves", counted: true },
    sheet: { plural: "sheets", counted: true },
    slice: { plural: "slices", counted: true },
    sprig: { plural: "sprigs", counted: true },
    stalk: { plural: "stalks", counted: true },
    strip: { plural: "strips", counted: true },
    thread: { plural: "threads", counted: true },
    wedge: { plural: "wedges", counted: true },
  }),
);

const UNIT_BY_SPELLING = new Map(
  [...UNITS].flatMap(([unit, { plural = `${unit}s`, spellings = [] }]) =>
    [unit, plural, ...spellings.flatMap((word) => [word, `${word}s`])].map((word) => [word, unit]),
  ),
);

/** This table's name for a unit ("Tbsp.", "grams"), or the spelling as it is if the table lacks it. */
export const standardUnit = (spelling) =>
  UNIT_BY_SPELLING.get(spelling.trim().toLowerCase().replace(/\.$/, "")) ?? spelling;

/** A unit this table lacks is shown as the catalog spells it. */
export const unitFacts = (unit) => UNITS.get(unit) ?? {};

/** Whether the shop sells it in whole pieces: lemons, or bunches of something. */
export const isCounted = (unit) => unit === null || unitFacts(unit).counted === true;

/** Where a unit stands in "¼ cup + 2 tbsp + 3 lemons": in this table's order, a bare count last. */
export const placeOfUnit = (unit) => (unit === null ? UNITS.size : [...UNITS.keys()].indexOf(unit));

/** What shops may sell a food in. */
export const PACKS = "bag bar bottle bunch can carton head jar knob pack tub tube".split(" ");

// Regions are ISO 3166 codes.
const MEASURE_IN_US_UNITS = "US AS GU MP PR UM VI FM MH PW LR".split(" ");

const SOUTH_OF_THE_EQUATOR = `
  AU NZ AS CC CK CX FJ ID NC NF NR NU PF PG PN SB TK TL TO TV VU WF WS
  AR BO BR CL EC FK PE PY UY
  ZA AO BI BW CD CG KE KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZM ZW`
  .trim()
  .split(/\s+/);

/** The settings that a fresh install starts with. A device need not say where it is. */
export const settingsForRegion = (region) => ({
  units: !region || MEASURE_IN_US_UNITS.includes(region) ? "us" : "metric",
  hemisphere: SOUTH_OF_THE_EQUATOR.includes(region) ? "south" : "north",
});

import { runInThisContext } from "node:vm";

const HOUR_MS = 60 * 60 * 1000;

/** A clock that moves only when told. It starts on a Thursday in January, at noon local time. */
export function createClock(start = "2027-01-07T12:00") {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set: (moment) => (time = new Date(moment).getTime()),
    passHours: (hours) => (time += hours * HOUR_MS),
  };
}

// Jest gives tests a copy of `process`, and Node takes the time zone only from the real one.
const { env } = runInThisContext("process");
const homeZone = env.TZ;

export function travelTo(timeZone) {
  env.TZ = timeZone;
}

export function travelHome() {
  if (homeZone === undefined) delete env.TZ;
  else env.TZ = homeZone;
}

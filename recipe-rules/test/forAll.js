import fc from "fast-check";

/** Runs the assertions in `check` on generated values, the same ones on every run. */
export function forAll(arbitraries, check) {
  fc.assert(fc.property(...arbitraries, check), { seed: 126, numRuns: 300 });
}

import fc from "fast-check";

/** Runs the assertions in `check` on generated values, the same ones on every run. */
export const forAll = (arbitraries, check, numRuns = 100) =>
  fc.assert(
    fc.asyncProperty(...arbitraries, async (...values) => {
      await check(...values);
    }),
    { seed: 126, numRuns },
  );

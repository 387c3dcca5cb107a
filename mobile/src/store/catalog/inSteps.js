/** Resolves to the last of `steps`, and lets taps be answered between them. */
export async function inSteps(steps, { yieldToUi }) {
  let result;
  for (result of steps) await yieldToUi();
  return result;
}

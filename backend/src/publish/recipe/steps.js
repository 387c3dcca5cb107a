import { stepProblems } from "../prose/checkProse.js";
import { metricWording, usWording } from "../prose/metricWording.js";
import { hasBrokenChoice, wordingAsWritten, wordingWithSwap } from "../prose/swapWording.js";

function readStep(typed, { reader, swapReader }, place) {
  const written = wordingAsWritten(typed);
  const swapped = swapReader ? wordingWithSwap(typed, reader) : written;
  const mentions = reader.read(written);
  const problems = stepProblems(written, reader, mentions);
  if (swapped !== written) problems.push(...stepProblems(swapped, swapReader));
  if (hasBrokenChoice(typed) || !written || !swapped) {
    problems.push("Write a choice as {as written|with the swap}, and leave a step either way.");
  } else if (!swapReader && typed.includes("{")) {
    problems.push(
      "{…|…} needs a swap on every butter or ghee line. Add one, or remove the choice.",
    );
  }
  new Set(problems).forEach((message) => place.report(message));

  const named = new Set(mentions.listed.flatMap(({ lines }) => lines));
  const ingredientIds = reader.lines.filter((line) => named.has(line)).map(({ id }) => id);
  return {
    textUS: usWording(written),
    textMetric: metricWording(written),
    ...(swapped !== written && {
      swapTextUS: usWording(swapped),
      swapTextMetric: metricWording(swapped),
    }),
    ...(ingredientIds.length > 0 && { ingredientIds }),
  };
}

/** The steps as published. `readers.swapReader` is null for a recipe that cannot be swapped. */
export function readSteps(typedSteps, readers, place) {
  const steps = typedSteps.map((typed, index) => ({
    order: index + 1,
    ...readStep(typed, readers, place.at(index)),
  }));
  const usedIds = new Set(steps.flatMap(({ ingredientIds = [] }) => ingredientIds));
  for (const line of readers.reader.lines.filter(({ id }) => !usedIds.has(id))) {
    const names = [...new Set([line.food.name, ...line.food.short])].join("' or '");
    line.place.report(`No step uses this line. Name it in a step as '${names}', or remove it.`);
  }
  return steps;
}

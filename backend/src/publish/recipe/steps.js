import { stepProblems } from "../prose/checkProse.js";
import { isPassing } from "../prose/listedFoods.js";
import { metricWording, usWording } from "../prose/metricWording.js";
import {
  awkwardSwaps,
  hasBrokenChoice,
  wordingAsWritten,
  wordingWithSwap,
} from "../prose/swapWording.js";

const linesOf = (mentions) => new Set(mentions.flatMap(({ lines }) => lines));

function readStep(typed, { reader, swapReader }, place) {
  const written = wordingAsWritten(typed);
  const swapped = swapReader ? wordingWithSwap(typed, reader) : written;
  const mentions = reader.read(written);
  const problems = stepProblems(written, reader, mentions);
  if (swapped !== written) {
    problems.push(...stepProblems(swapped, swapReader), ...awkwardSwaps(swapped, reader.lines));
  }
  if (hasBrokenChoice(typed) || !written || !swapped) {
    problems.push("Write a choice as {as written|with the swap}, and leave a step either way.");
  } else if (!swapReader && typed.includes("{")) {
    problems.push("{…|…} needs a swap on every butter or ghee line. Add one, or drop the choice.");
  }
  new Set(problems).forEach((message) => place.report(message));

  const used = linesOf(mentions.listed.filter((mention) => !isPassing(written, mention)));
  return { written, swapped, used, mentioned: linesOf(mentions.listed) };
}

/** The steps as published. `readers.swapReader` is null for a recipe that cannot be swapped. */
export function readSteps(typedSteps, readers, place) {
  const { lines } = readers.reader;
  const steps = typedSteps.map((typed, index) => readStep(typed, readers, place.at(index)));

  for (const line of lines.filter((each) => !steps.some(({ used }) => used.has(each)))) {
    const mentioning = steps.filter(({ mentioned }) => mentioned.has(line));
    mentioning.forEach(({ used }) => used.add(line));
    if (mentioning.length > 0) continue;
    const names = [...new Set([line.food.name, ...line.food.short])].join("' or '");
    line.place.report(`No step uses this line. Name it in a step as '${names}', or remove it.`);
  }

  return steps.map(({ written, swapped, used }, index) => ({
    order: index + 1,
    textUS: usWording(written),
    textMetric: metricWording(written),
    ...(swapped !== written && {
      swapTextUS: usWording(swapped),
      swapTextMetric: metricWording(swapped),
    }),
    ...(used.size > 0 && {
      ingredientIds: lines.filter((line) => used.has(line)).map(({ id }) => id),
    }),
  }));
}

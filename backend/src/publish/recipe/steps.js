import { stepProblems } from "../prose/checkProse.js";
import { chooseWording, hasBrokenChoice, unusedWordings } from "../prose/choices.js";
import { isPassing } from "../prose/listedFoods.js";
import { metricWording, usWording } from "../prose/metricWording.js";
import { awkwardWordings, wordingWithFat } from "../prose/swapWording.js";

const linesOf = (mentions) => new Set(mentions.flatMap(({ lines }) => lines));

const inBothSystems = (text) => ({ textUS: usWording(text), textMetric: metricWording(text) });

function readStep(typed, { reader, fats, hasEveryLine }, place) {
  const written = chooseWording(typed);
  const rewordings = fats
    .map((fat) => ({ fat, text: wordingWithFat(typed, reader, fat) }))
    .filter(({ text }) => text !== written);
  const mentions = reader.read(written);
  const problems = stepProblems(written, reader, mentions);
  for (const { fat, text } of rewordings) {
    problems.push(...stepProblems(text, fat.reader), ...awkwardWordings(text, fat));
  }
  if (hasBrokenChoice(typed) || !written || rewordings.some(({ text }) => !text)) {
    problems.push("Write a choice as {as written|with the swap}, and leave a step either way.");
  } else if (hasEveryLine) problems.push(...unusedWordings(typed, fats));
  new Set(problems).forEach((message) => place.report(message));

  const used = linesOf(mentions.listed.filter((mention) => !isPassing(written, mention)));
  return { written, rewordings, used, mentioned: linesOf(mentions.listed) };
}

/** `swapTextUS` and `swapTextMetric` repeat the first swap's wording for apps that know only one. */
function fatWordings(rewordings, fats) {
  if (rewordings.length === 0) return {};
  const fatTexts = Object.fromEntries(
    rewordings.map(({ fat, text }) => [fat.food.id, inBothSystems(text)]),
  );
  const first = fatTexts[fats.find(({ isSwap }) => isSwap)?.food.id];
  return { ...(first && { swapTextUS: first.textUS, swapTextMetric: first.textMetric }), fatTexts };
}

/** The steps as published. `readers` has the recipe's `reader`, and its `fats` each with their own. */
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

  return steps.map(({ written, rewordings, used }, index) => ({
    order: index + 1,
    ...inBothSystems(written),
    ...fatWordings(rewordings, readers.fats),
    ...(used.size > 0 && {
      ingredientIds: lines.filter((line) => used.has(line)).map(({ id }) => id),
    }),
  }));
}

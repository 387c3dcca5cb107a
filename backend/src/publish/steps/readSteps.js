import { bothWordings } from "../measures/metricWording.js";
import { stepProblems } from "../prose/checkProse.js";
import { chooseWording, hasBrokenChoice, unusedWordings } from "../swaps/choices.js";
import { awkwardWordings } from "../swaps/swapWording.js";
import { byPosition } from "../text/spans.js";
import { asideProblems } from "./asides.js";
import { checkCatchAlls } from "./catchAlls.js";
import { asFraction, isWhole } from "./fractions.js";
import { readUses } from "./shares.js";
import { readParts, wordingOf } from "./stepParts.js";
import { checkUnknownParts } from "./unknownParts.js";

const inBothSystems = ({ parts, fat }) => ({
  textUS: wordingOf(parts, { system: "us", fat }),
  textMetric: wordingOf(parts, { system: "metric", fat }),
});

function readStep(typed, { reader, fats, hasEveryLine }, place) {
  const source = chooseWording(typed);
  const { parts, mentions } = readParts(source, reader);
  const written = wordingOf(parts, {});
  const rewordings = fats
    .map((fat) => {
      const chosen = chooseWording(typed, fat);
      const own = chosen === source ? parts : readParts(chosen, reader).parts;
      return { fat, parts: own, text: wordingOf(own, { fat }) };
    })
    .filter(({ text }) => text !== written);

  const problems = [...asideProblems(source, mentions), ...stepProblems(written, reader)];
  for (const { fat, text } of rewordings) {
    problems.push(...stepProblems(text, fat.reader), ...awkwardWordings(text, fat));
  }
  if (hasBrokenChoice(typed) || !written || rewordings.some(({ text }) => !text)) {
    problems.push("Write a choice as {as written|with the swap}, and leave a step either way.");
  } else if (hasEveryLine) problems.push(...unusedWordings(typed, fats));
  new Set(problems).forEach((message) => place.report(message));
  return { parts, mentions, rewordings };
}

/** `swapTextUS` and `swapTextMetric` repeat the first swap's wording for apps that know only one. */
function fatWordings(rewordings, fats) {
  if (rewordings.length === 0) return {};
  const fatTexts = Object.fromEntries(
    rewordings.map((version) => [version.fat.food.id, inBothSystems(version)]),
  );
  const first = fatTexts[fats.find(({ isSwap }) => isSwap)?.food.id];
  return { ...(first && { swapTextUS: first.textUS, swapTextMetric: first.textMetric }), fatTexts };
}

/** What cook mode lists for the step at `index`. An empty list is left out. */
function listsOf(parts, index, { lines, uses }) {
  const here = uses.filter(({ step }) => step === index).sort(byPosition);
  const goingIn = here.filter(({ share }) => share > 0);
  const goesIn = (line) => goingIn.some((use) => use.line === line);
  const wentIn = (line) => uses.some((use) => use.line === line && use.share && use.step < index);
  const earlier = here.filter(({ line, isGroup }) => !isGroup && !goesIn(line) && wentIn(line));
  const lists = {
    ingredientIds: lines.filter(goesIn).map(({ id }) => id),
    uses: goingIn.map(({ line, share }) => ({
      id: line.id,
      ...(!isWhole(share) && { share: asFraction(share) }),
    })),
    earlierIds: [...new Set(earlier.map(({ line }) => line.id))],
    timers: parts
      .filter(({ kind }) => kind === "timer")
      .map(({ seconds, action }) => ({ seconds, ...(action && { action: bothWordings(action) }) })),
  };
  return Object.fromEntries(Object.entries(lists).filter(([, list]) => list.length > 0));
}

/** The steps as published. `readers` has the recipe's `reader`, and its `fats` each with their own. */
export function readSteps(typedSteps, readers, place) {
  const { lines } = readers.reader;
  const steps = typedSteps.map((typed, index) => readStep(typed, readers, place.at(index)));
  const uses = readUses(
    lines,
    steps.flatMap(({ mentions }, step) => mentions.map((mention) => ({ ...mention, step }))),
  );
  checkUnknownParts(lines, uses);
  checkCatchAlls(uses, place);
  const ovenPart = steps.flatMap(({ parts }) => parts).find(({ oven }) => oven);

  return steps.map(({ parts, rewordings }, index) => ({
    order: index + 1,
    ...inBothSystems({ parts }),
    ...fatWordings(rewordings, readers.fats),
    ...listsOf(parts, index, { lines, uses }),
    ...(parts.includes(ovenPart) && { oven: ovenPart.oven }),
  }));
}

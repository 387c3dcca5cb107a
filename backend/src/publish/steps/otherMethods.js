// Steps are all followed, in order, so they cannot hold two ways to cook the dish.
import { anyOf } from "@arrowroot/recipe-rules/diet/wordList";
import { pattern } from "../text/pattern.js";

const APPLIANCE = anyOf(`
  instant pot, (?:slow|pressure).?cooker, crock.?pot, air.?fryer, stove(?:.?top)?, oven, microwave,
  grill`);
const WAY = anyOf("grill, broil, bake, roast, (?:pan|air|deep).?fry, fry");

const LABEL = /^[^.:!]{2,50}(?=:)/;
const NAMES_METHOD = /\b(method|instructions|directions|version|variations?)\b/i;
const MAY_NAME_METHOD = pattern(
  String.raw`^(?:(?:for|in|on|using) (?:the|an?) )?${APPLIANCE}(?<!^grill)\b(?! the)|^to ${WAY}\b|\boption$`,
);

// Alone, these usually carry on from the steps before.
const MAY_BE_A_STAGE = /^(to |(for the )?oven$)|\boption$/i;

const ENDS_BY_SERVING = /(?:^|[.!,] |\b(?:and|then) )serve\b[^.!]*[.!](?: enjoy[.!])?$/i;
const COOKS_FOR_A_TIME = pattern(String.raw`\b(?:${WAY}|cook|simmer)\b[^.]*\d ?(?:min|hour|hr)`);
const IS_FOR_LATER = /\b(re-?heat|leftover|frozen|freez|thaw|stor[ei]|ahead|remaining|rest of)/i;

function labeledMethods(steps) {
  const labeled = steps
    .map((step, index) => ({ label: step.match(LABEL)?.[0] ?? "", index }))
    .filter(({ label }) => NAMES_METHOD.test(label) || MAY_NAME_METHOD.test(label));
  // With one label, the first method is the steps before it.
  const [first, ...others] = labeled;
  const isSecond = first?.index > 0 && others.length === 0 && !MAY_BE_A_STAGE.test(first.label);
  return (isSecond ? labeled : others).map(({ label, index }) => ({
    index,
    sign: `'${label}'`,
    fix: "remove this label",
  }));
}

function methodAfterServing(steps) {
  const served = steps.findIndex((step) => ENDS_BY_SERVING.test(step));
  if (served < 0) return [];
  const index = steps.findIndex(
    (step, at) => at > served && COOKS_FOR_A_TIME.test(step) && !IS_FOR_LATER.test(step),
  );
  return index < 0
    ? []
    : [{ index, sign: `Step ${served + 1} served the dish, so this`, fix: "serve it last" }];
}

export function checkOneMethod(steps, place) {
  const labeled = labeledMethods(steps);
  for (const { index, sign, fix } of labeled.length > 0 ? labeled : methodAfterServing(steps)) {
    place
      .at(index)
      .report(
        `${sign} seems to start another way to cook it, and the app would have a cook do both. Keep one. If both are needed, ${fix}.`,
      );
  }
}

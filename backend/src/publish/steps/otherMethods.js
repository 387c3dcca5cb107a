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

export function checkOneMethod(steps, place) {
  const labeled = steps
    .map((step, index) => ({ label: step.match(LABEL)?.[0] ?? "", index }))
    .filter(({ label }) => NAMES_METHOD.test(label) || MAY_NAME_METHOD.test(label));
  // With one label, the first method is the steps before it.
  const [first, ...others] = labeled;
  const isSecond = first?.index > 0 && others.length === 0 && !MAY_BE_A_STAGE.test(first.label);
  for (const { label, index } of isSecond ? labeled : others) {
    place
      .at(index)
      .report(
        `'${label}' seems to start another way to cook it, and the app would have a cook do both. Keep one. If both are needed, remove this label.`,
      );
  }
}

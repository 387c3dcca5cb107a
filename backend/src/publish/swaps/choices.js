// A step's text may hold a choice of wordings: `{foams|shimmers}`. The first is as written, and
// the second is for any other fat. One with a label is for some fats only: `{Melt|liquid=Warm}`.
import { phraseKey } from "@arrowroot/recipe-rules/phrases";

const CHOICE = /\{([^{}]*\|[^{}]*)\}/g;
const LIQUID = "liquid";

function parseChoice(inside) {
  const [written, ...rest] = inside.split("|");
  const others = rest.map((wording) => {
    const [, label = "", text] = wording.match(/^(?:([^=]+)= ?)?(.*)$/);
    return { label: label.trim(), key: phraseKey(label), text };
  });
  return { written, others };
}

/** The labels that fit a fat, closest first. A wording with no label has the empty one. */
const labelsOf = ({ food }) => [...food.names.map(phraseKey), ...(food.liquid ? [LIQUID] : []), ""];

/** The text with each choice made for `fat`, or as written if there is none. */
export function chooseWording(typed, fat) {
  const choose = (_, inside) => {
    const { written, others } = parseChoice(inside);
    const labels = fat ? labelsOf(fat) : [];
    const [closest] = labels.flatMap((label) => others.filter(({ key }) => key === label));
    return closest?.text ?? written;
  };
  return typed
    .replace(CHOICE, choose)
    .replace(/ +(?=[ .,;]|$)/g, "")
    .trim();
}

const choicesIn = (typed) => [...typed.matchAll(CHOICE)].map(([, inside]) => parseChoice(inside));

export const hasBrokenChoice = (typed) =>
  /[{|}]/.test(typed.replace(CHOICE, "")) ||
  choicesIn(typed).some(
    ({ written, others }) =>
      written.includes("=") || new Set(others.map(({ key }) => key)).size < others.length,
  );

/** A message for each wording that none of the recipe's `fats` can ever show. */
export const unusedWordings = (typed, fats) =>
  choicesIn(typed)
    .flatMap(({ others }) => others)
    .filter(({ key }) => !fats.some((fat) => labelsOf(fat).includes(key)))
    .map(({ label }) =>
      label
        ? `'${label}=' fits none of the recipe's other fats. Give one's name, or '${LIQUID}' for an oil that pours.`
        : "{…|…} needs a swap on every butter or ghee line. Add one, or drop the choice.",
    );

// A recipe's `sweetener` field is one role for all of its sweeteners, or a role for each under a
// label such as "honey" or "honey for the crust".
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { purposeOf } from "../prose/listedFoods.js";
import { ROLES, SWEETENERS, UNSTATED_ROLE } from "./sweeteners.js";

const purposeIn = (label) => purposeOf({ note: label });

function isLabelOf(line, label) {
  const name = phraseKey(label.replace(/ for .*/i, ""));
  const purpose = purposeIn(label);
  return line.food.names.map(phraseKey).includes(name) && (!purpose || purpose === purposeOf(line));
}

export function roleOf(line, sweetener = {}) {
  if (typeof sweetener === "string") return ROLES[sweetener];
  const labels = Object.keys(sweetener).filter((label) => isLabelOf(line, label));
  const closest = labels.find(purposeIn) ?? labels[0];
  return closest ? ROLES[sweetener[closest]] : UNSTATED_ROLE;
}

export function checkSweetener({ sweetener }, lines, place) {
  if (!sweetener) return;
  const sweetenerLines = lines.filter(({ food }) => SWEETENERS.has(food.id));
  if (sweetenerLines.length === 0) {
    place.report("The recipe lists no sweetener. Remove this field.");
  } else if (typeof sweetener !== "string") {
    const isStray = (label) => !sweetenerLines.some((line) => isLabelOf(line, label));
    for (const label of Object.keys(sweetener).filter(isStray)) {
      place
        .at(label)
        .report(`'${label}' is not a sweetener of this recipe. Name it as its line does.`);
    }
  }
}

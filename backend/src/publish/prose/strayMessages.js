// What the editor is told about a food that a text names and the recipe does not list.
import { listOf } from "@arrowroot/recipe-rules/wording";

const classWords = (classes) =>
  listOf(classes.map((each) => ({ fodmap: "FODMAPs", nut: "nuts" })[each] ?? each));

const ruledOut = ({ words, kind }) => `The diet rules out '${words}' (${kind.replace("-", " ")}).`;

export const bannedMessage = (food) =>
  `${ruledOut(food)} Remove it, or name the allowed food in full.`;

function faultOf(stray) {
  const { words, meant, kind, isMade, hides, classes } = stray;
  if (meant) return `'${words}' looks like '${meant}'.`;
  if (kind) return ruledOut(stray);
  if (isMade) return `'${words}' usually hides ${hides ?? classWords(classes)}.`;
  const effect = classes.length > 0 ? `, and adds ${classWords(classes)}` : "";
  return `'${words}' is not among the ingredients${effect}.`;
}

function fixIfEaten({ words, meant, mayMean, listedKin, kind, hides, canBeMade }) {
  const lowerCase = words.toLowerCase();
  if (meant) return "If that is meant, spell it so. Any food that is eaten must be listed.";
  if (mayMean) return `If it is the ${mayMean}, write that, or 'the ${lowerCase}'.`;
  const listIt = `${kind || hides ? "list an allowed food in its place" : "list it with an amount"}, or take it out`;
  if (listedKin) return `If the ${listedKin} is meant, write that; if not, ${listIt}.`;
  return canBeMade
    ? `If this recipe makes it, add 'makes: [${lowerCase}]' and write 'the ${lowerCase}'; if not, ${listIt}.`
    : `If it is eaten, ${listIt}.`;
}

export function strayMessage(stray) {
  const ifNotEaten = stray.isServed ? "" : ` If it is not eaten, mark it: ~${stray.words}~.`;
  return `${faultOf(stray)} ${fixIfEaten(stray)}${ifNotEaten}`;
}

/** A mark would hide a substitute from the flags, although the cook is told to eat it. */
export const substituteMessage = (stray) =>
  `${faultOf(stray)} The flags cannot cover a substitute, so remove it from the note.`;

// Authors write "all the ingredients" for those in the pan, or those of a sauce. Only the editor
// can tell whether that takes in a food which a later step names.
import { listOf } from "@arrowroot/recipe-rules/wording";
import { isRawMeat } from "../lines/words/foodTests.js";

function isDoubtful({ line, step, share, isCatchAll, onlyStirs, blends }, uses) {
  if (!isCatchAll || !share || line.qty === null) return false;
  const named = uses.find((use) => use.line === line && !use.isGroup);
  if (!(named?.step > step)) return false;
  const hasBegun = uses.some((use) => use.share && use.step < step);
  return (blends && isRawMeat(line.food)) || (onlyStirs && hasBegun && named.isAdded);
}

export function checkCatchAlls(uses, place) {
  const doubtful = uses.filter((use) => isDoubtful(use, uses));
  if (doubtful.length === 0) return;
  const names = `the ${listOf(doubtful.map(({ line }) => line.food.name))}`;
  place
    .at(doubtful[0].step)
    .report(
      `Do 'the ingredients' include ${names}, which a later step names? If so, add '[${names}]' after them. If not, name what goes in here.`,
    );
}

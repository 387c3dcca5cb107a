// What a Mention means can depend on those in the other steps.
import { unique } from "@arrowroot/recipe-rules/collections";

const LEAST_IN_A_GROUP = 2;

export const isActive = ({ claim }) => !["passing", "none"].includes(claim.kind);
export const stepsOf = (mentions) => unique(mentions.map(({ step }) => step));

/** Where nothing tells a food's two lines apart, they are used in the order of the list. */
function withTwinsInOrder(mentions) {
  const isOpen = (mention) =>
    isActive(mention) &&
    mention.lines.length > 1 &&
    mention.lines.every(({ food }) => food === mention.lines[0].food);
  const isSettled = (line) =>
    mentions.some((each) => isActive(each) && !each.isLoose && each.lines.includes(line));
  return mentions.map((mention) => {
    if (!isOpen(mention)) return mention;
    const alike = mentions.filter((each) => isOpen(each) && each.lines[0] === mention.lines[0]);
    const open = mention.lines.filter((line) => !isSettled(line));
    // With a step for each line, a step that names the food twice means the same line.
    const [turns, own] =
      stepsOf(alike).length >= open.length ? [stepsOf(alike), mention.step] : [alike, mention];
    // What has no amount can go in at any number of steps.
    const lastTurn = open.at(-1)?.qty === null ? open.length - 1 : Infinity;
    const turn = Math.min(turns.indexOf(own), lastTurn);
    const lines = open.slice(turn, own === turns.at(-1) ? undefined : turn + 1);
    const isLoose = mention.isLoose && turn !== lastTurn;
    return lines.length > 0 ? { ...mention, lines, isLoose } : mention;
  });
}

/** If the words around them gave every mention to one of two lines, the other gets its turn. */
function withNoTwinLeftOut(mentions) {
  const named = mentions.filter((each) => isActive(each) && each.namesakes);
  const leftOut = unique(named.flatMap(({ namesakes }) => namesakes)).filter(
    (line) => !mentions.some((each) => isActive(each) && each.lines.includes(line)),
  );
  const turns = new Map(
    leftOut.map((line) => {
      const alike = named.filter(({ namesakes, amount }) => namesakes.includes(line) && !amount);
      const isFirst = alike[0]?.namesakes[0] === line;
      return [stepsOf(alike).length > 1 && alike.at(isFirst ? 0 : -1), line];
    }),
  );
  return mentions.map((each) => (turns.has(each) ? { ...each, lines: [turns.get(each)] } : each));
}

/** "The spices" go in before "the remaining ingredients", unless they point back to some that did. */
function withSortsFirst(mentions) {
  const wentIn = (line, at) =>
    mentions
      .slice(0, at)
      .some((each) => isActive(each) && !each.isGroup && each.lines.includes(line));
  const bringsIn = (mention, at) =>
    mention.isSort && mention.lines.filter((line) => wentIn(line, at)).length < LEAST_IN_A_GROUP;
  return mentions.map((mention, at) => ({ ...mention, isBroughtIn: bringsIn(mention, at) }));
}

export const settleMentions = (mentions) =>
  withSortsFirst(withNoTwinLeftOut(withTwinsInOrder(mentions)));

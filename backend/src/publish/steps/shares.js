// Shares each ingredient line out among the steps that name it.
import { pick } from "@arrowroot/recipe-rules/collections";
import { asFraction, isNothing, isWhole } from "./fractions.js";
import { isActive, settleMentions, stepsOf } from "./settleMentions.js";
import { isDivided } from "./stepMentions.js";

/**
 * @typedef {object} Use A Mention, once it is known what it takes of one line.
 * @property {object} line
 * @property {number} step The step's index.
 * @property {number} share Zero for a food that went in earlier.
 */

const TELL_TWINS_APART =
  "To tell it from the food's other line, give it a note such as 'for the sauce', and repeat that in the step.";

const statesShare = ({ claim }) => ["fraction", "some", "rest"].includes(claim.kind);

const outranks = (later, { isBroughtIn, isUnmeasured }) =>
  !later.isLoose &&
  !(isBroughtIn && later.isCatchAll) &&
  (!isUnmeasured || later.isAdded || statesShare(later));

/** A mark outranks the unmarked names before it, and a remark counts only if nothing else does. */
function countedAmong(mentions) {
  const active = mentions.filter(isActive);
  if (active.length === 0) return mentions.filter(({ claim }) => claim.kind !== "none").slice(0, 1);
  const first = active.findIndex((each) => each.isMarked || statesShare(each));
  const isOverruled = active[first]?.isMarked && active[first].claim.kind !== "rest";
  return isOverruled ? active.slice(first) : active;
}

/** What is left of a line if these mentions take only stated parts of it. */
function unclaimedBy(mentions) {
  const claims = mentions
    .filter(statesShare)
    .map(({ claim }) => claim)
    .filter(({ isIfAny }) => !isIfAny);
  const isExact =
    claims.length > 0 && claims.every(({ kind, isOfRest }) => kind === "fraction" && !isOfRest);
  const claimed = claims.reduce((sum, { share }) => sum + share, 0);
  return isExact ? Math.max(0, 1 - claimed) : 0;
}

function shareOf(mention, { line, left, later }) {
  const { claim, isLoose, isGroup, isCarried } = mention;
  const named = later.filter((each) => outranks(each, mention));
  const givesWay = named.some((each) => statesShare(each) && !each.claim.isIfAny)
    ? isLoose || isGroup || claim.isIfAny
    : isLoose && isWhole(left) && named.some((each) => each.isGroup || !each.claim.isIfAny);
  if (givesWay && claim.kind !== "fraction")
    return isGroup && isWhole(left) ? unclaimedBy(named) : 0;

  const isShared = later.some(statesShare) || (isDivided(line) && later.length > 0);
  if (claim.kind === "rest") return (isWhole(left) && unclaimedBy(later)) || left;
  if (claim.kind === "some") return isShared ? claim.share * left : left;
  if (claim.kind === "fraction" && (!isCarried || isShared || isDivided(line))) {
    return claim.share * (claim.isOfRest ? left : 1);
  }
  return isWhole(left) || (isDivided(line) && later.length === 0) ? left : 0;
}

function shareOut(line, mentions) {
  const uses = [];
  let left = 1;
  for (const [index, mention] of mentions.entries()) {
    // Once all of it is in, "half the pecans" are half of those that were toasted.
    const isAllIn = uses.some(({ share }) => isWhole(share));
    const share = isAllIn ? 0 : shareOf(mention, { line, left, later: mentions.slice(index + 1) });
    uses.push({ ...mention, line, share: isNothing(share) ? 0 : share });
    left = Math.max(0, left - share);
  }
  return uses;
}

/** What has no amount ("to taste") is listed by each step that names it. */
function shareEvenly(line, mentions) {
  const named = mentions.filter((each) => outranks(each, pick(mentions[0], ["isBroughtIn"])));
  const counted = named.length > 0 ? named : mentions.slice(0, 1);
  return stepsOf(counted).map((step, _, steps) => ({
    ...counted.find((each) => each.step === step),
    line,
    share: 1 / steps.length,
  }));
}

function problemWith({ food, ...line }, uses, hasTwin) {
  const taken = uses.filter(({ share }) => share > 0);
  if (taken.length === 0) {
    return `No step uses this line. Name it in a step as '${food.name}', or remove it.${hasTwin ? ` ${TELL_TWINS_APART}` : ""}`;
  }
  const asksForMore = uses.some(
    ({ claim, share, isLoose, isCarried }) =>
      claim.kind === "rest" && share === 0 && !claim.isIfAny && !isLoose && !isCarried,
  );
  if (uses.some(({ claim, share }) => claim.isMore && share === 0))
    return "A step adds more of this line once all of it has gone in. Give the earlier step its share, or raise the amount.";
  if (taken.length === 1 && isWhole(taken[0].share)) {
    const named = uses.filter((use) => !use.isGroup && (!use.isLoose || use.isUnmeasured));
    const isUnsaid = stepsOf(named).length > 1 && !named.some(({ claim }) => claim.share);
    return (isDivided(line) || asksForMore) && isUnsaid
      ? `Step ${taken[0].step + 1} takes all of this line, and leaves none for later. Give its share there: 'half the ${food.name}', or unseen, '[half of] the ${food.name}'.`
      : undefined;
  }
  const reading = taken
    .map(({ share, step }) => `${asFraction(share).join("/")} in step ${step + 1}`)
    .join(", ");
  const total = taken.reduce((sum, { share }) => sum + share, 0);
  if (isWhole(total) && !asksForMore) return undefined;
  return total < 1 && !asksForMore
    ? `The steps use only part of this line (${reading}). Say where 'the rest of the ${food.name}' goes, in square brackets if the cook need not read it.`
    : `The steps ask for more than all of this line (${reading}). Change a share, or write '[none of] the ${food.name}' where none goes in.`;
}

/** The Uses of all lines. `mentions` are the whole recipe's, in order, each with its `step`. */
export function readUses(lines, mentions) {
  const resolved = settleMentions(mentions);
  return lines.flatMap((line) => {
    const counted = countedAmong(resolved.filter((each) => each.lines.includes(line)));
    const uses = (line.qty === null ? shareEvenly : shareOut)(line, counted);
    const hasTwin = lines.some((other) => other !== line && other.food === line.food);
    const problem = problemWith(line, uses, hasTwin);
    if (problem) line.place.report(problem);
    return uses;
  });
}

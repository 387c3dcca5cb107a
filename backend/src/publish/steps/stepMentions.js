// Each place where a step names its ingredients, with how much of them it asks for.
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { lastSentenceOf } from "@arrowroot/recipe-rules/wording";
import { narrow } from "../prose/listedFoods.js";
import { byPosition, covers, overlaps, spanOf } from "../text/spans.js";
import { findAsides, withoutBrackets } from "./asides.js";
import { amountBefore, claimIn, DESCRIBED } from "./claims.js";
import { findCollectives } from "./collectives.js";
import { isAdded, isByEye, isLookalike, isRemark, isTheExtra, isVerb } from "./passingMentions.js";

/**
 * @typedef {object} Mention A span of a step, with its `words`.
 * @property {object[]} lines The ingredient lines that it may mean.
 * @property {object[]} [namesakes] Those that go by its words, before the text around it is read.
 * @property {import("./claims.js").Claim} claim
 * @property {object} [amount] The amount before it, which `claim` was read from.
 * @property {boolean} [isCarried] Its claim is its list's: "half the garlic and ginger".
 * @property {boolean} [isGroup] It names no food: "the dry ingredients".
 * @property {boolean} [isLoose] It takes only what no later words ask for: "the fruit".
 * @property {boolean} [isUnmeasured] It may be added by eye: "sprinkle with salt".
 * @property {boolean} [isSort] It is a group of one sort: "the spices".
 * @property {boolean} [isCatchAll] It is a group of any sort: "the remaining ingredients".
 * @property {boolean} [onlyStirs] It may mean only what is in the pan: "stir all the ingredients".
 * @property {boolean} [blends] It goes into a blender or jar.
 * @property {string} [unknownPart] The part of the dish that it is for, which no heading names.
 * @property {boolean} [isAlone] Its claim is not carried to the next in its list.
 * @property {boolean} [isMarked] The editor settled it in square brackets.
 * @property {boolean} [isAdded] Its sentence puts something into the dish.
 * @property {boolean} [isVerb]
 */

const NEXT_IN_LIST = new RegExp(`^(,|,? and) ${DESCRIBED}$`, "i");
const THE_REST = /\bthe (rest|others|other half|remainder)\b(?! of)|\brepeat\b/gi;

export const isDivided = ({ note }) => /\bdivided\b/i.test(note);

const isPartial = ({ claim }) => ["fraction", "some"].includes(claim.kind);

function readClaim(mention, previous, text) {
  const { start, end, words } = mention;
  const [before, after] = [text.slice(0, start), text.slice(end)].map(withoutBrackets);
  const stated = claimIn(before);
  const isInAside = findAsides(text).some((aside) => covers(aside, mention));
  const isMarked = isInAside || Boolean(stated && /\] (\S+ ){0,3}$/.test(text.slice(0, start)));
  const amount = !isMarked && amountBefore(mention, text);
  if (amount) return { claim: amount.claim, amount };
  if (!isMarked && (isLookalike(before, words, after) || isTheExtra(before, after, mention.lines)))
    return { claim: { kind: "passing" }, isAlone: true };
  if (stated) return { claim: stated, isMarked };
  if (previous && !previous.isAlone && NEXT_IN_LIST.test(text.slice(previous.end, start))) {
    return {
      claim: previous.amount ? { kind: "plain" } : previous.claim,
      isCarried: true,
      isMarked,
    };
  }
  return { claim: { kind: !isMarked && isRemark(before, after) ? "passing" : "plain" }, isMarked };
}

/** Of lines under different headings, a name means the one that the clear foods around it are under. */
function underSameHeading(name, names, text) {
  if (name.lines.length === 1) return name;
  const clear = sortedBy(
    names.filter(({ lines }) => lines.every(({ group }) => group === lines[0].group)),
    ({ start }) => Math.abs(start - name.start),
  );
  const sentenceStart = ({ start }) => start - lastSentenceOf(text.slice(0, start)).length;
  const own = sentenceStart(name);
  const beside = clear.filter((each) => sentenceStart(each) === own);
  const voters = beside.length > 0 ? beside : clear.slice(0, 1);
  const [lines] = sortedBy(
    [...groupBy(voters, (each) => each.lines[0].group)],
    ([, votes]) => -votes.length,
  )
    .map(([group]) => name.lines.filter((line) => line.group === group))
    .filter((each) => each.length > 0);
  return lines ? { ...name, lines } : name;
}

/** Of a food's two lines, "1 tbsp butter" is the one that has just so much. "Of the" may be a share. */
function withSameAmount(name, text) {
  const { lines, start } = name;
  const areTwins = lines.every(
    (line) => line.food === lines[0].food && line.qty && !isDivided(line),
  );
  if (lines.length === 1 || !areTwins || /\bof the (\S+ )?$/i.test(text.slice(0, start)))
    return name;
  const isAllOf = (line) => amountBefore({ ...name, lines: [line] }, text)?.claim.kind === "plain";
  return { ...name, lines: narrow(lines, isAllOf) };
}

/** Of two oils, "half the oil" is the one that is divided, and "a splash" the one with no amount. */
function narrowed(mention, text) {
  const { lines, claim } = mention;
  const isShare = isPartial(mention) || claim.kind === "rest";
  const isUnmeasured =
    claim.kind === "plain" && !mention.amount && !mention.isMarked && isByEye(mention, text);
  const isVague = claim.kind === "some" || claim.isIfAny || isUnmeasured;
  const meant = narrow(
    lines,
    (line) => isShare && isDivided(line),
    ({ qty }) => isVague && qty === null,
  );
  return {
    ...mention,
    isUnmeasured,
    lines: meant,
    isLoose: meant.length > 1 || (isUnmeasured && meant[0].qty !== null),
  };
}

const asGroup = ({ claim, ...mention }) => ({
  ...mention,
  isGroup: true,
  claim: { ...claim, isIfAny: true },
});

/** In "slice half the lemons and juice the rest", the last words name the lemons again. */
const unnamedRests = (text, mentions) =>
  [...text.matchAll(THE_REST)].map(spanOf).flatMap((span) => {
    const shared = mentions.findLast((each) => each.end <= span.start && isPartial(each));
    return shared ? { ...span, lines: shared.lines, claim: { kind: "rest", isIfAny: true } } : [];
  });

/** The step's Mentions in order. `names` are those of `lines` that were found in it. */
export function readMentions(text, names, lines) {
  const listed = names.map((name) => ({
    ...withSameAmount(underSameHeading(name, names, text), text),
    namesakes: name.lines,
  }));
  const collectives = findCollectives(text, lines, listed).filter(
    (collective) => !listed.some((each) => covers(each, collective)),
  );
  const exceptions = collectives.flatMap((each) => each.exceptions);
  const named = listed.filter((each) => !collectives.some((other) => overlaps(each, other)));

  const mentions = [];
  for (const found of [...named, ...collectives].sort(byPosition)) {
    const mention = {
      ...found,
      ...readClaim(found, mentions.at(-1), text),
      ...(exceptions.includes(found) && { claim: { kind: "passing" } }),
      isAdded: isAdded(text.slice(0, found.start)),
      isVerb: isVerb(text.slice(0, found.start), text.slice(found.end)),
    };
    if (named.includes(found)) mentions.push(narrowed(mention, text));
    else if (mention.claim.kind !== "passing") mentions.push(asGroup(mention));
  }
  return [...mentions, ...unnamedRests(text, mentions)].sort(byPosition);
}

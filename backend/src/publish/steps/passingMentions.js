// A step often names a food without doing anything with it.
import { OPENS_CLAUSE } from "../prose/listedFoods.js";

const OBJECT_FOLLOWS = /^ (the|them|it|each|both|an?(?! \w+ at a time)|your|half)\b/i;

const BY_PRODUCT_BEFORE =
  /\b(its|their|own|pan|(off|skim|trim|discard|(scoop|scrape) out)( (the|any|all|most|some|of|excess|extra))*) $/i;

const NAMES_A_MIXTURE = /^ (?!(to|and|with|in|into|over|on) )((\w+ )?mixture|butter)\b/i;

/** Words that seldom mean a listed food, each with what stands before it when it does not. */
const LOOKALIKES = [
  [/^water$/i, /\b(of|more|under|in|with) ((hot|cold|warm|tap|ice|soapy),? )*$/i],
  [/^juices$/i, /$/],
  [/^(fat|juice|seeds)$/i, BY_PRODUCT_BEFORE],
  [/^(chop|seed|juice|zest|peel)$/i, OPENS_CLAUSE],
  [/^fry$/i, /$/],
];

// A cue or a reason ("until the carrots are soft"), up to where the cook is told to act again.
const IN_A_CUE =
  /\b(until|while|when|once|as(?! well| you| much| many)|(?<=\()like|since|because|if|unless|so|before|after|that|which(?! include)|where)\b(?! \w+ing\b)((?!\b(and(?! (the|an?|its?)\b)|then|you)\b)[^.,;:()]|,(?= (the|a) ))*$/i;
const OPENS_SENTENCE = /(^|[.;:!?] |\()((the|each|every|any|a|raw|hot|cold|wet) )*$/i;
const ACTS = /^ (go(es)? (in|on)|and \w+ (the|to taste)|to taste|\w+ly\b|well\b)/i;
const MAKES_ROOM =
  /\b(holds?|fits?|to (keep|prevent|stop)|(enough|room|ready) for)( all)? (the|each|every) $/i;
// It is spoken of ("the eggs will set"), or only names a mixture.
const IS_NO_OBJECT =
  /^ (is|are|has|have|will|should|can|may|mix|rub|filling|marinade|dressing|glaze|topping)\b/i;

/** What cooks add by eye, each with what stands before it when they do. */
const BY_EYE = [
  [
    /\b(salt|pepper)$/i,
    /\b(season|sprinkl)\w*[^.;]* with (\w+ )?(salt,? (and |[&+] )?(\w+ ){0,3})?$/i,
  ],
  [/\b(salt|pepper)$/i, /\b(taste|adjust)\b[^.;]*$/i],
  [/\boil$/i, /\b(drizzl|brush|spray|greas|rub)\w*[^.;,]* with $/i],
];
const TO_TASTE = /^( (and|&) [\w ]*pepper)?,? (to taste|(if|as) (needed|necessary|desired))/i;

/** Whether the food's name is the verb: "Butter a dish". */
export const isVerb = (before, after) => OPENS_CLAUSE.test(before) && OBJECT_FOLLOWS.test(after);

/** "Pour off the fat", "the honey mixture", and the first word of "juice of half the limes". */
export const isLookalike = (before, words, after) =>
  NAMES_A_MIXTURE.test(after) ||
  (/^(juice|zest)$/i.test(words) && /^( and \w+)? (of|from) /.test(after)) ||
  LOOKALIKES.some(([name, lead]) => name.test(words) && lead.test(before));

/** "Turmeric stains", "a pan that holds the pears", "until the carrots are soft". */
export function isRemark(before, after) {
  const isSubject = OPENS_SENTENCE.test(before) && !isVerb(before, after) && !ACTS.test(after);
  return isSubject || IN_A_CUE.test(before) || MAKES_ROOM.test(before) || IS_NO_OBJECT.test(after);
}

/** A greased pan or "a drizzle of oil" takes the "plus more" of a line, and not its measure. */
export const isTheExtra = (before, after, lines) =>
  (/\b(greas[^.;,]*|(drizzle|pinch|splash|sprinkle) of )$/i.test(before) ||
    /^ (to|for) greas/i.test(after)) &&
  lines.every(({ note }) => /\bplus\b/i.test(note));

export const isAdded = (before) =>
  /\b(add|heat|melt|whisk|combine|mix|stir in|toss\b[^.;]* (with|together))\b[^.;]*$/i.test(before);

/** "Sprinkle with salt" and "lemon to taste" need no measure, which another step may have more use for. */
export const isByEye = ({ words, start, end }, text) =>
  TO_TASTE.test(text.slice(end)) ||
  BY_EYE.some(([name, lead]) => name.test(words) && lead.test(text.slice(0, start)));

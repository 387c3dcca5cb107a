// The ways in which a text says that a food is not there: "nut-free", "no eggs or dairy".
const ITEM = String.raw`\p{L}+(?: \p{L}+)?`;
const JOIN = String.raw`-?(?:, (?:and |n?or )?| (?:and|n?or|&) | ?/ ?)`;
const NONE =
  "no|non|zero|neither|without|sans|minus|free (?:of|from)|(?:contain|need|use|have) any";

const pattern = (source) => new RegExp(source, "iu");

// "Pull the meat free of the bone" is no claim.
const FREE_WORD = String.raw`(?: ?-free| free(?! of| from))\b(?![ -]range)`;
const FREE = pattern(`^${FREE_WORD}`);
const FREE_AFTER_LIST = pattern(`^(?:${JOIN}${ITEM}){1,8}${FREE_WORD}`);
// "Topped with an egg, and grain-free" is no list of what is absent.
const IS_PRESENT = /\b(with|an?|the|in|on|of)( \p{L}+)? $/iu;

const NO = pattern(String.raw`\b(?:${NONE})[ -](?:any |added )?(?<list>(?:${ITEM}${JOIN}){0,8})$`);
const STAYS_IN_LIST = /^( ?[,.;:!)/]|$| (n?or|and|in|at|needed|required|here)\b)/i;
// With one of these after it, the word is not the food: "no coconut flavor".
const OTHER_THING =
  /^[ -](flavou?r|taste|smell|white|yolk|wash|flour|meal|sauce|paste|bone|shell|skin|seed|pith|streak|lump|piece|chunk|juice|zest|milk|oil|powder|free)s?\b/i;
// In a direction, "serve without nuts" is advice. Only these openings speak of the dish.
const STATES = /(\b(has|have|contains?|needs?|uses?|is|are|made( with)?|not)|['’][st]) $/i;

function beforeFree(before, after, isDirection) {
  const [free] = after.match(FREE) ?? [];
  if (free) return isDirection && /\bthe $/i.test(before) && !free.includes("-") ? null : free;
  return after.startsWith("-") || !IS_PRESENT.test(before)
    ? after.match(FREE_AFTER_LIST)?.[0]
    : null;
}

function afterNo(before, after, isDirection) {
  const match = !OTHER_THING.test(after) && before.match(NO);
  if (!match || (isDirection && !STATES.test(before.slice(0, match.index)))) return null;
  // "No oven, and eggs do the lifting" only looks like a list.
  const { list } = match.groups;
  return !list || /\bn?or $/i.test(list) || STAYS_IN_LIST.test(after) ? match[0] : null;
}

/** The words by which the text says that the food at this span is absent, if it does. */
export function absenceAt({ start, end }, text, isDirection) {
  const [before, food, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const free = beforeFree(before, after, isDirection);
  if (free) return { words: food + free, start, end: end + free.length, isFreeOf: true };
  const no = afterNo(before, after, isDirection);
  return no ? { words: no + food, start: start - no.length, end } : null;
}

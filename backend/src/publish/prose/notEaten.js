// An editor puts tildes around a food that a text names but nobody eats: "like ~wet sugar~".

// A few words of one sentence, so that a forgotten tilde cannot excuse all that follows it.
const MARK = /(?<![\p{L}\d~])~(\p{L}[^~{|}.!?]{0,60}\p{L})~(?![\p{L}\d~])/gu;
const TILDE_OF_MARK = /~(?=\p{L})|(?<=\p{L})~/gu;
// Before a figure, a tilde means "about".
const STRAY_TILDE = /~(?! ?[\d¼-¾⅐-⅞])/;

const SERVED_BEFORE =
  /(?<!\b(?:on|the|a) )\b(?:serve|top|sprinkle|garnish)\b(?:(?!\b(?:as|like|not|instead|place)\b)[^.;])* (?:with|over|alongside) (?:(?!(?:the|instead|place|rather|not|like) )[^ .;]+ ){0,4}~?$/i;
// In "with a ~pie~ server", the name goes on.
const NAME_ENDS = /^~?(?:$|[.,;!)]| \(| (?:or|and|for|if|on|to|as|\w+ed)\b)/i;

/** A text, or a record with all of its texts, as it is published. */
export function withoutMarks(value) {
  if (typeof value === "string") return value.replace(TILDE_OF_MARK, "");
  if (!JSON.stringify(value)?.includes("~")) return value;
  if (Array.isArray(value)) return value.map(withoutMarks);
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, withoutMarks(each)]));
}

export const hasBrokenMark = (text) => STRAY_TILDE.test(text.replace(MARK, ""));

export const markedSpans = (text) =>
  [...text.matchAll(MARK)].map(({ 0: mark, 1: words, index }) => ({
    words,
    start: index,
    end: index + mark.length,
  }));

/** What a dish is served with is eaten, whether or not it has a mark. */
export const isServed = ({ start, end }, text) =>
  NAME_ENDS.test(text.slice(end)) && SERVED_BEFORE.test(text.slice(0, start));

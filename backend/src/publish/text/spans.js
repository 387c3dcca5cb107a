// A span is a stretch of a text: `{start, end}`.

export const covers = (outer, inner) => outer.start <= inner.start && inner.end <= outer.end;

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

export const spanOf = ({ 0: words, index }) => ({ words, start: index, end: index + words.length });

export const byPosition = (a, b) => a.start - b.start;

/** The spans in reading order. Of two that overlap, the one that was given first stays. */
export const withoutOverlaps = (spans) =>
  spans
    .reduce(
      (kept, span) => (kept.some((each) => overlaps(each, span)) ? kept : [...kept, span]),
      [],
    )
    .sort(byPosition);

/** The text with each of the spans, which are in order, in its new wording. */
export const reword = (text, spans, wordingOf) =>
  spans.reduceRight(
    (result, span) => result.slice(0, span.start) + wordingOf(span) + result.slice(span.end),
    text,
  );

export const inCaseOf = (model, words) =>
  /^\p{Lu}/u.test(model) ? words.charAt(0).toUpperCase() + words.slice(1) : words;

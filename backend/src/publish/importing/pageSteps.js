// Pages cut their method up in many ways. Each becomes a list of steps that can stand alone.

const STEP_NUMBER = /^(?:(?:[Ss]tep|STEP) \d+[.:)]?|\(?\d+[.)]|\.\d+(?= \p{Lu}))(?: |$)/u;

/** "1. Heat the oven.2. Roast." is two steps, if the numbers run on from the first. */
function splitAtNumbers(text) {
  const number = parseInt(text.match(/^\d+(?=\. )/));
  if (!number) return [text];
  const next = text.search(new RegExp(String.raw`(?<=\D[.!)] ?)${number + 1}\. \p{Lu}`, "u"));
  return next < 0 ? [text] : [text.slice(0, next).trim(), ...splitAtNumbers(text.slice(next))];
}

const HEADING = /^[^.]{1,80}:$|^(Make|Prepare) the \p{L}+( \p{L}+){0,2}$/u;

const TITLE = /^\p{Lu}\p{L}+( \p{Lu}\p{L}+)?$/u;

const isHeading = (text, next) => HEADING.test(text) || (TITLE.test(text) && /[.!]$/.test(next));

/** A heading ("To grill:", "Make the sauce", "Season") opens the step after it. */
const withHeadingsJoined = (texts) =>
  texts.reduceRight(
    (steps, text) =>
      steps.length > 0 && isHeading(text, steps[0])
        ? steps.with(0, `${text.replace(/:?$/, ":")} ${steps[0]}`)
        : [text, ...steps],
    [],
  );

/** "2 Stir well" is the second step, but only if every step opens with its number. */
const withoutBareNumbers = (texts) =>
  texts.length > 1 &&
  texts.every((text, index) => text.match(/^\d+(?= \p{Lu})/u)?.[0] === `${index + 1}`)
    ? texts.map((text) => text.replace(/^\d+ /, ""))
    : texts;

export function asSteps(texts) {
  const steps = withoutBareNumbers(texts)
    .flatMap(splitAtNumbers)
    .map((text) => text.replace(STEP_NUMBER, ""))
    .filter(Boolean);
  return withHeadingsJoined(steps);
}

const POINTER =
  /\b(?:see (?:the )?(?:recipe )?(?:note|tip)s?|notes? (?:above|below|section)|(?:blog|the|this|see) post|recipe card|chart|photos?|video)\b/i;

export const remarksOnSteps = (steps) =>
  steps.flatMap((step, index) => {
    const [words] = step.match(POINTER) ?? [];
    return words
      ? `Step ${index + 1} points to a part of the page that is not in the draft: '${words}'.`
      : [];
  });

/** The message of the first `[pattern, reason]` rule that the text breaks, quoting what matched. */
export function firstRefusal(rules, text) {
  const [pattern, reason] = rules.find(([each]) => each.test(text)) ?? [];
  return pattern && `'${text.match(pattern)[0]}' ${reason}`;
}

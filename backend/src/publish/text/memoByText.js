/** Remembers what `read` gives for each text, since several checks ask about the same ones. */
export function memoByText(read) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, read(text));
    return results.get(text);
  };
}

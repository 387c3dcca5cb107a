import { isMap, isSeq, LineCounter, parseDocument, visit } from "yaml";

const QUOTING_HINT = "Check the indentation, and quote text that starts with { or holds ': '.";

const YAML_FAILURES = {
  DUPLICATE_KEY: "This field is given twice. Keep one.",
  MULTIPLE_DOCS: "A line of --- starts a second document. Keep one to a file.",
};

// Pasted text brings non-breaking spaces, which YAML would take for letters.
const withPlainSpacing = (text) => text.replace(/\r\n?/g, "\n").replace(/(?! )\p{Zs}/gu, " ");

function offsetOf(node, [key, ...deeper]) {
  if (isSeq(node) && node.items[key]) return offsetOf(node.items[key], deeper);
  const isWanted = (pair) => String(pair.key).toLowerCase() === String(key).toLowerCase();
  const pair = key !== undefined && isMap(node) && node.items.find(isWanted);
  if (pair) return offsetOf(deeper.length > 0 ? pair.value : pair.key, deeper);
  return node?.range?.[0] ?? 0;
}

/** Text that YAML would silently cut short, run together, or read as one of its own marks. */
function findSwallowedText(document, text, report) {
  visit(document, {
    Alias: (_, node) => report(node.range[0], "Put text that starts with * in quotes."),
    Scalar(_, node) {
      if (node.anchor || node.tag) {
        report(node.range[0], "Put text that starts with & or ! in quotes.");
      }
      if (node.type === "PLAIN" && /^\d/.test(node.comment ?? "")) {
        report(node.range[0], "A # starts a comment and cuts this text short. Put it in quotes.");
      }
      const swallowedItem = text.slice(node.range[0], node.range[1]).search(/(?<=\n) +- /);
      if (node.type === "PLAIN" && swallowedItem >= 0) {
        report(node.range[0] + swallowedItem, "Line this item's - up with the one above it.");
      }
    },
  });
}

/**
 * A source as `{value, place}`, or null when it is not YAML. Every scalar stays a string, so YAML
 * guesses no types. `place.at("steps", 2).report(message)` adds to `problems`, with the line.
 */
export function parseYaml({ file, text }, problems) {
  const lineCounter = new LineCounter();
  const problemsBefore = problems.length;
  const report = (offset, message) => {
    problems.push({ file, line: Math.max(1, lineCounter.linePos(offset).line), message });
  };

  const plainText = withPlainSpacing(text);
  const document = parseDocument(plainText, {
    schema: "failsafe",
    lineCounter,
    prettyErrors: false,
  });
  // One slip makes the parser stumble over every later line, so only the first is worth reading.
  const [error] = document.errors;
  const tabOffset = plainText.search(/^ *\t+ *\S/m);
  if (text.trimStart().startsWith("```")) report(0, "Remove the ``` lines around the text.");
  else if (error && tabOffset >= 0) report(tabOffset, "Indent this line with spaces, not a tab.");
  else if (error) {
    const fallback = `This is not valid YAML (${error.message}). ${QUOTING_HINT}`;
    report(error.pos[0], YAML_FAILURES[error.code] ?? fallback);
  } else findSwallowedText(document, plainText, report);
  if (problems.length > problemsBefore) return null;

  const placeAt = (keys) => ({
    file,
    at: (...more) => placeAt([...keys, ...more]),
    report: (message) => report(offsetOf(document.contents, keys), message),
  });
  return { value: document.toJS(), place: placeAt([]) };
}

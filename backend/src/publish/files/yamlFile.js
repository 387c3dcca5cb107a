import { isMap, isSeq, LineCounter, visit } from "yaml";
import { commentedValues } from "./cutText.js";
import { parseDocuments } from "./yamlDocuments.js";

const QUOTING_HINT = "Check the indentation, and quote text that starts with { or holds ': '.";

// Pasted text brings non-breaking spaces, which YAML would take for letters.
const withPlainSpacing = (text) => text.replace(/\r\n?/g, "\n").replace(/(?! )\p{Zs}/gu, " ");

/** An item or field of a collection. Its `label` is the node at which a problem is shown. */
function entryOf(parent, key) {
  const isWanted = (pair) => String(pair.key).toLowerCase() === String(key).toLowerCase();
  const item = isSeq(parent) && parent.items[key];
  const pair = isMap(parent) && parent.items.find(isWanted);
  if (pair) return { parent, node: pair.value, label: pair.key };
  return item && { parent, node: item, label: item };
}

/** Where the keys lead nowhere, there is no `node`, and the label is the last node on the way. */
const entryAt = (root, keys) =>
  keys.reduce(({ node, label }, key) => entryOf(node, key) || { label: node ?? label }, {
    node: root,
    label: root,
  });

/** Text that YAML would silently run together, or read as one of its own marks. */
function findSwallowedText(document, text, report) {
  visit(document, {
    Alias: (_, node) => report(node.range[0], "Put text that starts with * in quotes."),
    Scalar(_, node) {
      if (node.anchor || node.tag) {
        report(node.range[0], "Put text that starts with & or ! in quotes.");
      }
      const swallowedItem = text.slice(node.range[0], node.range[1]).search(/(?<=\n) +- /);
      if (node.type === "PLAIN" && swallowedItem >= 0) {
        report(node.range[0] + swallowedItem, "Line this item's - up with the one above it.");
      }
    },
  });
}

function checkSyntax([document, second], text, report) {
  // One slip makes the parser stumble over every later line, so only the first is worth reading.
  const [error] = document.errors;
  const tabOffset = text.search(/^ *\t+ *\S/m);
  if (text.trimStart().startsWith("```")) report(0, "Remove the ``` lines around the text.");
  else if (error && tabOffset >= 0) report(tabOffset, "Indent this line with spaces, not a tab.");
  else if (error?.code === "DUPLICATE_KEY") {
    report(error.pos[0], "This field is given twice. Keep one.");
  } else if (error) {
    report(error.pos[0], `This is not valid YAML (${error.message}). ${QUOTING_HINT}`);
  } else if (second) {
    report(second.range[0], "A line of --- starts a second document. Keep one to a file.");
  } else findSwallowedText(document, text, report);
}

/**
 * A source as `{value, place}`, or null when it is not YAML.
 * `place.at("steps", 2).report(message)` adds to `problems`, with the line.
 */
export function parseYaml({ file, text }, problems) {
  const lineCounter = new LineCounter();
  const problemsBefore = problems.length;
  const report = (offset, message) => {
    problems.push({ file, line: Math.max(1, lineCounter.linePos(offset).line), message });
  };

  const plainText = withPlainSpacing(text);
  const { documents, tooDeepAt } = parseDocuments(plainText, lineCounter);
  if (documents) checkSyntax(documents, plainText, report);
  else
    report(tooDeepAt, "This is nested too deeply. Remove the extra brackets, dashes or indents.");
  if (problems.length > problemsBefore) return null;

  const [document] = documents;
  const placeAt = (keys) => ({
    file,
    at: (...more) => placeAt([...keys, ...more]),
    report: (message) => report(entryAt(document.contents, keys).label?.range[0] ?? 0, message),
    commentedValues() {
      const { node, parent } = entryAt(document.contents, keys);
      return commentedValues(node, parent, plainText);
    },
  });
  return { value: document.toJS(), place: placeAt([]) };
}

/** The place of a source that is known to be YAML. It is parsed only if the place is used. */
export function placeOf(source, problems) {
  let parsed;
  const find = (keys) => (parsed ??= parseYaml(source, problems)).place.at(...keys);
  const placeAt = (keys) => ({
    file: source.file,
    at: (...more) => placeAt([...keys, ...more]),
    report: (message) => find(keys).report(message),
    commentedValues: () => find(keys).commentedValues(),
  });
  return placeAt([]);
}

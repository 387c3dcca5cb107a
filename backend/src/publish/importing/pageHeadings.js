// Recipe data has no place for "For the sauce", so headings are looked for where the page shows the list.
import { standardUnit } from "@arrowroot/recipe-rules/units";
import { textOf } from "./pageText.js";

const BLOCK = /(?=<(?:p|li|div|h\d|script|style)[\s>])/i;
const MAY_BE_HEADING = /^(?!.*(ingredient|metric|advert|screen|shop))\p{L}[^:\d]{1,50}:?$/iu;
const MOST_BLOCKS = 20_000;
const MOST_BLOCK_CHARACTERS = 5000;

// A page may show "teaspoons" where its data has "tsp".
const keyOf = (text) => (text.toLowerCase().match(/\p{L}+/gu) ?? []).map(standardUnit).join("");

const blocksOf = (html) =>
  html
    .split(BLOCK, MOST_BLOCKS)
    .filter((block) => block.length < MOST_BLOCK_CHARACTERS)
    .map((block) => ({ tag: block.match(/\w+/)?.[0], text: textOf(block) }))
    .filter(({ text }) => text)
    .map((block) => ({ ...block, key: keyOf(block.text) }));

/** The lines, with the blocks that stand alone between them, if the list is shown from `start` on. */
function listFrom(start, blocks, lines) {
  const items = [];
  let at = start;
  for (const line of lines) {
    if (blocks[at]?.key !== line.key) items.push(blocks[at++]);
    if (blocks[at++]?.key !== line.key) return null;
    items.push(line);
  }
  return items;
}

/** The ingredient `lines`, and any headings that the page has among them, each ending in a colon. */
export function withPageHeadings(lines, html) {
  const blocks = blocksOf(html);
  const keyed = lines.map((line) => ({ line, key: keyOf(line) }));
  const start = blocks.findIndex(
    ({ key }, at) => key === keyed[0].key && listFrom(at, blocks, keyed),
  );
  if (start < 0) return lines;
  const isHeading = (item) => item?.text && MAY_BE_HEADING.test(item.text) && item.tag !== "div";
  const items = listFrom(start, blocks, keyed).filter((item) => item.line || isHeading(item));
  // What stands above the list heads its first part only if it looks like the other headings.
  const above = blocks[start - 1];
  const opening = isHeading(above) && items.some(({ tag }) => tag === above.tag) ? [above] : [];
  return [...opening, ...items].map(({ line, text }) => line ?? text.replace(/[-: ]*$/, ":"));
}

// A recipe's list of ingredients: its lines, under any headings.
import * as v from "valibot";
import { fitToSizes } from "../amounts/sizes.js";
import * as field from "../files/fields.js";
import { purposeOf } from "../prose/listedFoods.js";
import { parseIngredientLine } from "./ingredientLine.js";

const MAX_HEADING_LENGTH = 60;
const HEADING =
  /^(?:for the [\p{L} &'’-]+|(?:for|to) (?:serv|garnish|finish)\p{L}*|[^\d:][^:]*:)$/iu;

// To YAML, "- For the sauce:" is a field. Its lines may follow it, or be indented under it.
const headed = v.record(field.text, v.union([v.literal(""), v.null(), field.linesOf(field.text)]));
const isHeaded = (typed) =>
  field.isRecord(typed) && Object.values(typed).every((each) => !each || Array.isArray(each));

export const INGREDIENT_ITEM = v.lazy((typed) => (isHeaded(typed) ? headed : field.text));

/** The items as `{text, place}`, with every heading an item of its own. */
const flatten = (items, place) =>
  items.flatMap((item, index) =>
    typeof item === "string"
      ? { text: item, place: place.at(index) }
      : Object.entries(item).flatMap(([heading, lines]) => [
          { text: `${heading}:`, place: place.at(index) },
          ...flatten(lines || [], place.at(index, heading)),
        ]),
  );

export const isHeading = (text) => HEADING.test(text);

function headingText(typed) {
  const text = typed.replace(/ ?:$/, "");
  return text[0].toUpperCase() + (text === text.toUpperCase() ? text.toLowerCase() : text).slice(1);
}

function withIds(lines) {
  const sameness = (line) => [line.food.id, line.qty === null, purposeOf(line), line.group].join();
  return lines.map((line, index) => {
    const earlier = lines.slice(0, index).filter(({ food }) => food === line.food);
    if (index > 0 && line.qty && sameness(lines[index - 1]) === sameness(line)) {
      line.place.report(
        `This is a second line of ${line.food.name}. List it once with the note 'divided', or give each line a note such as 'for the glaze'.`,
      );
    }
    return { ...line, id: line.food.id + (earlier.length > 0 ? `-${earlier.length + 1}` : "") };
  });
}

/**
 * Gives the `lines` whose food is known, each with its `id` and `group`; the `headings`, as
 * `{text, place}`; and the `unread` lines, as `{phrase, note, place}`.
 */
export function readIngredientList({ ingredients = [], ...facts }, foods, listPlace) {
  const items = flatten(ingredients, listPlace);
  const [lines, headings, unread] = [[], [], []];
  for (const [index, { text, place }] of items.entries()) {
    if (isHeading(text)) {
      headings.push({ text: headingText(text), place });
      const next = items[index + 1];
      if (!next || isHeading(next.text))
        place.report("This heading has no lines under it. Remove it.");
      if (text.length > MAX_HEADING_LENGTH)
        place.report(`A heading has ${MAX_HEADING_LENGTH} characters at most. Shorten it.`);
      continue;
    }
    const line = parseIngredientLine(text, foods, place);
    if (line.food) lines.push({ ...line, group: headings.at(-1)?.text });
    else unread.push({ ...line.unread, place });
  }
  return { lines: withIds(fitToSizes(lines, facts)), headings, unread };
}

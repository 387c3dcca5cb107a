// Holds each of a recipe's texts against its ingredients.
import { adviceProblems, noteProblems, titleProblems } from "../prose/checkProse.js";
import { untrueClaims } from "../prose/dietClaims.js";
import { chooseWording } from "../swaps/choices.js";

const DIRECTIONS = ["cooker", "serving", "keeping"];

/** The foods and measures in every text but the steps, which are checked as they are read. */
export function checkFoodsNamed(typed, { reader, fats, headings, unread }, place) {
  const check = (text, findProblems, textPlace, textReader = reader) => {
    if (!text) return;
    if (/\{.*\|.*\}/.test(text)) textPlace.report("{…|…} works only in steps. Choose one wording.");
    new Set(findProblems(text, textReader)).forEach((message) => textPlace.report(message));
  };
  check(typed.title, titleProblems, place.at("title"));
  for (const name of ["description", ...DIRECTIONS])
    check(typed[name], adviceProblems, place.at(name));
  for (const each of unread) check(each.note, titleProblems, each.place);
  for (const each of headings) check(each.text, noteProblems, each.place);
  for (const line of reader.lines) {
    check(line.note, noteProblems, line.place);
    for (const { food, note } of line.alternatives) {
      check(note, noteProblems, line.place, fats.find((fat) => fat.food === food)?.reader);
    }
  }
}

/** What any text claims of the diet. A heading or a note speaks only of its own lines. */
export function checkClaims(typed, { lines, headings }, place) {
  const check = (text, about, textPlace, options) => {
    const messages = text ? untrueClaims(text, about, typed, options) : [];
    new Set(messages).forEach((message) => textPlace.report(message));
  };
  for (const name of ["title", "description"]) check(typed[name], lines, place.at(name));
  check(typed.tags?.join("; "), lines, place.at("tags"));
  for (const name of DIRECTIONS) check(typed[name], lines, place.at(name), { isDirection: true });
  typed.steps?.forEach((step, index) =>
    check(chooseWording(step), lines, place.at("steps", index), { isDirection: true }),
  );
  for (const heading of headings) {
    const under = lines.filter(({ group }) => group === heading.text);
    check(heading.text, under, heading.place);
  }
  for (const line of lines.flatMap((each) => [each, ...each.alternatives])) {
    check(line.note, [line], line.place);
  }
}

// Turns a PageRecipe into the text of a recipe file.
import { pick } from "@arrowroot/recipe-rules/collections";
import { Document, isSeq } from "yaml";
import { readRecipe } from "../recipe/readRecipe.js";
import { cautionsOf, coursesOf, servingsOf } from "./draftFacts.js";
import { draftLines, remarksOnLines } from "./draftLines.js";
import { sizesThatScale } from "./draftSizes.js";
import { timesOf } from "./draftTimes.js";
import { mendingsFor } from "./mendings.js";
import { remarksOnSteps } from "./pageSteps.js";
import { sentencesOf } from "./pageText.js";

const MOST_SENTENCES = 2;
const MOST_TRIED = 8;
const MOST_MENDINGS = 16;
const SHORT_LISTS = ["courses", "seasons", "tags", "sizes", "cautions", "makes"];
// Flags are worked out from the ingredients, and never taken on a page's word.
const CLAIM =
  /free\b|freez|\b(no|without|low|paleo|keto|aip|fodmap|vegan|vegetarian|healthy|best|recipes?)\b|[:\d]/i;

const UNFIT_SENTENCE = /\b(free|post|above|below|video|click)\b|^notes?:/i;
const CANNOT_OPEN = /^(plus|and|but|also|or|so)\b|^\S+( \S+)?$/i;

/** A field that is null is left blank, for the editor. */
function asYaml(fields) {
  const document = new Document(fields);
  for (const list of SHORT_LISTS.map((name) => document.get(name)).filter(isSeq)) list.flow = true;
  return document.toString({ lineWidth: 0, nullStr: "", flowCollectionPadding: false });
}

function messagesOf(fields, tables) {
  const problems = [];
  readRecipe({ file: "trial.yaml", text: asYaml(fields) }, tables, problems);
  return problems.map(({ message }) => message);
}

const unlessEmpty = (list) => (list.length > 0 ? list : undefined);

/** A sentence of the description, or a tag, is not worth a question. Those at fault are left out. */
function descriptionAndTags(page, recipe, tables) {
  const count = (fields) =>
    messagesOf({ ...recipe, description: "A dish.", ...fields }, tables).length;
  const usual = count({});
  const soundOnes = (texts, name) =>
    texts.slice(0, MOST_TRIED).filter((text) => count({ [name]: text }) === usual);
  const sentences = sentencesOf(page.description).filter((each) => !UNFIT_SENTENCE.test(each));
  const keywords = new Set(
    page.keywords.map((each) => each.toLowerCase()).filter((each) => !CLAIM.test(each)),
  );
  const sound = soundOnes(sentences, "description");
  const first = sound.findIndex(
    (each) => page.description.startsWith(each) || !CANNOT_OPEN.test(each),
  );
  return {
    description: first < 0 ? "" : sound.slice(first, first + MOST_SENTENCES).join(" "),
    tags: unlessEmpty(soundOnes([...keywords], "tags")),
  };
}

function remarksOnDescription(description, page) {
  if (!description) return ["The page has no description that can be used, so it has a plain one."];
  return description === page.description ? [] : [`Cut the description to '${description}'`];
}

function mended(first, tables) {
  let best = { fields: first, messages: messagesOf(first, tables), remarks: [] };
  for (const { said, change } of mendingsFor(first, tables.foods).slice(0, MOST_MENDINGS)) {
    if (best.messages.length === 0) break;
    const fields = { ...best.fields, ...change(best.fields) };
    const messages = messagesOf(fields, tables);
    const isBetter =
      messages.length < best.messages.length &&
      messages.every((each) => best.messages.includes(each));
    if (isBetter) best = { fields, messages, remarks: [...best.remarks, said] };
  }
  return best;
}

/** Gives the draft's `text`, and `remarks` on what was assumed or changed. */
export function draftRecipe(page, author, tables) {
  const title = page.title || null;
  const ingredients = draftLines(page.ingredients, tables.foods);
  const [courses, times, servings] = [
    coursesOf(page, tables.foods),
    timesOf(page),
    servingsOf(page),
  ];
  const { serves = null } = servings.fields;
  const asOnPage = {
    title,
    author: author.id,
    source: page.source,
    description: `A recipe by ${author.name}.`,
    ...courses.fields,
    seasons: ["any"],
    tags: undefined,
    ...{ prep: null, cook: null, ...times.fields },
    serves,
    sizes: serves && sizesThatScale(ingredients, serves, tables.foods),
    freezable: false,
    portable: false,
    cautions: unlessEmpty(cautionsOf(page, tables.foods)),
    makes: undefined,
    ingredients,
    steps: unlessEmpty(page.steps) ?? null,
  };

  const { fields, remarks } = mended(asOnPage, tables);
  const { description, tags } = descriptionAndTags(
    page,
    pick(fields, ["title", "makes", "ingredients"]),
    tables,
  );
  const assumed = [
    ...[courses, times, servings].flatMap((facts) => facts.assumed || []),
    "it suits any season, and is neither freezable nor portable",
  ];
  return {
    text: asYaml({ ...fields, ...(description && { description }), tags }),
    remarks: [
      ...assumed.map((fact) => `Assumed that ${fact}.`),
      ...remarksOnDescription(description, page),
      ...remarksOnLines(ingredients, page.ingredients),
      ...remarks,
      ...remarksOnSteps(fields.steps ?? []),
    ],
  };
}

// Turns a PageRecipe into the text of a recipe file.
import { Document, isSeq } from "yaml";
import { readPart } from "../lines/readPart.js";
import { readRecipe } from "../recipe/readRecipe.js";
import { coursesOf, hasHeat, servingsOf, timesOf } from "./draftFacts.js";
import { draftLines } from "./draftLines.js";
import { sizesThatScale } from "./draftSizes.js";
import { sentencesOf } from "./pageText.js";

const MOST_SENTENCES = 2;
const MOST_TRIED = 8;
const SHORT_LISTS = ["courses", "seasons", "tags", "sizes", "cautions"];
const STEP_NUMBER = /^(?:step \d+[.:)]?|\d+[.)])(?: |$)/i;
// Flags are worked out from the ingredients, and never taken on a page's word.
const CLAIM =
  /free\b|\b(no|without|low|paleo|keto|whole ?30|aip|fodmap|healthy|best|recipes?)\b|[:\d]/i;

/** A field that is null is left blank, for the editor. */
function asYaml(fields) {
  const document = new Document(fields);
  for (const list of SHORT_LISTS.map((name) => document.get(name)).filter(isSeq)) list.flow = true;
  return document.toString({ lineWidth: 0, nullStr: "", flowCollectionPadding: false });
}

function rawCautions(page, ingredients, foods) {
  const listed = hasHeat(page)
    ? []
    : ingredients.flatMap((line) => readPart(line, foods).food ?? []);
  const isRaw = (foodClass, aisle) =>
    listed.some((food) => food.classes.includes(foodClass) && food.aisle === aisle);
  return [
    isRaw("egg", "Eggs & Dairy") && "raw egg",
    isRaw("fish", "Meat & Seafood") && "raw fish",
  ].filter(Boolean);
}

const unlessEmpty = (list) => (list.length > 0 ? list : undefined);

/** Gives the draft's `text`, and what was `assumed` where the page is silent. */
export function draftRecipe(page, author, tables) {
  const { title, source } = page;
  const ingredients = draftLines(page.ingredients, tables.foods);
  const [courses, times, servings] = [coursesOf(page), timesOf(page), servingsOf(page)];
  const { serves = null } = servings.fields;

  function countProblems(fields) {
    const problems = [];
    const text = asYaml({ title, ingredients, description: "A dish.", ...fields });
    readRecipe({ file: "trial.yaml", text }, tables, problems);
    return problems.length;
  }
  // A sentence of the description, or a tag, is not worth a question.
  const usual = countProblems({});
  const soundOnes = (texts, asFields) =>
    texts.slice(0, MOST_TRIED).filter((text) => countProblems(asFields(text)) === usual);
  const sentences = soundOnes(sentencesOf(page.description), (description) => ({ description }));
  const keywords = new Set(
    page.keywords.map((each) => each.toLowerCase()).filter((each) => !CLAIM.test(each)),
  );

  const text = asYaml({
    title: title || null,
    author,
    source,
    description: sentences.slice(0, MOST_SENTENCES).join(" ") || null,
    ...courses.fields,
    seasons: ["any"],
    tags: unlessEmpty(soundOnes([...keywords], (tag) => ({ tags: [tag] }))),
    ...{ prep: null, cook: null, ...times.fields },
    serves,
    sizes: serves && sizesThatScale(ingredients, serves, tables.foods),
    freezable: false,
    portable: false,
    cautions: unlessEmpty(rawCautions(page, ingredients, tables.foods)),
    ingredients,
    steps:
      unlessEmpty(page.steps.map((step) => step.replace(STEP_NUMBER, "")).filter(Boolean)) ?? null,
  });
  const assumed = [courses, times, servings].map((facts) => facts.assumed).filter(Boolean);
  return {
    text,
    assumed: [...assumed, "it suits any season, and is neither freezable nor portable"],
  };
}

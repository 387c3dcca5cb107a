// Finds the schema.org Recipe in a saved page. Nothing in the page is run or fetched.
import { decodeHTML } from "entities";
import * as v from "valibot";
import { atLeast, linesOf, shortText } from "../files/fields.js";
import { readSource } from "../files/sourceFiles.js";
import { withPageHeadings } from "./pageHeadings.js";
import { asSteps } from "./pageSteps.js";
import { paragraphsOf, textOf } from "./pageText.js";

/**
 * @typedef {object} PageRecipe What a page says, as plain text.
 * @property {string} title
 * @property {string} description
 * @property {{name: string, url?: string}} [source]
 * @property {string[]} yields
 * @property {{prep: string, cook: string, total: string}} times ISO 8601 durations, where given.
 * @property {string[]} categories
 * @property {string[]} keywords
 * @property {string[]} ingredients
 * @property {string[]} steps
 */

const MAX_PAGE_MB = 10;
const MAX_RECIPE_CHARACTERS = 50_000;
const MAX_LINE_CHARACTERS = 500;

const TITLE_EXTRAS = /(?: recipe)?(?: \| .*|$)| \([^()]*(free|paleo|keto|whole ?30)[^()]*\)/gi;

const NO_RECIPE =
  "This page holds no recipe data (schema.org Recipe, as JSON-LD). Save the recipe's own page as HTML, or type the recipe in.";
const NO_LIST =
  "This page does not give its ingredients as a list of up to 100 short lines. Type the recipe in.";
const UNREADABLE =
  "This page's data is damaged, and no recipe can be read from it. Save it again, or type the recipe in.";

const listOf = (value) => [value].flat().filter((each) => each !== null && each !== undefined);

/** Each `<name …>` of the page, as its `attributes` and the text `after` it. */
const tagsNamed = (name, html) =>
  html
    .split(new RegExp(`<${name}(?=\\s)`, "i"))
    .slice(1)
    .map((text) => ({
      attributes: text.split(">", 1)[0],
      after: text.slice(text.indexOf(">") + 1),
    }));

/** The value of each JSON-LD block, or null for one that is damaged. */
const dataBlocks = (html) =>
  tagsNamed("script", html)
    .filter(({ attributes }) => /application\/ld\+json/i.test(decodeHTML(attributes)))
    .map(({ after }) => {
      try {
        // Sites leave line breaks inside their strings, which JSON does not allow.
        return JSON.parse(after.split(/<\/script/i, 1)[0].replace(/[\p{Cc}\s]/gu, " "));
      } catch {
        return null;
      }
    });

/** Walks a value in reading order. A loop, because a page may nest deeper than the stack allows. */
function* walk(value, childrenOf) {
  const waiting = [value];
  while (waiting.length > 0) {
    const node = waiting.pop();
    const children = Array.isArray(node) ? node : node instanceof Object ? childrenOf(node) : [];
    yield { node, isLeaf: children.length === 0 };
    for (const child of children.toReversed()) waiting.push(child);
  }
}

function findRecipe(blocks) {
  for (const { node } of walk(blocks, Object.values)) {
    const isRecipe = listOf(node?.["@type"]).some((type) => /(^|[/:])Recipe$/i.test(textOf(type)));
    if (isRecipe && listOf(node.recipeIngredient ?? node.ingredients).length > 0) return node;
  }
  return null;
}

/** Text, or steps, or sections of steps. */
const textsIn = (value) =>
  [...walk(value, ({ itemListElement }) => listOf(itemListElement))]
    .filter(({ isLeaf }) => isLeaf)
    .flatMap(({ node }) => paragraphsOf(node?.text ?? node?.name ?? node));

/** Sections may be other ways to the same end ("To grill", "To fry"), so each keeps its name. */
function stepsIn(instructions) {
  const parts = listOf(instructions);
  return parts.flatMap((part) => {
    const heading = parts.length > 1 && part.itemListElement && textOf(part.name);
    return [...(heading ? [heading.replace(/[ :.]*$/, ":")] : []), ...textsIn(part)];
  });
}

const phrasesIn = (...values) =>
  textsIn(values)
    .flatMap((text) => text.split(/ ?[,;]+ ?/))
    .filter(Boolean);

/** The address in the first tag of that name whose attributes match. */
function addressIn(html, name, wanted) {
  const tag = tagsNamed(name, html).find(({ attributes }) => wanted.test(attributes));
  return decodeHTML(tag?.attributes.match(/(?:href|content)=["']?([^"'\s]+)/i)?.[1] ?? "");
}

function sourceOf(recipe, html) {
  const { url, mainEntityOfPage: page } = recipe;
  const address = [
    addressIn(html, "link", /rel=["']?canonical/i),
    url,
    page?.["@id"] ?? page,
    addressIn(html, "meta", /og:url/i),
  ].find((each) => typeof each === "string" && /^https?:\/\//i.test(each) && URL.canParse(each));
  if (address)
    return { name: new URL(address).hostname.replace(/^www\./, ""), url: new URL(address).href };
  const [name] = textsIn([recipe.publisher, recipe.author]);
  return name && { name };
}

/** The PageRecipe in a file, or null after adding to `problems`. */
export function readSavedPage(file, problems) {
  const refuse = (message) => {
    problems.push({ file, message });
    return null;
  };
  const html = readSource(file, problems, MAX_PAGE_MB)?.text;
  if (html === undefined) return null;
  const blocks = dataBlocks(html);
  const recipe = findRecipe(blocks);
  if (!recipe) return refuse(blocks.includes(null) ? UNREADABLE : NO_RECIPE);

  const page = {
    title: textOf(recipe.name).replace(TITLE_EXTRAS, ""),
    description: textOf(recipe.description),
    source: sourceOf(recipe, html),
    yields: textsIn(recipe.recipeYield),
    times: {
      prep: textOf(recipe.prepTime),
      cook: textOf(recipe.cookTime),
      total: textOf(recipe.totalTime),
    },
    categories: phrasesIn(recipe.recipeCategory),
    keywords: phrasesIn(recipe.recipeCuisine, recipe.keywords),
    ingredients: textsIn(recipe.recipeIngredient ?? recipe.ingredients),
    steps: stepsIn(recipe.recipeInstructions),
  };
  if (JSON.stringify(page).length > MAX_RECIPE_CHARACTERS) {
    return refuse(
      `This page's recipe is over ${MAX_RECIPE_CHARACTERS} characters. Type in a shorter one.`,
    );
  }
  return v.is(atLeast(1, linesOf(shortText(MAX_LINE_CHARACTERS))), page.ingredients)
    ? { ...page, ingredients: withPageHeadings(page.ingredients, html), steps: asSteps(page.steps) }
    : refuse(NO_LIST);
}

// The one validator, run by publishing and again by the phone on every download.
import * as v from "valibot";
import { catalogShape, manifestShape } from "./catalogShape.js";
import { findBannedFoods, isButterOrGhee } from "./dietRules.js";

function shapeProblems(root, { issues = [] }) {
  return issues.map((issue) => ({
    path: [root, v.getDotPath(issue)].filter(Boolean).join("."),
    message: issue.message,
  }));
}

// A catalog repeats a few hundred names thousands of times.
function createNameJudge() {
  const verdicts = new Map();
  return (name) => {
    if (!verdicts.has(name)) {
      verdicts.set(name, { banned: findBannedFoods(name), isButter: isButterOrGhee(name) });
    }
    return verdicts.get(name);
  };
}

function duplicateIdProblems(records, path) {
  const seen = new Set();
  const problems = [];
  records.forEach(({ id }, index) => {
    if (seen.has(id)) {
      problems.push({ path: `${path}.${index}.id`, message: `The id "${id}" is used twice` });
    }
    seen.add(id);
  });
  return problems;
}

function ingredientProblems(ingredient, path, claimsDairyFree, judge) {
  const { name, dairySwap, swap, swaps, otherDairy, standIns } = ingredient;
  const problems = [];
  const check = (field, food, whyNoButter) => {
    const report = (message) => problems.push({ path: `${path}.${field}`, message });
    const { banned, isButter } = judge(food);
    for (const { phrase, kind } of banned) report(`The diet rules out "${phrase}" (${kind})`);
    if (isButter && whyNoButter) report(`"${food}" is dairy, ${whyNoButter}`);
  };
  const falseClaim = claimsDairyFree ? "but the recipe claims to be dairy-free" : null;
  check("name", name, falseClaim);
  if (otherDairy) check("otherDairy.name", otherDairy.name, falseClaim);
  standIns?.forEach((each, index) => check(`standIns.${index}.name`, each.name, falseClaim));
  const notASwap = "so it cannot be a non-dairy swap";
  if (dairySwap) check("dairySwap", dairySwap, notASwap);
  if (swap) check("swap.name", swap.name, notASwap);
  swaps?.forEach((each, index) => check(`swaps.${index}.name`, each.name, notASwap));
  return problems;
}

function recipeProblems(recipe, path, authorIds, judge) {
  const { authorId, baseServings, servingOptions, ingredients, freeOf } = recipe;
  const problems = [];
  if (!authorIds.has(authorId)) {
    problems.push({ path: `${path}.authorId`, message: `No author has the id "${authorId}"` });
  }
  if (!servingOptions.includes(baseServings)) {
    problems.push({
      path: `${path}.baseServings`,
      message: `${baseServings} is not among the serving options (${servingOptions.join(", ")})`,
    });
  }
  return problems.concat(
    duplicateIdProblems(ingredients, `${path}.ingredients`),
    ingredients.flatMap((ingredient, index) =>
      ingredientProblems(ingredient, `${path}.ingredients.${index}`, freeOf.dairy, judge),
    ),
  );
}

function ruleProblems({ recipes, authors, resources, foods }) {
  const authorIds = new Set(authors.map((author) => author.id));
  const judge = createNameJudge();
  return [
    ...duplicateIdProblems(recipes, "catalog.recipes"),
    ...duplicateIdProblems(authors, "catalog.authors"),
    ...duplicateIdProblems(resources, "catalog.resources"),
    ...duplicateIdProblems(foods ?? [], "catalog.foods"),
    ...recipes.flatMap((recipe, index) =>
      recipeProblems(recipe, `catalog.recipes.${index}`, authorIds, judge),
    ),
  ];
}

function mismatches({ recipes, version }, manifest) {
  const problems = [];
  if (recipes.length !== manifest.recipeCount) {
    const message = `The manifest's count is ${manifest.recipeCount}, but the catalog holds ${recipes.length}`;
    problems.push({ path: "manifest.recipeCount", message });
  }
  if (version && version !== manifest.version) {
    const message = `The manifest names version ${manifest.version}, but the catalog is ${version}`;
    problems.push({ path: "catalog.version", message });
  }
  return problems;
}

/**
 * Gives {problems, catalog}: the catalog with standard units and no unknown fields, or null if it
 * has any problem. A problem is {path, message}, with a path such as "catalog.recipes.3.title". The
 * rules are judged only once the shapes are right.
 */
export function readCatalog(catalog, manifest) {
  const parsed = v.safeParse(catalogShape, catalog);
  const announced = v.safeParse(manifestShape, manifest);
  const problems = [
    ...shapeProblems("manifest", announced),
    ...(parsed.success && announced.success ? mismatches(parsed.output, announced.output) : []),
    ...(parsed.success ? ruleProblems(parsed.output) : shapeProblems("catalog", parsed)),
  ];
  return { problems, catalog: problems.length === 0 ? parsed.output : null };
}

/** Every problem with a catalog and its manifest, whatever they are; none when they are sound. */
export const checkCatalog = (catalog, manifest) => readCatalog(catalog, manifest).problems;

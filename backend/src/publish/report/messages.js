import { countOf } from "@arrowroot/recipe-rules/wording";
import path from "node:path";
import { countCoverage, coverageGaps } from "./coverage.js";
import { COVERAGE_GOALS } from "./coverageGoals.js";

export function shownPath(file, from) {
  const relative = path.relative(from, file) || ".";
  return relative.length < file.length ? relative : file;
}

/** The problems in order, as `{file, line, message}`, with paths from the folder `from`. */
export const listProblems = (problems, from) =>
  problems
    .toSorted((a, b) => a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0))
    .map(({ file, line = null, message }) => ({ file: shownPath(file, from), line, message }));

/** One line a problem, as `file:line: message`. */
export function describeProblems(problems, from) {
  const lines = listProblems(problems, from).map(
    ({ file, line, message }) => `${file}${line ? `:${line}` : ""}: ${message}`,
  );
  return [...lines, `${countOf(problems.length, "problem")}.`].join("\n");
}

export const describeNotice = ({ title, names }) =>
  `${title} (${names.length}): ${names.join(", ")}`;

function describeCount(kind, count, goal) {
  if (goal === undefined) return `${kind}: ${count}`;
  return `${kind}: ${count} (${count < goal ? "SHORT of" : "goal"} ${goal})`;
}

export function describeContent({ recipes, foods, authors, resources }) {
  const totals = [
    countOf(recipes.length, "recipe"),
    countOf(foods.all.length, "food"),
    countOf(authors.length, "author"),
    countOf(resources.length, "resource"),
  ];
  const groups = Object.entries(countCoverage(recipes)).map(([group, counts]) => {
    const goals = COVERAGE_GOALS[group];
    const parts = Object.entries(counts).map(([kind, count]) =>
      describeCount(kind, count, goals[kind]),
    );
    return `  ${group}\n    ${parts.join(" · ")}`;
  });
  return [totals.join(", "), ...groups, ...coverageGaps(recipes).map(describeNotice)].join("\n");
}

function describePages({ written, origin }) {
  const advice = " Other recipe apps may miss their pictures until you publish with --origin.";
  return `Wrote ${countOf(written, "recipe page")}.${origin ? "" : advice}`;
}

export function describePublishing(result, { isDraft }) {
  const { manifest, isNewVersion, changes, notices, pages } = result;
  const kind = isDraft ? "draft" : "version";
  const version = `${kind} ${manifest.version}, with ${countOf(manifest.recipeCount, "recipe")}`;
  return [
    ...[...notices, ...changes].map(describeNotice),
    isNewVersion ? `Published ${version}.` : `Nothing changed. Still ${version}.`,
    ...(pages.written > 0 && !isDraft ? [describePages(pages)] : []),
  ].join("\n");
}

import { countOf } from "@arrowroot/recipe-rules/wording";
import { format } from "date-fns/format";
import { momentText } from "../calendar";

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Every way in which getting a catalog can fail, and what the cook is told. */
export const FAILURE_CAUSES = {
  offline: "This device is offline.",
  unreachable: "The recipe server could not be reached.",
  timeout: "The recipe server took too long to answer.",
  server: "The recipe server answered with an error.",
  malformed: "What arrived was not a recipe catalog. This network may need you to sign in.",
  oversized: "The catalog is larger than this version of Arrowroot can hold.",
  invalid: "The catalog did not pass Arrowroot's checks.",
  storage: "The recipes could not be saved. This device may be out of space.",
  bug: "Something went wrong in Arrowroot itself.",
};

export class CatalogFailure extends Error {
  constructor(kind, options) {
    super(FAILURE_CAUSES[kind], options);
    this.kind = kind;
  }
}

export function isCheckDue(lastCheckedAt, now) {
  if (lastCheckedAt === null) return true;
  const elapsed = now.getTime() - Date.parse(lastCheckedAt);
  // A check "in the future" means the clock was set back, and must not hold updates off.
  return elapsed < 0 || elapsed >= CHECK_INTERVAL_MS;
}

/** "126 recipes, published Jan 9, 2027", which tells a cook more than a version does. */
export const publicationText = ({ recipeCount, publishedAt }) =>
  `${countOf(recipeCount, "recipe")}, published ${format(new Date(publishedAt), "MMM d, yyyy")}`;

export function lastCheckLines(lastCheckedAt, failedCheck) {
  if (failedCheck) {
    return [`Last check failed ${momentText(failedCheck.at)}`, FAILURE_CAUSES[failedCheck.cause]];
  }
  return [lastCheckedAt ? `Last checked ${momentText(lastCheckedAt)}` : "Not checked yet"];
}

// The parts of a line that its rewrites look for, as the sources of regular expressions.
import { NUMBER, RANGE_JOINER } from "@arrowroot/recipe-rules/numbers";

export const FIGURES = `${NUMBER}(?:-?${RANGE_JOINER}${NUMBER})?`;
export const SIZE = String.raw`${FIGURES}[- ]?(?:(?:fl\.? ?)?oz|ounce|lb|pound|k?g|gram|gr|gm|[mc]l|lit(?:er|re)|pint|quart)s?\b\.?`;
export const SIZES = `${SIZE}(?:(?: ?[/;,]? ?| or )${SIZE})*`;
export const LENGTH = String.raw`${FIGURES}[- ]?(?:inch(?:es)?|in\b\.?|cm|["”″])(?:[- ]long)?`;
export const LENGTHS = String.raw`${LENGTH}(?: ?/ ?${LENGTH}| \(${LENGTH}\))?`;
export const SPOON = String.raw`(?:cup|c|tablespoon|tbsp?|teaspoon|tsp)s?\b\.?`;
export const COUNT_AND_GRAMS = String.raw`^(?:[2-9]|\d\d+) ?\([\d.]+ ?k?g\)`;

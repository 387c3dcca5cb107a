// A chip names one active filter. Its `change` is what turns that filter off.
import { toggled } from "@arrowroot/recipe-rules/collections";
import { freeOfLabel } from "@arrowroot/recipe-rules/dish/claimWords";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import { NO_FILTERS } from "./filters";

export const SWITCH_LABELS = {
  freezable: "Freezable",
  portable: "Portable",
  favoritesOnly: "Favorites",
};

const chipsOfList = (source, field, labelOf) =>
  source[field].map((value) => ({
    field,
    label: labelOf(value),
    change: { [field]: toggled(source[field], value) },
  }));

export function dietChips(diet) {
  const swaps = { field: "includeSwaps", label: "With swaps", change: { includeSwaps: false } };
  return [
    ...chipsOfList(diet, "freeOf", freeOfLabel),
    ...(diet.includeSwaps && diet.freeOf.includes("dairy") ? [swaps] : []),
  ];
}

export function filterChips(filters, authors) {
  const authorName = (authorId) =>
    authors.find(({ id }) => id === authorId)?.displayName ?? "Former author";
  const singleLabels = { maxMinutes: `Within ${filters.maxMinutes} min`, ...SWITCH_LABELS };
  return [
    ...chipsOfList(filters, "courses", capitalize),
    ...chipsOfList(filters, "seasons", capitalize),
    ...Object.entries(singleLabels)
      .filter(([field]) => filters[field])
      .map(([field, label]) => ({ field, label, change: { [field]: NO_FILTERS[field] } })),
    ...chipsOfList(filters, "authorIds", authorName),
  ];
}

/** The swap opt-in widens the results, so it does not count as a filter. */
export const countActive = (chips) => chips.filter(({ field }) => field !== "includeSwaps").length;

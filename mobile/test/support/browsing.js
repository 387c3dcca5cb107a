import { NO_FILTERS } from "../../src/domain/finding/filters";
import { searchCatalog } from "../../src/domain/finding/search";
import { dietOf } from "../fixtures/diets";

/** Browse's Criteria. `diet` is the free-of filters, and `household` is Everyone's diet. */
export const criteriaFor = (
  summaries,
  { query = "", order = "best", diet, household, ...filters },
) => ({
  search: searchCatalog(summaries, query),
  order,
  filters: { ...NO_FILTERS, ...filters },
  filterDiets: [dietOf(diet)],
  diets: [dietOf(household), dietOf(diet)],
  favoriteIds: new Set(["stew"]),
});

export const idsOf = (summaries) => summaries.map(({ id }) => id).join(" ");

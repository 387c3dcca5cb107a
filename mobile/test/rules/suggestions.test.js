import { FREE_OF_FLAGS, SEASONS } from "@arrowroot/recipe-rules/vocabulary";
import fc from "fast-check";
import { WEEKDAYS } from "../../src/domain/calendar";
import { proposeWeek, replaceProposal, skipProposal } from "../../src/domain/plan/weekProposal";
import { selectRecipeSummary } from "../../src/store/catalog";
import { acceptProposals } from "../../src/store/queue";
import { selectSuggestionFacts } from "../../src/store/suggestions";
import { catalogOf, plain } from "../fixtures/catalogs";
import { dietOf } from "../fixtures/diets";
import { line, withSwap } from "../fixtures/foods";
import { BUTTER, recipe } from "../fixtures/recipes";
import { launchApp } from "../support/device";
import { forAll } from "../support/forAll";

const oneOf = (name) => line(name, "1");
const main = (id, foods, fields) => recipe(id, foods.map(oneOf), fields);
const idsOf = (proposals) => proposals.map(({ summary }) => summary.id);

const householdWith = (recipes, facts) => ({
  summaries: catalogOf(recipes).summaries,
  diets: [],
  season: "winter",
  today: "2027-01-07",
  lastCooked: new Map(),
  favoriteIds: new Set(),
  ...facts,
});

const propose = (household, days, planned = []) =>
  proposeWeek(household, { planned, weekdays: WEEKDAYS.slice(0, days) });

describe.each(["2027-01-07", "2027-01-08", "2027-01-09", "2027-01-10"])("on %s", (today) => {
  test.each([
    ["is in season", main("b", ["lamb"], { seasons: ["summer"] }), {}],
    ["was not cooked lately", main("b", ["lamb"]), { lastCooked: new Map([["b", "2027-01-02"]]) }],
    ["differs from the plan", main("b", ["beef", "cilantro"]), {}],
  ])("the proposal %s", (_, rival, facts) => {
    const recipes = [main("a", ["salmon"]), rival, main("planned", ["beef", "cilantro"])];
    const household = householdWith(recipes, { today, ...facts });
    expect(idsOf(propose(household, 1, household.summaries.slice(2)))).toEqual(["a"]);
  });

  test("the proposal shares a perishable with the plan, and says so", () => {
    const recipes = [
      main("a", ["salmon"]),
      main("b", ["lamb", "cilantro"]),
      main("planned", ["beef", "cilantro"]),
    ];
    const household = householdWith(recipes, { today });
    expect(propose(household, 1, household.summaries.slice(2))).toMatchObject([
      { summary: { id: "b" }, reason: "Uses the rest of the cilantro" },
    ]);
  });
});

test("only mains are proposed, each once, and a compromise says that it is one", () => {
  const household = householdWith(undefined, { lastCooked: new Map([["stew", "2027-01-06"]]) });
  const proposals = propose(household, 7);
  expect(idsOf(proposals).sort()).toEqual(["curry", "salmon", "saute", "stew"]);
  expect(proposals.slice(2).map(({ reason }) => reason)).toEqual([
    "Out of season, but fits your diet",
    "Cooked lately, but fits your diet",
  ]);
});

test("replacing a day's dinner keeps the other days, until no other main is left", () => {
  const household = householdWith();
  const proposals = propose(household, 3);
  const request = { planned: [], weekday: "Monday", passedOver: [proposals[1].summary] };
  const next = replaceProposal(household, { ...request, proposals });
  expect(idsOf(next)).toEqual([proposals[0].summary.id, "curry", proposals[2].summary.id]);

  request.passedOver.push(next[1].summary);
  expect(replaceProposal(household, { ...request, proposals: next })).toBeNull();
});

test("a dinner stops claiming leftovers when the dinner that left them is skipped", () => {
  const household = householdWith(["beef", "lamb"].map((meat) => main(meat, [meat, "cilantro"])));
  const proposals = propose(household, 2);
  expect(proposals[1].reason).toBe("Uses the rest of the cilantro");
  expect(skipProposal(household, { planned: [], proposals, weekday: "Sunday" })).toMatchObject([
    { weekday: "Monday", reason: "New to your table" },
  ]);
});

const anyLine = fc.constantFrom(
  ...["almond flour", "egg", "ghee", "salmon", "beef", "coconut milk", "red onion"].map(oneOf),
  BUTTER,
  withSwap(BUTTER, "walnut oil", "2 tbsp"),
);
const anyRecipes = fc
  .array(
    fc.record({
      lines: fc.array(anyLine, { minLength: 1, maxLength: 3 }),
      seasons: fc.subarray(SEASONS, { minLength: 1 }),
      freeOf: fc.record({ nightshade: fc.boolean(), fodmap: fc.boolean() }),
    }),
    { minLength: 8, maxLength: 14 },
  )
  .map((dishes) => dishes.map(({ lines, ...fields }, id) => recipe(`${id}`, lines, fields)));
const anyDiet = fc.record({
  freeOf: fc.oneof(fc.subarray(FREE_OF_FLAGS), fc.constant(["nut", "dairy"])),
  includeSwaps: fc.boolean(),
  avoid: fc.subarray(["coconut", "fish", "onion", "butter"], { maxLength: 2 }),
});

test("a proposed week never breaks the diet, all the way to its shopping list", async () => {
  let dinners = 0;
  await forAll([anyRecipes, anyDiet, fc.boolean()], async (recipes, diet, isPlain) => {
    const app = await launchApp({ recipes: isPlain ? plain(recipes) : recipes });
    await app.setDiet(diet);
    const proposals = propose(app.select(selectSuggestionFacts), 7);
    expect(app.records().queue).toEqual([]);
    await app.dispatch(acceptProposals(proposals));
    await app.addAll();

    dinners += proposals.length;
    expect(app.records().queue).toHaveLength(proposals.length);
    for (const { summary } of proposals) {
      expect(diet.freeOf.filter((flag) => flag !== "dairy" && !summary.freeOf[flag])).toEqual([]);
    }
    const ruledOut = [...diet.freeOf, ...diet.avoid];
    for (const item of app.records().shopping) {
      const { name, allergens = [], families = [] } = line(item.name);
      expect([name, ...allergens, ...families].filter((is) => ruledOut.includes(is))).toEqual([]);
    }
  });
  expect(dinners).toBeGreaterThan(100);
});

test("queued mains without a day are proposed first, if they fit the diet", () => {
  const recipes = [main("a", ["salmon"]), main("b", ["lamb"]), main("c", ["egg"])];
  const household = householdWith(recipes, { diets: [dietOf({ freeOf: ["egg"] })] });
  const waiting = household.summaries.slice(1);
  const proposals = proposeWeek(household, { planned: waiting, waiting, weekdays: WEEKDAYS });
  expect(idsOf(proposals)).toEqual(["b", "a"]);
  expect(proposals[0].reason).toBe("Already in your queue");
});

test("an accepted week takes the household's size, except where one was chosen", async () => {
  const app = await launchApp();
  await app.queue("stew", { servings: 2 });
  const proposals = ["stew", "salmon"].map((id, index) => ({
    summary: app.select(selectRecipeSummary, id),
    weekday: WEEKDAYS[index],
  }));
  await app.dispatch(acceptProposals(proposals, 6));
  expect(app.records().queue.map(({ servings }) => servings)).toEqual([2, 6]);
});

test("a queued main that is proposed with its swap is planned with it", async () => {
  const app = await launchApp();
  await app.queue("saute");
  await app.setDiet({ freeOf: ["dairy"], includeSwaps: true });
  const summary = app.select(selectRecipeSummary, "saute");
  await app.dispatch(acceptProposals([{ summary, weekday: "Monday" }], 4));
  expect(app.records().queue).toMatchObject([{ fat: "coconut-oil", days: ["Monday"] }]);
});

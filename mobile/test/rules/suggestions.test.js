import { FREE_OF_FLAGS, SEASONS } from "@arrowroot/recipe-rules/vocabulary";
import fc from "fast-check";
import { weekFrom } from "../../src/domain/calendar";
import { dayOffers, searchOffers } from "../../src/domain/plan/dayOffers";
import { proposeWeek, replaceProposal } from "../../src/domain/plan/weekProposal";
import { householdChanged } from "../../src/store/household/household";
import { queueDishes } from "../../src/store/plan/planActions";
import { selectPlanner } from "../../src/store/plan/planSelectors";
import { toggleNeverSuggest } from "../../src/store/settings";
import { selectListItems } from "../../src/store/shopping/shopping";
import { plain } from "../fixtures/catalogs";
import { line, withSwap } from "../fixtures/foods";
import { BUTTER, recipe } from "../fixtures/recipes";
import { launchApp } from "../support/device";
import { forAll } from "../support/forAll";

const WEEK = weekFrom("2027-01-11");
const [MON, TUE, WED, , FRI, SAT] = WEEK;

const oneOf = (name) => line(name, "1");
const main = (id, foods, fields) => recipe(id, foods.map(oneOf), fields);
const meat = (id, name, fields) => recipe(id, [{ ...oneOf("beef"), name }], fields);
const side = (id) => recipe(id, [line("leek", "1 lb", "450 g")], { courses: ["side"] });
const idsOf = (proposals) => proposals.map(({ summary }) => summary.id);
const propose = (app, days = WEEK, request) =>
  proposeWeek(app.select(selectPlanner), { days, ...request });

describe.each(["07", "08", "09", "10"])("on January %s, the proposal", (date) => {
  const launch = (...recipes) => launchApp({ recipes, time: `2027-01-${date}T12:00` });

  test.each([
    ["is in season", { seasons: ["summer"] }, () => {}],
    ["is not slow on a weeknight, even to try", { totalMin: 225 }, (app) => app.queue("b")],
    ["was not cooked lately", {}, (app) => app.markCooked("b", { cookedOn: "2026-12-20" })],
    ["is a favorite", {}, (app) => app.favorite("a")],
    ["is from To try", {}, (app) => Promise.all([app.queue("a"), app.favorite("b")])],
    ["differs from the plan", {}, (app) => app.queue("more lamb", { day: FRI })],
    [
      "is large enough",
      { servingOptions: [2, 4] },
      (app) => app.dispatch(householdChanged({ servings: 5 })),
    ],
  ])("%s", async (_, rival, prepare) => {
    const app = await launch(
      main("a", ["chicken"]),
      main("b", ["lamb"], rival),
      main("more lamb", ["lamb"], { seasons: ["summer"] }),
    );
    await prepare(app);
    expect(idsOf(propose(app, [MON]))).toEqual(["a"]);
  });

  test("has its fish and its greens soon after the shop", async () => {
    const sturdy = ["lamb", "pork", "duck", "goat", "turkey"];
    const app = await launch(
      ...sturdy.map((name) => meat(name, name)),
      main("fish", ["salmon"]),
      main("greens", ["beef", "spinach"]),
    );
    for (const id of sturdy) await app.favorite(id);
    const ids = idsOf(propose(app));
    expect(ids.slice(0, 3)).toContain("fish");
    expect(ids.slice(0, 4)).toContain("greens");
  });
});

test("only mains are dinners, each once, and a compromise says that it is one", async () => {
  const app = await launchApp();
  await app.markCooked("saute");
  const reasons = Object.fromEntries(
    propose(app).map(({ summary, reason }) => [summary.id, reason]),
  );
  expect(reasons).toEqual({
    salmon: "Quick enough for a busy evening",
    curry: "Out of season, for a change",
    saute: "Cooked lately, but little else fits",
    stew: "At its best in winter",
  });
});

test("weeknight time, children and “never suggest” do not give way", async () => {
  const recipes = [
    ...["calf's liver", "sea scallop", "mussels"].map((name) => meat(name, name)),
    main("hot", ["lamb"], { tags: ["spicy"] }),
    main("unloved", ["lamb"], { totalMin: 20 }),
    main("quick", ["beef"], { totalMin: 30 }),
    main("slow", ["chicken"], { totalMin: 31 }),
  ];
  const app = await launchApp({ recipes });
  app.dispatch(householdChanged({ weeknightMinutes: 30, hasChildren: true }));
  await app.dispatch(toggleNeverSuggest("unloved"));
  expect(propose(app).map(({ day, summary }) => [day, summary.id])).toEqual([
    [MON, "quick"],
    [SAT, "slow"],
  ]);
});

test("a proposal feeds everyone, with a fat that suits them, whatever was queued", async () => {
  const recipes = [
    recipe("a", [BUTTER]),
    main("b", ["lamb"], { servingOptions: [3, 6], baseServings: 3 }),
  ];
  const app = await launchApp({ recipes });
  await app.queue("a", { servings: 2 });
  app.dispatch(householdChanged({ servings: 4 }));
  await app.setDiet({ freeOf: ["dairy"], includeSwaps: true });
  await app.dispatch(queueDishes(propose(app)));
  expect(app.records().queue).toMatchObject([
    { recipeId: "a", day: MON, servings: 4, fat: "coconut-oil" },
    { recipeId: "b", day: TUE, servings: 6 },
  ]);
});

test("only a main without its own vegetables gets a side", async () => {
  const whole = recipe("whole", [oneOf("lamb"), line("summer squash", "1 lb", "450 g")]);
  const app = await launchApp({ recipes: [whole, main("bare", ["beef"]), side("x"), side("y")] });
  await app.favorite("bare");
  expect(propose(app).map(({ day, role }) => [day, role])).toEqual([
    [MON, "main"],
    [MON, "side"],
    [TUE, "main"],
  ]);
});

test("a recipe's own word on its sides comes first", async () => {
  const mains = [main("a", ["beef"], { serveWith: ["y"] }), main("b", ["lamb"], { serveWith: [] })];
  const app = await launchApp({ recipes: [...mains, side("x"), side("y")] });
  await Promise.all([app.favorite("a"), app.favorite("x")]);
  expect(idsOf(propose(app))).toEqual(["a", "y", "b"]);
});

test("replacing a day's dinner keeps the other days, until no other main is left", async () => {
  const app = await launchApp();
  app.dispatch(householdChanged({ weeknightMinutes: null }));
  const days = [MON, TUE, WED];
  const replace = (week, passedOver) =>
    replaceProposal(app.select(selectPlanner), week, week[1], { days, passedOver });
  const week = propose(app, days);
  const [first, second, third] = idsOf(week);
  const next = replace(week, [second]);
  expect(idsOf(next)).toEqual([first, "curry", third]);
  expect(replace(next, [second, "curry"])).toBeNull();
});

test("a proposal that is open drops what an update removes or makes unfit", async () => {
  const recipes = ["beef", "lamb", "chicken"].map((name) => main(name, [name]));
  const app = await launchApp({ recipes });
  await app.setDiet({ freeOf: ["egg"] });
  const kept = propose(app);
  app.device.api.publish([recipes[0], main("lamb", ["lamb", "egg"]), main("salmon", ["salmon"])]);
  await app.update();
  expect(idsOf(propose(app, WEEK, { kept })).sort()).toEqual(["beef", "salmon"]);
});

test("a day offers mains until it has one, and then sides", async () => {
  const recipes = [
    ...["beef", "lamb", "chicken", "salmon"].map((id) => main(id, [id])),
    side("slaw"),
  ];
  const app = await launchApp({ recipes });
  const offered = () =>
    dayOffers(app.select(selectPlanner), TUE).map(
      ({ title, offers }) => `${title}: ${idsOf(offers)}`,
    );
  await Promise.all([app.queue("beef", { day: MON }), app.queue("lamb"), app.favorite("chicken")]);
  expect(offered()).toEqual(["To try: lamb", "Favorites: chicken", "Suggestions: salmon"]);
  await app.queue("lamb", { day: TUE });
  expect(offered()).toEqual(["Add a side: slaw", "Favorites: chicken"]);
});

test("a day's search puts what fits first", async () => {
  const app = await launchApp({ recipes: [main("a pie", ["egg"]), main("b pie", ["beef"])] });
  await app.setDiet({ freeOf: ["egg"] });
  expect(idsOf(searchOffers(app.select(selectPlanner), "pie"))).toEqual(["b pie", "a pie"]);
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
    const proposals = propose(app);
    expect(app.records().queue).toEqual([]);
    await app.dispatch(queueDishes(proposals));
    await app.addAll();

    dinners += proposals.length;
    expect(app.records().queue).toHaveLength(proposals.length);
    for (const { summary } of proposals) {
      expect(diet.freeOf.filter((flag) => flag !== "dairy" && !summary.freeOf[flag])).toEqual([]);
    }
    const ruledOut = [...diet.freeOf, ...diet.avoid];
    for (const item of app.select(selectListItems)) {
      const { name, allergens = [], families = [] } = line(item.name);
      expect([name, ...allergens, ...families].filter((is) => ruledOut.includes(is))).toEqual([]);
    }
  });
  expect(dinners).toBeGreaterThan(100);
});

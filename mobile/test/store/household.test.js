import { NO_FREE_OF_FILTER, withFlags } from "../../src/domain/household/diet";
import { lossText } from "../../src/domain/records/backup";
import { selectRecipeSummary } from "../../src/store/catalog/catalog";
import { selectFoundRecipes } from "../../src/store/finding/browse";
import { selectChoice, selectVerdict } from "../../src/store/household/choices";
import { removePerson, saveDiet } from "../../src/store/household/dietActions";
import {
  freeOfFilterChanged,
  keepFilterForHousehold,
  selectFreeOfFilter,
} from "../../src/store/household/freeOfFilter";
import {
  dismissInvitation,
  eatingToggled,
  householdChanged,
  selectEveryone,
  selectPeople,
  selectShowsInvitation,
} from "../../src/store/household/household";
import { dispatchAndSave } from "../../src/store/records/saving";
import { dietOf } from "../fixtures/diets";
import stored from "../fixtures/format1/storage.json";
import { createDevice, launchApp } from "../support/device";

let app;
const tap = (event) => app.dispatch(dispatchAndSave(event));
const found = () => app.select(selectFoundRecipes).length;
const summaryOf = (id) => app.select(selectRecipeSummary, id);

describe("with a household", () => {
  beforeEach(async () => {
    app = await launchApp();
    await app.addPerson("Youngest", { freeOf: ["nut"] });
    await app.addPerson("Partner", withFlags(dietOf(), ["dairy"]));
  });

  test("a dairy-free person takes swaps, until a filter is strict", async () => {
    expect(found()).toBe(4);
    await tap(freeOfFilterChanged({ freeOf: ["dairy"] }));
    expect(found()).toBe(2);
    await tap(freeOfFilterChanged({ includeSwaps: true }));
    expect(found()).toBe(4);
    await tap(freeOfFilterChanged({ freeOf: [] }));
    await tap(freeOfFilterChanged({ freeOf: ["dairy"] }));
    expect(found()).toBe(2);
  });

  test("who is eating affects Browse alone, and only until a restart", async () => {
    for (const { id } of app.select(selectPeople)) app.dispatch(eatingToggled(id));
    expect(found()).toBe(6);
    expect(app.select(selectVerdict, summaryOf("pancakes"))).toMatchObject({
      fat: "coconut-oil",
      warning: { long: "Not for Youngest: almond flour (tree nut)" },
    });
    app = await app.device.launch();
    expect(found()).toBe(4);
  });

  test("the cook's choice comes before the queued one, and that before the usual", async () => {
    const choice = (picked) => app.select(selectChoice, summaryOf("soup"), picked);
    await tap(householdChanged({ servings: 5 }));
    expect(choice()).toEqual({ servings: 6, fat: "coconut-oil" });
    await app.queue("soup", { servings: 2, fat: null });
    expect(choice()).toEqual({ servings: 2, fat: null });
    expect(choice({ fat: "coconut-oil" })).toEqual({ servings: 2, fat: "coconut-oil" });
  });

  test("filters that are kept for the household outlast Clear, and can be undone", async () => {
    await tap(freeOfFilterChanged({ freeOf: ["egg"] }));
    const { undo } = await app.dispatch(keepFilterForHousehold());
    await tap(freeOfFilterChanged(NO_FREE_OF_FILTER));
    expect(app.select(selectEveryone).freeOf).toEqual(["egg"]);
    await app.dispatch(undo);
    expect(app.select(selectEveryone).freeOf).toEqual([]);
    expect(app.select(selectFreeOfFilter).freeOf).toEqual(["egg"]);
  });

  test("removing a person can be undone", async () => {
    const youngest = app.person("Youngest");
    const { undo } = await app.dispatch(removePerson(youngest.id));
    expect(found()).toBe(5);
    await app.dispatch(undo);
    expect((await app.device.launch()).person("Youngest")).toEqual(youngest);
  });

  test.each([
    ["", "Type a name"],
    ["youngest", "Youngest is in your household already"],
    ["everyone", "Everyone is in your household already"],
    ["a".repeat(31), "Too long by 1 character"],
  ])("the name %j is refused", async (name, problem) => {
    expect((await app.addPerson(name)).problems.name).toContain(problem);
    expect(app.select(selectPeople)).toHaveLength(2);
  });

  test("a form that was open meanwhile does not undo a newer restriction", async () => {
    const original = app.person("Youngest");
    await app.setDiet({ freeOf: ["nut", "egg"] }, "Youngest");
    await app.dispatch(saveDiet(original, { ...original, name: "Eldest", freeOf: ["fodmap"] }));
    expect(app.person("Eldest").freeOf).toEqual(["egg", "fodmap"]);
  });

  test("two tabs lose no restriction, even of a person whom one of them removes", async () => {
    const first = await app.device.launch({ isTab: true });
    const second = await app.device.launch({ isTab: true });
    await Promise.all([
      first.setDiet({ freeOf: ["nut", "egg"], avoid: ["fish"] }, "Youngest"),
      first.dispatch(removePerson(first.person("Partner").id)),
      second.setDiet({ freeOf: ["nut", "fodmap"], avoid: ["sesame"] }, "Youngest"),
      second.setDiet({ avoid: ["onion"] }, "Partner"),
      second.addPerson("Guest", { freeOf: ["egg"] }),
    ]);
    app = await app.device.launch();
    const restrictions = ({ name, freeOf, avoid }) => [
      name,
      [...freeOf, ...avoid.map(({ id }) => id)].sort(),
    ];
    expect(Object.fromEntries(app.select(selectPeople).map(restrictions))).toEqual({
      Youngest: ["egg", "fish", "fodmap", "nut", "sesame"],
      Partner: ["dairy", "onion"],
      Guest: ["egg"],
    });
  });

  test("a restore names each restriction that it would lose, and whose it is", async () => {
    await app.setDiet({ freeOf: ["nut", "egg"], avoid: ["fish"] }, "Youngest");
    await tap(freeOfFilterChanged({ freeOf: ["fodmap"] }));
    const other = await launchApp();
    await other.addPerson("Youngest", { freeOf: ["nut"] });
    expect(lossText(app.records(), other.records())).toBe(
      "1 filter (FODMAP-free), part of Youngest's diet (egg-free and no fish) and part of Partner's diet (dairy-free)",
    );
  });
});

test.each([
  ["is dismissed", () => app.dispatch(dismissInvitation())],
  ["has servings", () => tap(householdChanged({ servings: 5 }))],
  ["has a person", () => app.addPerson("Child")],
  ["has a diet", () => app.setDiet({ avoid: ["fish"] })],
])("the invitation to set up the household ends for good once it %s", async (_, answer) => {
  app = await launchApp();
  expect(app.select(selectShowsInvitation)).toBe(true);
  await answer();
  expect((await app.device.launch()).select(selectShowsInvitation)).toBe(false);
});

describe("the device's region", () => {
  test.each([
    ["US", "us", "north"],
    ["GB", "metric", "north"],
    ["AU", "metric", "south"],
    [null, "us", "north"],
  ])(
    "%s starts a fresh install on %s and %s, which a move keeps",
    async (region, units, hemisphere) => {
      const device = Object.assign(createDevice(), { region });
      await device.launch();
      device.region = units === "us" ? "NZ" : "US";
      expect((await device.launch()).records().settings).toMatchObject({ units, hemisphere });
    },
  );

  test.each([
    ["settings that name no units", { "arrowroot.settings": '{"format":1,"data":{}}' }],
    ["records but no settings", { "arrowroot.notes": stored["arrowroot.notes"] }],
  ])("changes nothing for someone who has %s", async (_, values) => {
    const device = Object.assign(createDevice({ stored: values }), { region: "AU" });
    const { settings } = (await device.launch()).records();
    expect(settings).toMatchObject({ units: "us", hemisphere: "north" });
  });
});

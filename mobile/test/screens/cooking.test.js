import { screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Vibration } from "react-native";
import { selectDishes } from "../../src/store/cooking/cooking";
import { BRAISE } from "../fixtures/cooking";
import { line } from "../fixtures/foods";
import { SOUP } from "../fixtures/recipes";
import { createDevice } from "../support/device";
import {
  expectNotShown,
  expectShown,
  find,
  happen,
  openApp,
  restart,
  tap,
  type,
  wait,
} from "../support/phone";

const SEARING = "Ginger Braise with Greens, step 1";

let app, isVibrating;

const isKeptAwake = () =>
  activateKeepAwakeAsync.mock.calls.some(
    ([tag]) => !deactivateKeepAwake.mock.calls.flat().includes(tag),
  );

async function pass(minutes) {
  app.device.clock.passHours(minutes / 60);
  await wait(500);
}

const listeners = new Set();
const become = (state) => happen(() => [...listeners].forEach((listener) => listener(state)));

beforeEach(async () => {
  isVibrating = false;
  jest
    .spyOn(Vibration, "vibrate")
    .mockImplementation((pattern, repeats) => (isVibrating = repeats));
  jest.spyOn(Vibration, "cancel").mockImplementation(() => (isVibrating = false));
  AppState.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  app = await openApp({ device: createDevice({ recipes: [SOUP, BRAISE] }), path: "recipe/braise" });
  await tap("Start cooking", "Next step");
});

test("the screen stays on in cook mode, which Back leaves and resumes at its step", async () => {
  expect(isKeptAwake()).toBe(true);
  await tap("1 lb chicken", "Back");
  expect(isKeptAwake()).toBe(false);
  await tap(/^Back to cooking:/);
  expect(find("1 lb chicken")).toBeChecked();
  await tap("Next step", "Next step", "Mark Cooked", "Save");
  expect([isKeptAwake(), app.select(selectDishes)]).toEqual([false, []]);
  expectShown("Start cooking");
});

test("an update leaves the text alone, but a new allergen shows at once", async () => {
  const ingredients = [{ id: "nuts", ...line("almond flour", "1 cup") }];
  app.device.api.publish([{ ...BRAISE, ingredients, steps: SOUP.steps }]);
  await happen(app.update);
  expectShown(BRAISE.steps[0].textUS, /^Changed: no longer nut-free/);
});

describe("a timer", () => {
  beforeEach(async () => {
    await tap("Start 2 min");
    expectShown("Timers make no sound");
    await tap("Got it");
  });

  test("counts down on other screens beside a second, and keeps them on", async () => {
    await tap("Next step", "Start 5 min");
    expectNotShown("Timers make no sound");
    await tap("Back", "Back");
    await pass(1);
    await tap(`+1 min for ${SEARING}`);
    expectShown("2:00", "4:00");
    await tap(`Cancel the timer for ${SEARING}`);
    expect(isKeptAwake()).toBe(true);
    await tap(/^Cancel the timer/);
    expect(isKeptAwake()).toBe(false);
  });

  test("vibrates over an open sheet until it is dismissed, and loses no typing", async () => {
    await tap("Back", "Mark Cooked");
    await type("Comment (optional)", "So far so");
    await pass(1.9);
    expect(isVibrating).toBe(false);
    await pass(0.1);
    expectShown("Time's up", SEARING, "Sear 2 min · Ended just now");
    await pass(10);
    expect(isVibrating).toBe(true);
    await tap("Dismiss");
    expect([isVibrating, isKeptAwake()]).toEqual([false, false]);
    expect(screen.getByDisplayValue("So far so")).toBeOnTheScreen();
  });

  test("that ended while the app was closed says when, and can run a minute more", async () => {
    app.device.clock.passHours(14 / 60);
    app = await restart(app, "shopping");
    expectShown("Sear 2 min · Ended 12 min ago");
    await tap("+1 min");
    expectShown("1:00");
    expect(isVibrating).toBe(false);
    await pass(1);
    expect(isVibrating).toBe(true);
  });

  test("does not leave the phone buzzing in the background", async () => {
    await pass(2);
    await become("background");
    expect([isVibrating, isKeptAwake()]).toEqual([false, false]);
    await become("active");
    expect([isVibrating, isKeptAwake()]).toEqual([true, true]);
  });
});

test("a wait of over two hours gives the time of day, and lets the screen sleep", async () => {
  await tap("Next step", "Next step", "Start 3 h · until 3:00 PM", "Got it");
  await pass(60);
  expectShown("Braise until 3:00 PM");
  await tap("Back");
  expectShown(/^Until 3:00 PM/);
  expect(isKeptAwake()).toBe(false);
  await pass(120);
  expectShown("Time's up");
});

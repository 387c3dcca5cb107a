import { daysApart, fullDateText } from "../../src/domain/calendar";
import { foodsInDoubt } from "../../src/domain/shopping/listedMeals";
import { resume } from "../../src/store/launch";
import { selectToday } from "../../src/store/today";
import { travelHome, travelTo } from "../support/clock";
import { launchApp } from "../support/device";

const LOS_ANGELES = "America/Los_Angeles";
const BRISBANE = "Australia/Brisbane";
const FUTURE = { problems: { cookedOn: "Date can't be in the future." } };

afterEach(travelHome);

test.each([
  [LOS_ANGELES, "2027-03-01T07:30Z", "Sunday, February 28, 2027", "2027-03-01"],
  [LOS_ANGELES, "2027-03-14T10:30Z", "Sunday, March 14, 2027", "2027-03-15"],
  [LOS_ANGELES, "2027-11-08T07:30Z", "Sunday, November 7, 2027", "2027-11-08"],
  [BRISBANE, "2027-02-28T14:30Z", "Monday, March 1, 2027", "2027-03-02"],
  [BRISBANE, "2027-12-31T14:00Z", "Saturday, January 1, 2028", "2028-01-02"],
  // Daylight saving starts at midnight there, so this day has no 00:00.
  ["America/Santiago", "2027-09-05T04:30Z", "Sunday, September 5, 2027", "2027-09-06"],
])("in %s, %s is %s, and %s is refused", async (zone, time, today, tomorrow) => {
  travelTo(zone);
  const app = await launchApp({ time });
  await app.markCooked("stew");
  expect(await app.markCooked("stew", { cookedOn: tomorrow })).toMatchObject(FUTURE);

  const { history } = (await app.device.launch()).records();
  expect(history.map(({ cookedOn }) => fullDateText(cookedOn))).toEqual([today]);
  expect(fullDateText(app.select(selectToday))).toBe(today);
});

test("a day of 23 or 25 hours is one day", () => {
  travelTo(LOS_ANGELES);
  expect(daysApart("2027-03-14", "2027-03-15")).toBe(1);
  expect(daysApart("2027-11-07", "2027-11-08")).toBe(1);
});

test("the 24 hours between checks are real hours on a daylight-saving day", async () => {
  travelTo(LOS_ANGELES);
  const app = await launchApp({ time: "2027-03-13T12:00" });
  app.device.clock.set("2027-03-14T12:30");
  expect(await app.dispatch(resume())).toBe("skipped");
  app.device.clock.set("2027-03-14T13:00");
  expect(await app.dispatch(resume())).toBe("current");
});

test("today is worked out at Save, after midnight has passed", async () => {
  const app = await launchApp({ time: "2027-01-07T23:59" });
  await app.markCooked("stew");
  expect(await app.editMeal({ cookedOn: "2027-01-08" })).toMatchObject(FUTURE);
  app.device.clock.set("2027-01-08T00:01");
  expect(await app.editMeal({ cookedOn: "2027-01-08" })).toMatchObject({ status: "saved" });
});

test("after a flight from Brisbane to Los Angeles, a meal keeps its day and can be edited", async () => {
  travelTo(BRISBANE);
  const { device, markCooked } = await launchApp({ time: "2027-03-01T08:00" });
  await markCooked("stew");
  travelTo(LOS_ANGELES);
  const app = await device.launch();
  expect(await app.markCooked("soup", { cookedOn: "2027-03-01" })).toMatchObject(FUTURE);
  expect(await app.editMeal({ comment: "Good" })).toMatchObject({ status: "saved" });
  expect(app.records().history).toMatchObject([{ cookedOn: "2027-03-01", comment: "Good" }]);
});

test("a clock set back a year loses no record, and asks nothing about the checks", async () => {
  const app = await launchApp();
  await app.useEverywhere("stew");
  await app.tapRow("lamb");
  app.device.clock.set("2026-01-07T12:00");
  const later = await app.device.launch();
  expect(later.records()).toEqual({ ...app.records(), settings: expect.anything() });
  expect(foodsInDoubt(later.records().shopping[0], later.select(selectToday))).toEqual([]);
});

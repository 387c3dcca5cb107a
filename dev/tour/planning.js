import { swipeLeft } from "../gestures.js";

export async function planning({ page, app, stop }) {
  const goToDay = (day) => page.clock.setSystemTime(`${day}T10:00:00-05:00`);
  const section = (name) => app.overlay().getByRole("group", { name });
  await goToDay("2027-01-11");
  await app.open("/recipe/banana-walnut-loaf");
  await app.press("Add to Queue");
  await app.press("Pick a day");
  await stop("pick-a-day");
  await app.open("/queue");
  await app.press("Fill my week");
  await stop("fill-week");
  await section("Monday").getByRole("button").first().click();
  await stop("proposal");
  await app.choose("Close");
  await section("Sunday").getByRole("button").first().click();
  await app.choose("Never suggest this");
  for (const day of ["Wednesday", "Friday", "Saturday", "Sunday"]) await app.press(`Skip ${day}`);
  await app.choose(/^Add \d dinners/);
  await app.press(/^Wednesday/);
  await stop("day");
  await app.press("Leftovers");
  await section("Leftovers").getByRole("button").first().click();
  await stop("day-planned");
  await app.choose("Done");
  await app.press(/^Friday/);
  await app.press("Add a note");
  await app.press("Eating out");
  await stop("typed-line");
  await app.choose("Save");
  await app.choose("Done");
  await app.press("Add all to shopping list");
  await stop("add-all");
  await app.choose(/^Only planned/);
  await page.getByText(/to your list/).waitFor();
  await app.open("/queue");
  await stop("queue");
  await app.press("Queue menu");
  await stop("queue-menu");
  await app.choose("Close");
  await app
    .button(/^Actions for/)
    .first()
    .click();
  await stop("queue-row-menu");
  await app.choose("Remove");
  await stop("drop-rows");
  await app.open("/queue");
  await swipeLeft(page.getByTestId("queue-row").first().getByRole("button").first(), "mouse");
  await stop("swiped-row");
  await app.open();
  await stop("tonight");
  await goToDay("2027-01-18");
  await app.open("/queue");
  await stop("did-you-cook");
  await app.open("/settings");
  await app.press(/^Never suggested/);
  await stop("never-suggested");
}

import assert from "node:assert/strict";
import { test } from "node:test";
import { secondsText } from "../src/durationText.js";
import { findTimes } from "../src/stepTimes.js";

for (const [text, ...timers] of [
  ["Sear until dark, 2 to 3 minutes a side.", "Sear 2 min"],
  ["Bake 20-25 mins, then let it rest for five minutes.", "Bake 20 min", "Rest 5 min"],
  ["Lower the heat and stir for 30 seconds.", "Stir 30 sec"],
  ["Braise for 1 ¼ hours.", "Braise 1 h 15 min"],
  ["Roast for 1 hour and 10 minutes.", "Roast 1 h 10 min"],
  ["Simmer for 45 minutes to 1 hour.", "Simmer 45 min"],
  [
    "Chill for half an hour, or freeze for an hour and a half.",
    "Chill 30 min",
    "Freeze 1 h 30 min",
  ],
  ["Beat for a full minute.", "Beat 1 min"],
  ["Cook for 10 minutes, then for 25 more.", "Cook 10 min", "Cook 25 min"],
  ["Fry until crisp and brown, about 4 minutes.", "Fry 4 min"],
  ["Sauté for 5 minutes.", "Sauté 5 min"],
  ["Bake for 40 minutes, stirring at the 20-minute mark.", "Bake 40 min"],
  ["Bake for 1 hour. After one hour, turn it.", "Bake 60 min"],
  ["Cover it after 35 minutes.", "Check 35 min"],
  ["Give it another 5 to 7 days.", "5 days"],
  ["Stir every 20 minutes, then once a minute."],
  ["It keeps for 3 days, or up to 2 weeks."],
  ["Add the parsley for the last 10 minutes."],
  ["About 20 minutes before serving, light the grill."],
  ["Use a second pan, and make it 1 day ahead."],
]) {
  test(`${text} has ${timers.join(", ") || "no timer"}`, () => {
    const found = findTimes(text).map(({ action = "", seconds }) =>
      `${action} ${secondsText(seconds)}`.trim(),
    );
    assert.deepEqual(found, timers);
  });
}

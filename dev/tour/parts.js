// A walk through every screen, sheet and dialog. Each part starts from a fresh install and calls
// `stop(name)` wherever there is something new to see.
import { cooking } from "./cooking.js";
import { finding } from "./finding.js";
import { history } from "./history.js";
import { household } from "./household.js";
import { more } from "./more.js";
import { planning } from "./planning.js";
import { recipe } from "./recipe.js";
import { shopping } from "./shopping.js";
import { start } from "./start.js";
import { trouble } from "./trouble.js";

export const TOUR = {
  start,
  finding,
  household,
  recipe,
  cooking,
  history,
  planning,
  shopping,
  more,
  trouble,
};

import { findBannedFoods, isButterOrGhee } from "@arrowroot/recipe-rules/dietRules";
import { findBannedFoods as bannedByFirstRelease } from "../validator-1.0/dietRules.js";
import { checkBoughtFood } from "./checkBoughtFoods.js";
import { classesInName } from "./classWords.js";
import { FOOD_CLASSES } from "./foodEntry.js";

function checkClasses({ name, names, otherNames, families, classes, omitsClasses, place }) {
  const signs = [...names, ...otherNames, ...families].flatMap((words) =>
    classesInName(words).map((foodClass) => ({ words, foodClass })),
  );
  const lacked = FOOD_CLASSES.filter((each) => !classes.includes(each)).flatMap(
    (each) => signs.find(({ foodClass }) => foodClass === each) ?? [],
  );
  for (const { words, foodClass } of lacked) {
    const sign = words === name ? "its name" : `'${words}'`;
    place.report(`By ${sign}, ${name} belongs to the class ${foodClass}. Add it to 'classes'.`);
  }
  if (omitsClasses && lacked.length === 0) {
    place.report(
      `State the classes of ${name}, since flags come from them. Add 'classes: none', or any of: ${FOOD_CLASSES.join(", ")}.`,
    );
  }
}

/** Only `name` is published on a line, so any other spelling may stay. */
function checkFirstReleaseTakes({ name, place }) {
  const [banned] = bannedByFirstRelease(name);
  if (!banned || findBannedFoods(name).length > 0) return;
  place.report(
    `Phones that run 1.0 take '${banned.phrase}' for a banned food, and would refuse the whole catalog. Give this food another 'name', and put '${name}' in its 'spellings'.`,
  );
}

/** Checks that the diet allows a food, and that it has every class that its words show. */
export function checkFood(food) {
  const { name, names, otherNames, classes, place } = food;
  for (const banned of [...names, ...otherNames].filter((each) => findBannedFoods(each)[0])) {
    place.report(`'${banned}' names a food that the diet leaves out. Remove or rename it.`);
  }
  checkFirstReleaseTakes(food);
  checkBoughtFood(food);
  checkClasses(food);
  if (!food.buy && (food.buyMetric || food.buyVital)) {
    place.report(`Give ${name} a 'buy' note, or remove 'buyMetric' and 'buyVital'.`);
  }
  if (classes.includes("dairy") && !isButterOrGhee(name)) {
    place.report(`The only dairy allowed is butter or ghee. Remove ${name}.`);
  }
}

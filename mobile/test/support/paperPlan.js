// The plan and the list as a cook would keep them on paper. It imports nothing of the app, and is
// what eightWeeks.test.js holds the app to. Amounts are in teaspoons, ounces or pieces.

const DAY_MS = 24 * 60 * 60 * 1000;
const SOLD_WHOLE = ["lemon", "egg"];

export const dayPlus = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

const tidy = (number) => Math.round(number * 1e6) / 1e6;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** `book` maps each recipe to what it needs for four: `{food: amount}`. */
export function createPaperPlan(book, today) {
  // A meal is {recipe, servings, swapped, day}.
  let queue = [];
  // Each is {meal, recipe, servings, swapped, needs, got, isDropped}.
  let list = [];

  const mealsOf = (recipe) =>
    queue
      .filter((meal) => meal.recipe === recipe)
      .sort((a, b) => (a.day ?? "never").localeCompare(b.day ?? "never"));

  /** Uses up what was got, spares last. Gives what is lacking, and how much of each part was used. */
  function spend({ needs, got }, food) {
    let lacking = needs[food] ?? 0;
    const parts = got
      .filter((part) => part.food === food)
      .sort((a, b) => a.isSpare - b.isSpare || b.isCleared - a.isCleared)
      .map((part) => {
        const used = Math.min(lacking, part.amount);
        lacking = tidy(lacking - used);
        return { part, used };
      });
    return { lacking, parts };
  }

  const note = (listed, food, amount, state) =>
    amount > 0 &&
    listed.got.push({ food, amount, on: today, isSpare: false, isCleared: false, ...state });

  function takeSpares(taker) {
    for (const giver of list.filter((other) => other !== taker)) {
      for (const { part, used } of SOLD_WHOLE.flatMap((food) => spend(giver, food).parts)) {
        if (!part.isSpare || dayPlus(part.on, 14) < today) continue;
        const amount = Math.min(part.amount - used, spend(taker, part.food).lacking);
        part.amount -= amount;
        note(taker, part.food, amount, { on: part.on, isSpare: true });
      }
    }
  }

  function workOut() {
    const changed = list.filter((listed) => {
      const basis = JSON.stringify([book[listed.recipe], listed.servings, listed.swapped]);
      if (!book[listed.recipe] || basis === listed.basis) return false;
      listed.basis = basis;
      listed.needs = {};
      for (const [food, amount] of Object.entries(book[listed.recipe])) {
        const isSwapped = listed.swapped && food === "butter";
        listed.needs[isSwapped ? "coconut oil" : food] =
          (amount * listed.servings * (isSwapped ? 0.75 : 1)) / 4;
      }
      return true;
    });
    changed.forEach(takeSpares);
  }

  function put(meal, recipe, { servings, swapped }, buysAgain) {
    const isIt = (each) => (meal ? each.meal === meal : each.recipe === recipe);
    if (!list.some(isIt)) list.push({ meal, recipe, got: [] });
    const listed = Object.assign(list.find(isIt), { servings, swapped, isDropped: false });
    if (buysAgain) listed.got = listed.got.filter((part) => part.on === today && !part.isCleared);
    list = list.filter(
      (each) => each === listed || each.recipe !== recipe || queue.includes(each.meal),
    );
  }

  const actions = {
    setToday: (day) => (today = day),
    publish: (nextBook) => (book = nextBook),

    queue(recipe, choice, day) {
      const meals = mealsOf(recipe);
      if (meals.length === 0) {
        meals.push({ recipe, day });
        queue.push(meals[0]);
        const isFresh = ({ got }) => got.every(({ on }) => dayPlus(on, 14) >= today);
        const waiting = list.find(
          (each) => each.recipe === recipe && !each.isDropped && isFresh(each),
        );
        if (waiting) waiting.meal = meals[0];
      } else if (day && !meals.some((meal) => meal.day === day)) {
        (meals.find((meal) => !meal.day) ?? meals[0]).day = day;
      }
      const listed = list.filter(({ meal }) => meals.includes(meal));
      for (const each of [...meals, ...listed]) Object.assign(each, choice);
    },
    move: (meal, day) => (meal.day = day),
    cookAgain: (meal, day) => queue.push({ ...meal, day }),
    swapDays(a, b) {
      for (const meal of queue) meal.day = { [a]: b, [b]: a }[meal.day] ?? meal.day;
    },
    drop(meal, keepsRows) {
      queue = queue.filter((other) => other !== meal);
      list = list.filter((listed) => keepsRows || listed.meal !== meal);
      for (const listed of list) listed.isDropped ||= listed.meal === meal;
    },
    cook(recipe) {
      const [meal, ...later] = mealsOf(recipe);
      const cooked = list.find((each) => (meal ? each.meal === meal : each.recipe === recipe));
      list = list.filter((listed) => listed !== cooked);
      if (later.length > 0) queue = queue.filter((other) => other !== meal);
      else if (meal) meal.day = null;
    },

    listRecipe: (recipe, choice, buysAgain) => put(mealsOf(recipe)[0], recipe, choice, buysAgain),
    listMeals: (meals) => meals.forEach((meal) => put(meal, meal.recipe, meal)),
    check(food) {
      const buyers = list.filter((listed) => spend(listed, food).lacking > 0);
      const total = tidy(sum(buyers.map((listed) => spend(listed, food).lacking)));
      for (const listed of buyers) note(listed, food, spend(listed, food).lacking);
      if (!SOLD_WHOLE.includes(food) || Number.isInteger(total)) return;
      let short = total;
      for (const { part, used } of list.flatMap((listed) => spend(listed, food).parts)) {
        const amount = part.isSpare && part.on === today ? Math.min(short, part.amount - used) : 0;
        part.amount -= amount;
        short -= amount;
      }
      note(buyers[0], food, Math.ceil(short) - short, { isSpare: true });
    },
    uncheck(food) {
      for (const listed of list) {
        const shows = spend(listed, food).parts.some(
          ({ part, used }) => used > 0 && !part.isCleared,
        );
        if (shows) listed.got = listed.got.filter((part) => part.food !== food || part.isCleared);
      }
    },
    remove(food) {
      for (const listed of list)
        note(listed, food, spend(listed, food).lacking, { isCleared: true });
    },
    clearChecked() {
      for (const part of list.flatMap(({ got }) => got)) part.isCleared = true;
    },
    clearAll: () => (list = []),
  };

  return {
    mealsOf,
    do(action, ...details) {
      actions[action](...details);
      workOut();
    },
    /** `{food: amount}` for all that is still to buy. */
    toBuy() {
      const foods = new Set(list.flatMap(({ needs }) => Object.keys(needs)));
      const amountOf = (food) => tidy(sum(list.map((listed) => spend(listed, food).lacking)));
      return Object.fromEntries(
        [...foods].map((food) => [food, amountOf(food)]).filter(([, amount]) => amount > 0),
      );
    },
  };
}

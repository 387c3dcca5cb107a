// Names that the table knows, but that mean another food to some authors.
import { isLeafy, isMixture, isProduce } from "../words/foodTests.js";
import { isCut, isSpooned, mentions, says } from "./lineTests.js";
import { isCan, takeWords } from "../words/lineWords.js";
import { UNCLEAR_MEATS } from "./unclearMeats.js";
import { UNCLEAR_PRODUCTS } from "./unclearProducts.js";
import { UNCLEAR_SEASONINGS } from "./unclearSeasonings.js";

const MANY = 6;
const COUNT_IN_NOTE = /[ (](?:\d|one|two|half) /i;

const isMeasure = ({ kind }) => ["pack", "trace", "vague"].includes(kind);
const isInBulk = ({ qty, unit }) => Boolean(unit) || qty >= MANY;

/** "3 g peaches", "¾ chopped pecans" and "¼ cilantro leaves" are slips. */
function isTooLittle({ food, typedName, qty, unit, words }) {
  if (unit === "oz") return qty === 1 && says(words, /^(can|jar)$/);
  if (unit) return unit === "g" && qty < 5 && food.each > 50;
  const counted = words.filter((word) => isMeasure(word) || word.kind === "piece");
  const countsLeaves = counted.length === 1 && counted[0].typed === "leaves";
  const countsBites = food.each < 20 && /s$/i.test(typedName) && counted.length === 0;
  return (
    (food.aisle === "Nuts & Seeds" && qty <= 1 && !words.some(isMeasure)) ||
    ((countsLeaves || countsBites) && qty < 1)
  );
}

/** "Wild and field mushrooms", "2 peppers, one red, one yellow". */
function namesSeveralSorts({ text, food }) {
  const [, ...counted] = text.split(/\bor\b/i)[0].split(COUNT_IN_NOTE);
  const sorts = counted.filter((each) => takeWords(each).words[0]?.kind === "variety");
  return takeWords(text).words.at(-1)?.word === "and" || (sorts.length > 1 && !isMixture(food));
}

/** A row applies `when` its line shows a sign, and only under that `name` if it gives one. */
const UNCLEAR_NAMES = [
  ...UNCLEAR_SEASONINGS,
  ...UNCLEAR_MEATS,
  ...UNCLEAR_PRODUCTS,
  {
    name: /^sesame (seed )?oil$/i,
    when: (line) => mentions(line, /^not (Asian|dark|roasted)/i),
    choices: "untoasted sesame oil, or the toasted kind",
  },
  {
    name: /^dates?$/i,
    when: (line) => line.unit === null && !mentions(line, /medjool|\d|^large$/i),
    choices: "Medjool dates, or Deglet Noor dates, which weigh a third as much",
  },
  {
    when: isTooLittle,
    choices: "so little of it, or another unit",
  },
  {
    name: /^bok choy$/i,
    when: (line) =>
      line.unit === null &&
      (line.qty > 1 || !says(line.words, /^(head|bunch)$/)) &&
      !mentions(line, /\b(large|full-grown|leaf|stalk)\b|\d ?(lb|pound|oz|ounce|k?g)/i),
    choices: "baby bok choy, or full-grown heads of about 2 lb",
  },
  {
    name: /^plantains?$/i,
    when: (line) => mentions(line, /\b(ripe|black|yellow)/i),
    choices: "green plantain or yellow plantain",
  },
  {
    name: /^butter$/i,
    when: ({ text }) => /lettuce/i.test(text),
    choices: "butter or butter lettuce",
  },
  {
    name: /leaf lettuce$/i,
    when: ({ unit, text }) =>
      unit === null &&
      /^(\w+ )?leaf (?!lettuce lea)/i.test(text) &&
      !/^(red|green|head|oak)/i.test(text),
    choices: "one leaf of lettuce, or a head of leaf lettuce",
  },
  {
    name: /^olives$/i,
    when: ({ words }) => words.some(isCan),
    choices: "black olives or green olives",
  },
  { name: /^olive$/i, when: ({ unit }) => Boolean(unit), choices: "olives or olive oil" },
  {
    name: /coconut$/i,
    when: ({ food, text }) => isProduce(food) && !/\b(fresh(ly)?|meat|flesh)\b/i.test(text),
    choices: "shredded coconut, coconut flakes or fresh coconut",
  },
  {
    name: /^chestnuts?$/i,
    when: (line) =>
      mentions(line, /\b(blanched|boiled|scored|skins?|shells?)\b/i) ||
      !mentions(line, /cooked|roasted|peeled|jar|can|vacuum|chopped/i),
    choices: "cooked chestnuts or fresh chestnuts",
  },
  {
    name: /^((white|yellow|red) )?onions?$/i,
    when: (line) =>
      says(line.words, /^small$/) &&
      isInBulk(line) &&
      !says(line.words, /^(diced|chopped|sliced?)$/) &&
      !mentions(line, /^full-grown/i),
    choices: "pearl onions, or full-grown ones",
  },
  {
    name: /^(white )?potato(es)?$/i,
    when: (line) =>
      says(line.words, /^(small|round|firm)$/) && (isInBulk(line) || says(line.words, /^bag$/)),
    choices: "new potatoes, waxy potatoes, white potatoes or russet potatoes",
  },
  {
    name: /^(summer squash|(red|yellow) chicor(y|ies))$/i,
    when: ({ words }) => says(words, /^(mixed|assorted|baby)$/),
    choices: "one kind, or several, each on its own line",
  },
  {
    name: /^summer squash$/i,
    when: (line) => mentions(line, /^(?!or |not )(?!.*yellow).*zucchini/i),
    choices: "yellow squash or zucchini",
  },
  {
    name: /chicory$|^endive$/i,
    when: (line) => line.food.id === "belgian-endive" && mentions(line, /^(fris[ée]e|curly)/i),
    choices: "Belgian endive or frisée",
  },
  {
    when: namesSeveralSorts,
    choices: "one kind, or several, each on its own line",
  },
  {
    when: ({ food, clauses }) =>
      (isProduce(food) && !isLeafy(food) && /^leaves only/i.test(clauses[0])) ||
      clauses.some((clause) =>
        /^(carcass|bones|(heads? and )?shells?|stems|peelings) only/i.test(clause),
      ),
    choices: "all of it, or only that part, which needs a name of its own",
  },
  {
    name: /^spring greens$/i,
    when: (line) =>
      (["cup", "oz"].includes(line.unit) && !isCut(line)) || says(line.words, /^baby$/),
    choices: "mixed salad greens, or spring cabbage, as in Britain",
  },
  {
    name: /^mixed greens$/i,
    when: (line) => mentions(line, /\b(collards?|turnip|kale|chard)\b/i),
    choices: "mixed salad greens, or one that is cooked, such as collard greens",
  },
  {
    name: /^(lemon|lime|orange|tangerine)$/i,
    when: (line) => (isSpooned(line) || ["ml", "oz"].includes(line.unit)) && !isCut(line),
    choices: "its juice, its zest, or the fruit, chopped",
  },
  {
    when: ({ words, unit }) => unit && says(words, /^(rehydrated|reconstituted)$/),
    choices: "that much dry, or once soaked, which must be given as a dry amount",
  },
  {
    name: /chil|mushroom|shiitake|fig|apricot/i,
    when: (line) =>
      isProduce(line.food) &&
      !says(line.words, /^fresh$/) &&
      mentions(line, /^(pre-?)?soak|^round$/i),
    choices: "fresh ones or dried ones",
  },
  {
    name: /^pomegranate seeds$/i,
    when: (line) => mentions(line, /\b(roasted|toasted)\b/i) && !says(line.words, /^fresh$/),
    choices: "fresh ones, or the dried spice, which the food table must have",
  },
  {
    name: /^shallots?$/i,
    when: (line) =>
      mentions(line, /^green$|\b(diagonal\w*|shredded|stems?|(white|green) parts?)\b/i),
    choices: "shallots, or scallions, as in Australia",
  },
  {
    name: /^(dry )?sherry$/i,
    when: ({ words }) => says(words, /^medium$/),
    choices: "dry sherry or sweet sherry",
  },
  {
    name: /^celery$/i,
    when: ({ words }) => says(words, /^knob$/),
    choices: "celery or celery root",
  },
  {
    name: /^celery$/i,
    when: (line) =>
      says(line.words, /^stick$/) &&
      !line.unit &&
      (line.qty > MANY || mentions(line, /^[\d ½/]+.inch/)),
    choices: "whole stalks, or short sticks, which are best given in cups",
  },
  {
    name: /^(lemon|lime|orange|grapefruit)$/i,
    when: ({ unit, clauses }) => unit === null && /^twist/i.test(clauses[0]),
    choices: "the whole fruit, or some of its zest",
  },
];

/** A question about a line of `{fullName, qty, unit, words, clauses, text, food}`, if its name is one of these. */
export function doubtAboutName(line) {
  const doubt = UNCLEAR_NAMES.find(
    ({ name = /./, when }) => name.test(line.fullName) && when(line),
  );
  return doubt && `'${line.fullName}' can be read two ways here. Did you mean ${doubt.choices}?`;
}

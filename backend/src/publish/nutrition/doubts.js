// Why a recipe's figures cannot be trusted. Each doubt tells the editor what would settle it.
import { NOTHING, UNKNOWN } from "./leftBehind.js";

// This much of a herb or spice in a serving changes no rounded figure.
const TRACE_GRAMS = 2;
// Above this much in a serving, frying leaves some of the fat in the pan.
const MOST_ABSORBED_GRAMS = 20;
const LEAST_FAT_IN_OIL = 80;

const FRIES = /\bfr(y|ying)\b/i;
const TAKES_AWAY = [
  /\b(drain|strain|sieve|skim|wring|discard|marinade|brine)\w*/i,
  /\b(pour|spoon|tip|shake|throw)\w*( it| them)? (off|away)\b/i,
  /\b(pour|spoon|tip)\w* out (any|all|most)\b/i,
  /\bleav(e|ing) [^.]{1,40} (behind|in the pan)\b/i,
  /\bsqueez\w+ [^.]{0,30}\b(dry|sink|liquid|water|moisture)\b/i,
];

function doubtsAboutPortion({ line: { food, qty, note }, grams, nutrients }) {
  if (qty === null) return FRIES.test(note) ? [`Give the ${food.name} an amount.`] : [];
  if (grams === null) return [`Give ${food.name} a 'cup' or 'each' weight in the food table.`];
  if (!nutrients && grams > TRACE_GRAMS) return [`Add ${food.id} to nutrients.yaml.`];
  const hasUnknownBone = food.forms.includes("bone-in") && !food.edible;
  return hasUnknownBone ? [`Give ${food.name} an 'edible' share in the food table.`] : [];
}

function doubtsAboutSteps(steps, portions) {
  const isOily = portions.some(
    ({ grams, nutrients }) => nutrients?.fat >= LEAST_FAT_IN_OIL && grams > MOST_ABSORBED_GRAMS,
  );
  const signs = isOily ? [...TAKES_AWAY, FRIES] : TAKES_AWAY;
  const quotes = steps.flatMap(({ order, textUS }) => {
    const words = signs.map((sign) => textUS.match(sign)?.[0]).find(Boolean);
    return words ? `'${words}' in step ${order}` : [];
  });
  if (quotes.length === 0) return [];
  return [`Say in 'leftBehind' what is lost by ${quotes.join(", ")}, even if '${NOTHING}'.`];
}

export function doubtsAbout(portions, steps, leftBehind) {
  if (leftBehind === UNKNOWN) return ["What is left behind is unknown."];
  return [
    ...(leftBehind ? [] : doubtsAboutSteps(steps, portions)),
    ...portions.flatMap(doubtsAboutPortion),
  ];
}

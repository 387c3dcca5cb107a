// What an update has changed about a recipe since a record of it was made.
import { unique } from "@arrowroot/recipe-rules/collections";
import { allergenWord, freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { listOf } from "@arrowroot/recipe-rules/wording";
import { recipeSummaryIn } from "../catalog/catalog";
import { choiceFor } from "../household/choice";
import { snapshotOf, SWAP_CLAIM } from "./recipeSnapshot";

/**
 * @typedef {object} RecipeChange
 * @property {string[]} lost Claims.
 * @property {string[]} gained Allergens, as it is written.
 * @property {string[]} gainedInSwap Allergens, in the swap that the household cooks it with.
 */

const missingFrom = (known, values) => values.filter((value) => !known.includes(value));

/** What today's swap `fat` brings, beyond what the swap that was cooked with brought. */
function gainedInSwap({ recipeSnapshot: { swaps: earlier = {} }, fat: chosen }, swaps, fat) {
  // A household that passes over a swap today did so then.
  const offered = Object.keys(swaps);
  const [usual] = missingFrom(offered.slice(0, offered.indexOf(fat)), Object.keys(earlier));
  return missingFrom(earlier[chosen] ?? earlier[usual] ?? [], swaps[fat]);
}

/** @returns {RecipeChange} */
function changeSince(record, summary, diners) {
  const { claims, allergens } = record.recipeSnapshot;
  const current = snapshotOf(summary);
  const held = summary.freeOf.dairy ? [...current.claims, SWAP_CLAIM] : current.claims;
  const fat = allergens && current.swaps && choiceFor(summary, diners, record).fat;
  return {
    lost: missingFrom(held, claims),
    gained: allergens ? missingFrom(allergens, current.allergens) : [],
    gainedInSwap: fat && current.swaps[fat] ? gainedInSwap(record, current.swaps, fat) : [],
  };
}

/** A Map from recipe id to the RecipeChange of each of `records` that has one. */
export function changesIn(records, catalog, diners) {
  const changes = new Map();
  for (const record of records) {
    const summary = recipeSummaryIn(catalog, record.recipeId);
    const change = summary ? changeSince(record, summary, diners) : {};
    if (Object.values(change).every((names) => names.length === 0)) continue;
    changes.set(summary.id, [...(changes.get(summary.id) ?? []), change]);
  }
  return changes;
}

const allergensText = (allergens) => listOf(allergens.map(allergenWord));

/** "Changed: no longer nut-free; now contains fish", or null when there are no `changes`. */
export function changeText(changes) {
  if (changes.length === 0) return null;
  const all = (part) => unique(changes.flatMap((change) => change[part]));
  const [lost, gained, inSwap] = [all("lost"), all("gained"), all("gainedInSwap")];
  const flags = FREE_OF_FLAGS.filter((flag) => lost.includes(flag));
  const parts = [
    flags.length > 0 && `no longer ${listOf(flags.map(freeOfWord), "or")}`,
    lost.includes(SWAP_CLAIM) && "no longer has a non-dairy swap",
    gained.length > 0 && `now contains ${allergensText(gained)}`,
    inSwap.length > 0 && `its swap now contains ${allergensText(inSwap)}`,
  ];
  return `Changed: ${parts.filter(Boolean).join("; ")}`;
}

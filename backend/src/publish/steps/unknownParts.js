// With no headings, nothing says which lines are "the sauce ingredients" and which the salad's.
import { unique } from "@arrowroot/recipe-rules/collections";
import { quoted } from "../text/suggest.js";

/** One such part takes the lines that no step names. That is a guess, unless they stand together. */
export function checkUnknownParts(lines, uses) {
  const parts = unique(uses.flatMap(({ unknownPart }) => unknownPart ?? []));
  const taken = lines.filter((line) =>
    uses.some((use) => use.line === line && use.unknownPart && use.share),
  );
  if (taken.length === 0) return;
  const standTogether = lines.indexOf(taken.at(-1)) - lines.indexOf(taken[0]) < taken.length;
  if (parts.length === 1 && standTogether) return;
  taken[0].place.report(
    `${quoted(parts)} ${parts[1] ? "are parts" : "is a part"} of the dish. Put a heading over the lines of each part: 'For the ${parts[0]}'.`,
  );
}

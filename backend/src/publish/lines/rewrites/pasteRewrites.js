// Takes away what comes along when a line is copied from a web page.

/** Closes a bracket that was left open, and drops one that closes nothing. */
function withPairedBrackets(text) {
  let depth = 0;
  const opened = text.replace(/[()]/g, (bracket) => {
    if (bracket === ")" && depth === 0) return "";
    depth += bracket === "(" ? 1 : -1;
    return bracket;
  });
  return opened.trim() + ")".repeat(depth);
}

export const PASTE_REWRITES = [
  [/^(?:[▢☐•·]|[-–] |\d+\)) ?|[*†™®\p{Cf}]|(?<=\p{L})[+§]{1,3}(?=$|,| \()/gu, ""],
  [/ [#·]$|(?: \|)? ?https?:[^\s()]*/g, ""],
  [/≈ ?/g, "about "],
  [/,? \|+ |\. (?=see notes?\b)/gi, ", "],
  [/(?<=\bnotes? \d)(?:, | and | & )\d(?=\))/gi, ""],
  [/[ﬁﬂ]/g, (ligature) => ligature.normalize("NFKC")],
  [/.+/, withPairedBrackets],
  // "(melted, $0.12)", "($2/lb)"
  [/(?:,? ?|\/)(?:\$\d*\.?\d+|[£€]\d+\.\d+)(?: each|(?:\/| per )[a-z]+)?/g, ""],
  // Recipe cards put brackets around any note: "(, minced)".
  [/\( ?, ?|\( /g, "("],
  [/\(\(([^()]*\d[^()]*)\) (?=\p{L})(?!each|per |total|in total)/giu, "($1, "],
  [/ (?:amount )?as (?:the )?(?:original )?recipe is written/gi, ""],
  [/ ?\( ?\)/g, ""],
  [/^\(([^()]*)\)$/, "$1"],
  [/ \/\/ /g, "; "],
];

import { Composer, Lexer, Parser } from "yaml";

// The editor's files nest five deep at most. Thousands of levels would overflow the call stack.
const MAX_DEPTH = 20;

/**
 * The YAML documents in a text, as `{documents}`, or `{tooDeepAt}` with the offset at which reading
 * stopped. Every scalar stays a string, so YAML guesses no types.
 */
export function parseDocuments(text, lineCounter) {
  const parser = new Parser(lineCounter.addNewLine);
  const tokens = [];
  lineCounter.addNewLine(0);
  for (const lexeme of new Lexer().lex(text)) {
    tokens.push(...parser.next(lexeme));
    if (parser.stack.length > MAX_DEPTH) return { tooDeepAt: parser.offset };
  }
  tokens.push(...parser.end());
  const composer = new Composer({ schema: "failsafe" });
  return { documents: [...composer.compose(tokens, true, text.length)] };
}

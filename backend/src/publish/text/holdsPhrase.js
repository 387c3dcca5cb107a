import { phraseKey } from "@arrowroot/recipe-rules/phrases";

/** Whether the text has these whole words, in any case or number. */
export const holdsPhrase = (text, phrase) =>
  ` ${phraseKey(text ?? "")} `.includes(` ${phraseKey(phrase)} `);

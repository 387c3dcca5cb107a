import { countOf } from "@arrowroot/recipe-rules/wording";
import { listProblems, shownPath } from "./messages.js";

// Servings and sizes are one thing to find out, as are the two times.
const topicOf = (message) => message.replace(/sizes/g, "serves").replace(/cook/g, "prep");

/** What is wrong with one line is one question, and so is one fault that recurs on several. */
export function asQuestions(problems) {
  const questions = new Map();
  const lineOfTopic = new Map();
  for (const { line, message } of problems) {
    // Only a message that quotes its words can be about the same thing as another.
    const first = (message.startsWith("'") && lineOfTopic.get(topicOf(message))) || line;
    lineOfTopic.set(topicOf(message), first);
    const { lines = [], messages = [] } = questions.get(first) ?? {};
    questions.set(first, {
      lines: [...new Set([...lines, line])],
      messages: [...new Set([...messages, message])],
    });
  }
  return [...questions.values()];
}

/** What the importer did with a page, and all that is left for the editor to decide. */
export function describeDraft({ file, remarks, problems }, from) {
  const questions = asQuestions(listProblems(problems, from));
  const describe = ({ lines: [line, ...others], messages }) =>
    `${shownPath(file, from)}:${line}: ${messages.join("\n    ")}` +
    (others.length > 0 ? `\n    Also on line ${others.join(", ")}.` : "");
  return [
    `Wrote ${shownPath(file, from)}`,
    ...remarks.map((remark) => `  ${remark}`),
    ...questions.map(describe),
    `${countOf(questions.length, "question")}. Once the draft passes catalog:check and reads well, move it to the recipes folder.\n`,
  ].join("\n");
}

import { describeProblems } from "./report/messages.js";

/** The content cannot be published. `problems` are `{file, line?, message}`. */
export class ContentError extends Error {
  constructor(problems) {
    super(describeProblems(problems, process.cwd()));
    this.name = "ContentError";
    this.problems = problems;
  }
}

export function refuseIfAny(problems) {
  if (problems.length > 0) throw new ContentError(problems);
}

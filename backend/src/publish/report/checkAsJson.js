import path from "node:path";
import { listProblems } from "./messages.js";

/** A check's result for programs. A fault in the food table puts every recipe's flags in doubt. */
export function checkAsJson({ readings, problems }, { contentDir, from }) {
  const isAbout = ({ place }, { file }) =>
    file === place.file || path.dirname(file) === path.join(contentDir, "foods");
  const sound = readings.filter((reading) => !problems.some((each) => isAbout(reading, each)));
  const result = {
    recipes: sound.map(({ recipe }) => recipe),
    problems: listProblems(problems, from),
  };
  return JSON.stringify(result, null, 2);
}

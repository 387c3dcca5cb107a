// Preloaded into a publisher, which then dies outright as it is about to land its Nth file.
import fs from "node:fs";

const { rename } = fs;
let remaining = Number(process.env.DIE_AT_RENAME);

fs.rename = (...args) => {
  remaining -= 1;
  if (remaining === 0) process.kill(process.pid, "SIGKILL");
  return rename(...args);
};

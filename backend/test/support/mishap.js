// Preloaded into a publisher, which then meets a MISHAP as it is about to land file number AT_FILE.
import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";

const MISHAPS = {
  kill: () => process.kill(process.pid, "SIGKILL"),
  pause() {
    fs.writeSync(process.stderr.fd, "Paused\n");
    // Blocks the whole process until the test closes its input.
    fs.readFileSync(0);
  },
  bug() {
    throw new TypeError("A programming error");
  },
};

const { rename } = fs.promises;
let remaining = Number(process.env.AT_FILE);

fs.promises.rename = (...args) => {
  remaining -= 1;
  if (remaining === 0) MISHAPS[process.env.MISHAP]();
  return rename(...args);
};
syncBuiltinESMExports();

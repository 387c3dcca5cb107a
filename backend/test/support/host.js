import { once } from "node:events";
import { createHost } from "../../src/host/createHost.js";

/** Serves what a desk publishes, until the test ends. */
export async function startHost(t, desk, options) {
  const server = createHost({ publishedDir: desk.outDir, ...options }).listen(0, "127.0.0.1");
  t.after(() => server.close().closeAllConnections());
  await once(server, "listening");
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

import { once } from "node:events";
import { fileURLToPath } from "node:url";
import express from "express";
import { createHost } from "../backend/src/host/createHost.js";

export const WEB_BUILD =
  process.env.WEB_BUILD_DIR ?? fileURLToPath(new URL("../mobile/dist", import.meta.url));

/**
 * Serves the release web build and the real catalog host from one loopback address.
 * `intercept`, a middleware, sees each request first.
 */
export async function serveRelease({ publishedDir, webDir = WEB_BUILD, intercept }) {
  const host = createHost({ publishedDir });
  const app = express();
  if (intercept) app.use(intercept);
  app.all("/catalog/*file", (request, response) => host(request, response));
  app.use(["/_expo", "/assets"], (request, response, next) => {
    response.set("Cache-Control", "public, max-age=31536000, immutable");
    next();
  });
  app.use(express.static(webDir));
  app.use((request, response) => response.sendFile("index.html", { root: webDir }));

  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

import compression from "compression";
import cors from "cors";
import express from "express";
import helmet from "helmet";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { STATUS_CODES } from "node:http";
import path from "node:path";
import { errorPage } from "./errorPage.js";

const FOREVER = "public, max-age=31536000, immutable";
// A file that is named after its version, or after a hash of its content. A recipe's page is
// neither, even where its id ends like a hash.
const NEVER_CHANGES = /^v\d+\.json(\.gz|\.br)?$|^(images|fonts|authors)\b.*-[0-9a-f]{12}\.\w+$/;
const STALL_MS = 30_000;
const PRECOMPRESSED = { br: ".br", gzip: ".gz" };
const FILE_HEADERS = ["Content-Encoding", "Content-Type", "ETag", "Last-Modified"];

const securityHeaders = helmet({
  // The web app, on another origin, shows these pictures.
  crossOriginResourcePolicy: { policy: "cross-origin" },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      imgSrc: ["'self'", "data:"],
      fontSrc: "'self'",
      styleSrc: "'unsafe-inline'",
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
    },
  },
});

function refuse(response, status) {
  FILE_HEADERS.forEach((header) => response.removeHeader(header));
  // A cached 404 for a version that is about to be published would outlive its cause.
  response.status(status).set("Cache-Control", "no-store");
  const sendJson = () => response.json({ error: STATUS_CODES[status] });
  response.format({
    json: sendJson,
    html: () => response.send(errorPage(status)),
    default: sendJson,
  });
}

function handleError(error, _request, response, next) {
  if (response.headersSent) return next(error);
  const status = error.code === "ENOENT" ? 404 : (error.status ?? 500);
  if (status >= 500) console.error(error);
  return refuse(response, status);
}

/** The Express app that serves `publishedDir/catalog`, and nothing else. */
export function createHost({ publishedDir, stallMs = STALL_MS }) {
  const root = path.resolve(publishedDir, "catalog");

  // Node starts this time again whenever bytes move, so a slow reader is kept.
  function dropIfStalled(request, _response, next) {
    request.setTimeout(stallMs);
    next();
  }

  // Goes by the file that was found, since many spellings of an address lead to the same one.
  function setCaching(response, file) {
    const isLasting = NEVER_CHANGES.test(path.relative(root, file));
    response.set("Cache-Control", isLasting ? FOREVER : "no-cache");
  }

  // Read whole: a stream could take its length from one version and its bytes from the next.
  async function sendChanging(request, response) {
    const name = request.params[0].toLowerCase();
    const content = await readFile(path.join(root, name));
    response.set("Cache-Control", "no-cache").type(path.extname(name)).send(content);
  }

  function sendPrecompressed(request, response, next) {
    const fileIn = (encoding) => request.params[0] + PRECOMPRESSED[encoding];
    const encoding = Object.keys(PRECOMPRESSED).find(
      (each) => request.acceptsEncodings(each) && existsSync(path.join(root, fileIn(each))),
    );
    response.vary("Accept-Encoding");
    if (!encoding) return next();
    response.type("json").set("Content-Encoding", encoding);
    return response.sendFile(fileIn(encoding), { root, headers: { "Cache-Control": FOREVER } });
  }

  return express()
    .use(dropIfStalled)
    .use(securityHeaders, cors({ methods: ["GET", "HEAD"], maxAge: 86_400 }), compression())
    .get(/^\/catalog\/(manifest\.json|recipes\/[a-z\d-]{1,250}\.html)\/?$/i, sendChanging)
    .get(/^\/catalog\/(v\d+\.json)$/, sendPrecompressed)
    .use(
      "/catalog",
      express.static(root, { setHeaders: setCaching, index: false, redirect: false }),
    )
    .use((_request, response) => refuse(response, 404))
    .use(handleError);
}

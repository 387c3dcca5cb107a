import { createHash } from "node:crypto";

export const incompressibleText = (length) =>
  createHash("shake128", { outputLength: length }).digest("base64").slice(0, length);

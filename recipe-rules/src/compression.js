import base64 from "base64-js";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

/** A JSON value as deflated text, since a phone's storage holds only text. */
export const compress = (value) =>
  base64.fromByteArray(deflateSync(strToU8(JSON.stringify(value))));

/** The value, or undefined if the text is damaged. */
export function decompress(text) {
  try {
    return JSON.parse(strFromU8(inflateSync(base64.toByteArray(text))));
  } catch {
    return undefined;
  }
}

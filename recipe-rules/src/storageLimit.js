import { strToU8 } from "fflate";

/** Android writes a value of over about 2 MB without complaint, then cannot read it back. */
export const MAX_STORED_BYTES = 1_800_000;

export const MAX_DOWNLOAD_BYTES = 20_000_000;

const MOST_BYTES_PER_CHARACTER = 3;

export const fitsIn = (bytes, text) =>
  text.length * MOST_BYTES_PER_CHARACTER <= bytes || strToU8(text).length <= bytes;

export const fitsInStorage = (text) => fitsIn(MAX_STORED_BYTES, text);

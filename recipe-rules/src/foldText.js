// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_SPELLINGS = {
  ø: "o",
  œ: "oe",
  æ: "ae",
  ß: "ss",
  đ: "d",
  ð: "d",
  ł: "l",
  þ: "th",
  ı: "i",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['‘’ʼ`´]/g;

/** Text in a form fit for comparing: lower case, no accents or apostrophes, single spaces. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter])
    .replace(/\s+/g, " ")
    .trim();
}

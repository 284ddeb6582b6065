/** Letters that Unicode normalization does not decompose. */
const ASCII_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  þ: "th",
};

/** German and Nordic spellings for keyboards without these letters. */
const DIGRAPHS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

function replaceLetters(text: string, replacements: Record<string, string>): string {
  return text.replace(/[^ -~]/g, (letter) => replacements[letter] ?? letter);
}

/** Lower case without accents or punctuation: "St. Märgen" becomes "st margen". */
export function buildSearchKey(text: string): string {
  return replaceLetters(text.normalize("NFKD").toLowerCase(), ASCII_LETTERS)
    .replace(/[\p{M}'’‘ʻ`]/gu, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** The keys of both spellings: "uberlingen" and "ueberlingen" for "Überlingen". */
export function buildSearchKeys(name: string): string[] {
  const digraphSpelling = replaceLetters(name.normalize("NFC").toLowerCase(), DIGRAPHS);
  return [...new Set([buildSearchKey(name), buildSearchKey(digraphSpelling)])];
}

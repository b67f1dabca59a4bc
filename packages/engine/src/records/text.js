const INVISIBLE = /[\u200b\ufeff]/g;
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;
const STROKED = { Ø: "O", Ł: "L", Đ: "D", Æ: "AE", Œ: "OE" };
const DIGIT = /\p{Nd}/u;

/** One line of text without stray spaces. */
export const cleanLine = (text) =>
  text.normalize().replace(INVISIBLE, "").replace(/\s+/g, " ").trim();

export const cleanParagraphs = (text) =>
  text.normalize().replace(/\r\n?/g, "\n").trim();

/** Text without its case or accents, for searching. */
export const foldText = (text) =>
  cleanLine(text)
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .toUpperCase()
    .replace(/[ØŁĐÆŒ]/g, (letter) => STROKED[letter])
    .replaceAll("’", "'");

// Unicode lays every script's digits out in a row, from zero.
const valueOfDigit = (digit) => {
  let below = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - below - 1))) {
    below += 1;
  }
  return below % 10;
};

export const withAsciiDigits = (text) =>
  text.replace(/[\u0660-\uffff]/g, (sign) =>
    DIGIT.test(sign) ? valueOfDigit(sign) : sign,
  );

/** A whole number typed in any script, or NaN. */
export const wholeNumberFrom = (text) => {
  const digits = withAsciiDigits(cleanLine(text));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
};

const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;

/** Unicode lays every script's digits out as an unbroken run from 0 to 9. */
function digitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Not by NFKC, which would also turn "12²" into "122". */
export function withAsciiDigits(text: string): string {
  return text.replace(DIGITS, (digit) => String(digitValue(digit)));
}

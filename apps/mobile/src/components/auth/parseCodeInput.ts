import { EMAIL_CODE_LENGTH } from "@twotide/contracts";

/**
 * Returns the code after the input's text changes from `currentCode` to `text`. Digits appended
 * beyond the code's length, by typing, paste or autofill, replace `currentCode`.
 */
export function parseCodeInput(text: string, currentCode: string): string {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const hasOverflow = digits.length > EMAIL_CODE_LENGTH && digits.startsWith(currentCode);
  const startIndex = hasOverflow ? currentCode.length : 0;
  return digits.slice(startIndex, startIndex + EMAIL_CODE_LENGTH);
}

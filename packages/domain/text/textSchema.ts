import * as z from "zod";

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

/** Text fields apply this to input, since `maxLength` can cut a surrogate pair in half. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

/** `maxLength` counts UTF-16 code units, as a text field's `maxLength` does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => removeUnstorableCharacters(text) === text,
      "Expected text without NUL or unpaired surrogates",
    );
}

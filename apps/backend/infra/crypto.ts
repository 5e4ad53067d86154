import { createHmac, hash, randomBytes } from "node:crypto";

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}

/** For values from `generateToken`, which are too many to enumerate. */
export function hashToken(token: string): string {
  return hash("sha256", token);
}

/** For guessable values, such as codes and addresses, that an unkeyed hash would not protect. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac("sha256", secret).update(value).digest("hex");
}

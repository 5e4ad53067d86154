import { type ErrorCode, STATUS_BY_ERROR_CODE } from "@twotide/contracts";
import { expect } from "vitest";

/** Asserts that an API call is refused with `code`, and that the message names `field`, if given. */
export async function expectRefusal(call: Promise<unknown>, code: ErrorCode, field = "") {
  await expect(call).rejects.toMatchObject({
    status: STATUS_BY_ERROR_CODE[code],
    body: { error: { code, message: expect.stringContaining(field) } },
  });
}

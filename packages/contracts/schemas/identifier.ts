import * as z from "zod";

export const idParamsSchema = z.object({ id: z.uuid() });

/**
 * The ID of a bundled suggestion or opener. It is not an enum, because the two phones of a couple
 * can run versions with different lists.
 */
export const contentIdSchema = z
  .string()
  .regex(/^[a-zA-Z][a-zA-Z0-9]{0,63}$/, "Expected 1 to 64 letters or digits");

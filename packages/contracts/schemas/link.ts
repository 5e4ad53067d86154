import { createTextSchema, localDateSchema } from "@twotide/domain";
import * as z from "zod";

export const LINK_CODE_LENGTH = 6;

/** Accepts a code typed in any case or character width, with spaces or hyphens. */
export function normalizeLinkCode(text: string): string {
  return text.normalize("NFKC").replace(/[\s-]/g, "").toUpperCase();
}

export const joinLinkRequestSchema = z.object({
  code: createTextSchema(32).overwrite(normalizeLinkCode).length(LINK_CODE_LENGTH),
});

export const linkCodeSchema = z.object({ code: z.string(), expiresAt: z.iso.datetime() });
export type LinkCode = z.infer<typeof linkCodeSchema>;

export const pendingLinkResponseSchema = z.object({ linkCode: linkCodeSchema.nullable() });
export type PendingLinkResponse = z.infer<typeof pendingLinkResponseSchema>;

export const linkSchema = z.object({
  id: z.uuid(),
  status: z.literal("active"),
  linkedAt: localDateSchema,
  trackerName: z.string(),
  partnerName: z.string(),
});
export type Link = z.infer<typeof linkSchema>;

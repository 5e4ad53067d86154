import { createTextSchema } from "@twotide/domain";
import * as z from "zod";

/** `receipt` is a signed transaction (App Store) or a purchase token (Google Play). */
export const purchaseReceiptSchema = z.strictObject({
  store: z.enum(["appStore", "googlePlay"]),
  receipt: createTextSchema(16_384).min(1),
});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;

import { anniversarySchema } from "@twotide/domain";
import * as z from "zod";

export const anniversariesResponseSchema = z.object({ anniversaries: z.array(anniversarySchema) });
export type AnniversariesResponse = z.infer<typeof anniversariesResponseSchema>;

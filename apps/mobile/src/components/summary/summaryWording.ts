import type { Formatter } from "@twotide/i18n";
import type { TFunction } from "i18next";

export const SUMMARY_NAMESPACES = ["summary", "records", "common"] as const;

export type SummaryWording = Formatter & { t: TFunction<typeof SUMMARY_NAMESPACES> };

import { isSuggestedCraving, type RatedSymptom } from "@twotide/domain";
import type { TFunction } from "i18next";

export function getRatedSymptomLabel(
  t: TFunction<"records">,
  { symptomId, severity }: RatedSymptom,
): string {
  return t(`ratedSymptom.${severity}`, { symptom: t(`symptoms.${symptomId}`) });
}

export function getCravingLabel(t: TFunction<"records">, craving: string): string {
  return isSuggestedCraving(craving) ? t(`cravings.${craving}`) : craving;
}

export function describeCravings(
  t: TFunction<"records">,
  cravings: readonly string[],
): string | null {
  if (cravings.length === 0) return null;
  const labels = cravings.map((craving) => getCravingLabel(t, craving));
  return t("cravingSummary", { cravings: labels.join(t("cravingSeparator")) });
}

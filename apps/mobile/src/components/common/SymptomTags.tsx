import { type DayLog, listSymptoms } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getRatedSymptomLabel } from "../../utils/recordLabels";
import { SeverityBars } from "./SeverityBars";
import { Tag } from "./Tag";

type SymptomTagsProps = { symptoms: DayLog["symptoms"]; isSeverityWritten?: boolean };

export function SymptomTags({ symptoms, isSeverityWritten = false }: SymptomTagsProps): ReactNode {
  const { t } = useTranslation("records");
  const ratedSymptoms = listSymptoms(symptoms);

  if (ratedSymptoms.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {ratedSymptoms.map((symptom) => (
        <View
          key={symptom.symptomId}
          accessible
          aria-label={getRatedSymptomLabel(t, symptom)}
          className="max-w-full"
        >
          <Tag
            tone="periodSoft"
            label={
              isSeverityWritten
                ? getRatedSymptomLabel(t, symptom)
                : t(`symptoms.${symptom.symptomId}`)
            }
            trailing={<SeverityBars severity={symptom.severity} color="periodText" />}
          />
        </View>
      ))}
    </View>
  );
}

import {
  SEVERITIES,
  type Severity,
  SYMPTOM_GROUPS,
  SYMPTOM_IDS_BY_GROUP,
  type SymptomGroup,
  type SymptomId,
} from "@twotide/domain";
import Activity from "lucide-react-native/icons/activity";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getRatedSymptomLabel } from "../../utils/recordLabels";
import { Chip, ChipGroup } from "../common/Chip";
import { SegmentedControl } from "../common/SegmentedControl";
import { SeverityBars } from "../common/SeverityBars";
import { Text } from "../common/Text";
import { ControlLabel, LogSection } from "./LogSection";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

const SEVERITY_OPTIONS = ["none", ...SEVERITIES] as const;

type SeverityControlProps = {
  symptomId: SymptomId;
  severity: Severity | undefined;
  onSelect: (severity: Severity | null) => void;
};

function SeverityControl({ symptomId, severity, onSelect }: SeverityControlProps): ReactNode {
  const { t } = useTranslation(["dayLog", "records"]);
  const label = t("symptoms.severity", { symptom: t(`records:symptoms.${symptomId}`) });

  return (
    <View className="gap-1.5 pb-1">
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={SEVERITY_OPTIONS}
        getLabel={(option) => t(`records:severities.${option}`)}
        value={severity ?? "none"}
        onSelect={(option) => onSelect(option === "none" ? null : option)}
      />
    </View>
  );
}

/** Each group has its own severity control, since closing one above would move the tapped chip. */
function SymptomChips({ editor, group }: SectionProps & { group: SymptomGroup }): ReactNode {
  const { t } = useTranslation("records");
  const symptoms = useDayLogField(editor.date, "symptoms");
  const [activeSymptomId, setActiveSymptomId] = useState<SymptomId | null>(null);

  function rateSymptom(symptomId: SymptomId, severity: Severity | null): void {
    editor.saveFields({ symptoms: { [symptomId]: severity } });
    setActiveSymptomId(severity ? symptomId : null);
  }

  function pressChip(symptomId: SymptomId): void {
    if (!symptoms[symptomId]) rateSymptom(symptomId, "moderate");
    else if (symptomId === activeSymptomId) rateSymptom(symptomId, null);
    else setActiveSymptomId(symptomId);
  }

  return (
    <View className="gap-1.5">
      <ControlLabel>{t(`symptomGroups.${group}`)}</ControlLabel>
      <ChipGroup>
        {SYMPTOM_IDS_BY_GROUP[group].map((symptomId) => {
          const severity = symptoms[symptomId];
          return (
            <Chip
              key={symptomId}
              label={t(`symptoms.${symptomId}`)}
              accessibilityLabel={severity && getRatedSymptomLabel(t, { symptomId, severity })}
              isSelected={severity !== undefined}
              trailing={severity && <SeverityBars severity={severity} color="onAccent" />}
              onPress={() => pressChip(symptomId)}
            />
          );
        })}
      </ChipGroup>
      {activeSymptomId && (
        <SeverityControl
          symptomId={activeSymptomId}
          severity={symptoms[activeSymptomId]}
          onSelect={(severity) => rateSymptom(activeSymptomId, severity)}
        />
      )}
    </View>
  );
}

export function SymptomsSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  return (
    <LogSection
      icon={Activity}
      title={t("categories.symptoms")}
      sharingCategory="symptoms"
      date={editor.date}
    >
      {SYMPTOM_GROUPS.map((group) => (
        <SymptomChips key={group} editor={editor} group={group} />
      ))}
    </LogSection>
  );
}

import { GYN_CONDITIONS } from "@twotide/domain";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipGroup } from "../common/Chip";
import { RowList } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { LogSection } from "./LogSection";
import { NotesField } from "./NotesField";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

const TREATMENT_FLAGS = ["sawDoctor", "onMedication"] as const;

export function GynecologySection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  const { date } = editor;
  const gyn = useDayLogField(date, "gyn");

  return (
    <LogSection
      icon={Stethoscope}
      title={t("categories.gynecology")}
      sharingCategory="gynecology"
      date={date}
    >
      <View>
        <ChipGroup>
          {GYN_CONDITIONS.map((flag) => (
            <Chip
              key={flag}
              label={t(`gyn.${flag}`)}
              isSelected={gyn[flag]}
              onPress={() => editor.saveFields({ gyn: { [flag]: !gyn[flag] } })}
            />
          ))}
        </ChipGroup>
        <RowList>
          {TREATMENT_FLAGS.map((flag) => (
            <SwitchRow
              key={flag}
              title={t(`gyn.${flag}`)}
              isOn={gyn[flag]}
              onChange={(isOn) => editor.saveFields({ gyn: { [flag]: isOn } })}
            />
          ))}
        </RowList>
        <NotesField editor={editor} field="gynNotes" />
      </View>
    </LogSection>
  );
}

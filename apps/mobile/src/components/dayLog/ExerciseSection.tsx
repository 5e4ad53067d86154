import {
  type ChangedFields,
  EXERCISE_TYPES,
  type ExerciseType,
  MAX_EXERCISE_NAME_LENGTH,
} from "@twotide/domain";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "../common/Chip";
import { SegmentedControl } from "../common/SegmentedControl";
import { LogSection } from "./LogSection";
import { StoredTextField } from "./StoredTextField";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

const ANSWERS = ["skipped", "done"] as const;
type Answer = (typeof ANSWERS)[number];

const CLEARED_TYPE: ChangedFields = { exerciseType: null, exerciseCustom: null };

function getAnswer(exercised: boolean | null): Answer | null {
  if (exercised === null) return null;
  return exercised ? "done" : "skipped";
}

export function ExerciseSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation(["dayLog", "records"]);
  const { date } = editor;
  const exercised = useDayLogField(date, "exercised");
  const exerciseType = useDayLogField(date, "exerciseType");
  const exerciseCustom = useDayLogField(date, "exerciseCustom");
  const title = t("records:categories.exercise");

  function toggleAnswer(answer: Answer): void {
    const isSelected = answer === getAnswer(exercised);
    editor.saveFields({ ...CLEARED_TYPE, exercised: isSelected ? null : answer === "done" });
  }

  function toggleType(type: ExerciseType): void {
    if (type === exerciseType) editor.saveFields(CLEARED_TYPE);
    else editor.saveFields({ ...CLEARED_TYPE, exercised: true, exerciseType: type });
  }

  return (
    <LogSection icon={Dumbbell} title={title} sharingCategory={null} date={date}>
      <SegmentedControl
        label={title}
        options={ANSWERS}
        getLabel={(answer) => t(`exercise.${answer}`)}
        value={getAnswer(exercised)}
        onSelect={toggleAnswer}
      />
      {exercised !== false && (
        <ChipGroup>
          {EXERCISE_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              icon={type === "custom" ? Plus : undefined}
              label={t(`records:exerciseTypes.${type}`)}
              isSelected={type === exerciseType}
              onPress={() => toggleType(type)}
            />
          ))}
        </ChipGroup>
      )}
      {exerciseType === "custom" && (
        <StoredTextField
          isLabelHidden
          shape="pill"
          label={t("exercise.customField")}
          placeholder={t("exercise.customField")}
          maxLength={MAX_EXERCISE_NAME_LENGTH}
          returnKeyType="done"
          editor={editor}
          storedText={exerciseCustom ?? ""}
          getChangedFields={(text) => ({ exerciseCustom: text || null })}
        />
      )}
    </LogSection>
  );
}

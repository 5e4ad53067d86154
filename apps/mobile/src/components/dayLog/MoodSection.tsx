import { MOODS } from "@twotide/domain";
import FaceSlightlySmiling from "lucide-react-native/icons/face-slightly-smiling";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { MoodFace } from "../common/MoodFace";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { LogSection } from "./LogSection";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

const FOUR_COLUMN_MIN_WIDTH = 350;
const FOUR_COLUMN_MAX_FONT_SCALE = 1.3;

export function MoodSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  const { date, saveFields } = editor;
  const selectedMood = useDayLogField(date, "mood");
  const { width, fontScale } = useWindowDimensions();
  const hasFourColumns = width >= FOUR_COLUMN_MIN_WIDTH && fontScale <= FOUR_COLUMN_MAX_FONT_SCALE;

  return (
    <LogSection
      icon={FaceSlightlySmiling}
      title={t("categories.mood")}
      sharingCategory="mood"
      date={date}
    >
      <View
        role="radiogroup"
        aria-label={t("categories.mood")}
        className="-mx-2 flex-row flex-wrap gap-y-2.5"
      >
        {MOODS.map((mood) => {
          const isSelected = mood === selectedMood;
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-label={t(`moods.${mood}`)}
              aria-checked={isSelected}
              className={`items-center gap-1 ${hasFourColumns ? "w-1/4" : "w-1/2"}`}
              onPress={() => saveFields({ mood: isSelected ? null : mood })}
            >
              <MoodFace mood={mood} size={52} tone={isSelected ? "accent" : undefined} />
              <Text
                variant="caption"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "accent" : "textMuted"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`moods.${mood}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </LogSection>
  );
}

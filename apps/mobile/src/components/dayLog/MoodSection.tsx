import { MOODS } from "@twotide/domain";
import Smile from "lucide-react-native/icons/face-slightly-smiling";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MoodFace } from "../common/MoodFace";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { LogSection } from "./LogSection";
import type { SectionProps } from "./useDayLogEditor";

export function MoodSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  const { dayLog, saveFields } = editor;

  return (
    <LogSection icon={Smile} title={t("categories.mood")} sharingCategory="mood" date={dayLog.date}>
      <View
        role="radiogroup"
        aria-label={t("categories.mood")}
        className="-mx-3 flex-row flex-wrap gap-y-2.5"
      >
        {MOODS.map((mood) => {
          const isSelected = mood === dayLog.mood;
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-label={t(`moods.${mood}`)}
              aria-checked={isSelected}
              className="min-w-[23%] max-w-full grow items-center gap-1 px-0.5"
              onPress={() => saveFields({ mood: isSelected ? null : mood })}
            >
              <MoodFace mood={mood} size={52} tone={isSelected ? "accent" : undefined} />
              <Text
                variant="caption"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "accent" : "textMuted"}
                className="text-center"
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

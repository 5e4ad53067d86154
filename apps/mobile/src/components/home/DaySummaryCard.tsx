import { useNavigation } from "@react-navigation/native";
import { listSymptoms } from "@twotide/domain";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getToday, useToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { MoodFace } from "../common/MoodFace";
import { SymptomTags } from "../common/SymptomTags";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useDayLog } from "../dayLog/useDayLog";
import { LogPromptCard } from "./LogPromptCard";
import { useDayDetails } from "./useDayDetails";

export function DaySummaryCard(): ReactNode {
  const { t } = useTranslation(["home", "records", "common"]);
  const navigation = useNavigation();
  const { clock } = useServices();
  const dayLog = useDayLog(useToday());
  const details = useDayDetails(dayLog);
  const { mood, symptoms } = dayLog;

  function openDayLog(): void {
    navigation.navigate("DayLog", { date: getToday(clock) });
  }

  if (!mood && !details && listSymptoms(symptoms).length === 0) {
    return <LogPromptCard onPress={openDayLog} />;
  }
  return (
    <Touchable accessibilityHint={t("summary.editHint")} onPress={openDayLog}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          {mood ? (
            <MoodFace mood={mood} tone="accentSoft" size={40} />
          ) : (
            <IconTile icon={NotebookPen} />
          )}
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text weight="semibold" className="max-w-full">
                {mood ? t(`records:moods.${mood}`) : t("summary.title")}
              </Text>
              <Text variant="bodyDense" weight="semibold" color="accent">
                {t("common:actions.edit")}
              </Text>
            </View>
            {details !== "" && (
              <Text variant="secondary" color="textMuted">
                {details}
              </Text>
            )}
          </View>
        </View>
        <SymptomTags symptoms={symptoms} />
      </Card>
    </Touchable>
  );
}

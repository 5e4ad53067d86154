import type { CycleHistoryEntry } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Tag } from "../common/Tag";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { CycleTimeline } from "./CycleTimeline";
import { useCycleLabels } from "./useCycleLabels";

type CycleRowProps = { entry: CycleHistoryEntry; maxLength: number; onPress: () => void };

export function CycleRow({ entry, maxLength, onPress }: CycleRowProps): ReactNode {
  const { t } = useTranslation("cycle");
  const { datesLabel, lengthLabel } = useCycleLabels(entry);
  const { endDate, periodLength } = entry.cycle;
  const periodLabel = t(endDate ? "history.periodLength" : "history.loggedPeriodDays", {
    count: periodLength,
  });
  const labelParts = [
    datesLabel,
    lengthLabel,
    periodLabel,
    !entry.isCounted && t("history.notCounted"),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      className="gap-2 py-3.5"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text weight="semibold" className="max-w-full">
          {datesLabel}
        </Text>
        <Text weight="semibold">{lengthLabel}</Text>
      </View>
      <CycleTimeline entry={entry} maxLength={maxLength} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="secondary" color="textMuted" className="max-w-full">
          {periodLabel}
        </Text>
        {!entry.isCounted && <Tag label={t("history.notCounted")} />}
      </View>
    </Touchable>
  );
}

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
  const labelParts = [
    datesLabel,
    lengthLabel,
    t("history.periodLength", { count: entry.cycle.periodLength }),
    !entry.isCounted && t("history.notCounted"),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      className="gap-2 pt-3.5 pb-4"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text weight="semibold" className="max-w-full grow">
          {datesLabel}
        </Text>
        {!entry.isCounted && <Tag label={t("history.notCounted")} />}
        <Text variant="secondary" color="textMuted">
          {lengthLabel}
        </Text>
      </View>
      <CycleTimeline entry={entry} maxLength={maxLength} />
    </Touchable>
  );
}

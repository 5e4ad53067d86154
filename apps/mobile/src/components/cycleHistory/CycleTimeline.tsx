import { type CycleHistoryEntry, getCycleDay, type LocalDate } from "@twotide/domain";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

type CycleTimelineProps = { entry: CycleHistoryEntry; maxLength: number };

/** One cycle as a horizontal bar, on a scale of `maxLength` days. */
export function CycleTimeline({ entry, maxLength }: CycleTimelineProps): ReactNode {
  const { cycle, dayCount, fertileWindow } = entry;
  const visibleDayCount = Math.min(dayCount, maxLength);

  function getSegmentStyle(startDate: LocalDate, endDate: LocalDate): ViewStyle {
    const startRatio = (getCycleDay(cycle, startDate) - 1) / visibleDayCount;
    const endRatio = getCycleDay(cycle, endDate) / visibleDayCount;
    return { left: `${100 * startRatio}%`, width: `${100 * (endRatio - startRatio)}%` };
  }

  return (
    <View
      className="h-3 overflow-hidden rounded-full bg-surfaceMuted"
      style={{ width: `${(100 * visibleDayCount) / maxLength}%` }}
    >
      {fertileWindow && (
        <View
          className="absolute h-3 rounded-full bg-fertile"
          style={getSegmentStyle(fertileWindow.fertileStart, fertileWindow.fertileEnd)}
        />
      )}
      <View
        className="absolute h-3 rounded-full bg-period"
        style={getSegmentStyle(cycle.startDate, cycle.lastMarkedDate)}
      />
    </View>
  );
}

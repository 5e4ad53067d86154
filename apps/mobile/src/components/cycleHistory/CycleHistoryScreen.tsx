import type { CycleHistoryEntry } from "@twotide/domain";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItemInfo, View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { CardSegment } from "../common/CardSegment";
import { EmptyState } from "../common/EmptyState";
import { FirstPullGate } from "../common/FirstPullGate";
import { Screen, ScreenFrame, useBottomInset } from "../common/Screen";
import { SectionLabel } from "../common/SectionLabel";
import { StackHeader } from "../common/StackHeader";
import { Text } from "../common/Text";
import { AddPastPeriodButton } from "../editPeriods/AddPastPeriodButton";
import { CycleRow } from "./CycleRow";
import { CycleSheet } from "./CycleSheet";
import { UnloggedPeriodCard } from "./UnloggedPeriodCard";
import { useCycleHistoryScreen } from "./useCycleHistoryScreen";

function getStartYear(entry: CycleHistoryEntry | undefined): string | undefined {
  return entry?.cycle.startDate.slice(0, 4);
}

export function CycleHistoryScreen(): ReactNode {
  const { t } = useTranslation("cycle");
  const { formatDate } = useLocale();
  const bottomInset = useBottomInset();
  const { entries, maxLength, selectedEntry, selectCycle, editPeriod } = useCycleHistoryScreen();
  const header = <StackHeader title={t("history.title")} />;

  function renderEntry({
    item: entry,
    index,
  }: ListRenderItemInfo<CycleHistoryEntry>): ReactElement {
    const { startDate } = entry.cycle;
    const isFirst = getStartYear(entry) !== getStartYear(entries[index - 1]);
    const isLast = getStartYear(entry) !== getStartYear(entries[index + 1]);
    return (
      <View className={`gap-2 ${isLast ? "pb-3" : "pb-0"}`}>
        {isFirst && <SectionLabel>{formatDate(startDate, "year")}</SectionLabel>}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <CycleRow entry={entry} maxLength={maxLength} onPress={() => selectCycle(startDate)} />
        </CardSegment>
      </View>
    );
  }

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <FirstPullGate>
          <EmptyState
            icon={CalendarRange}
            title={t("history.emptyTitle")}
            description={t("history.emptyDescription")}
          >
            <AddPastPeriodButton />
          </EmptyState>
        </FirstPullGate>
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      {header}
      <FlatList
        data={entries}
        keyExtractor={({ cycle }) => cycle.startDate}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <UnloggedPeriodCard />
            <Text variant="secondary" color="textMuted" className="px-2">
              {t("history.hint")}
            </Text>
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
      />
      {selectedEntry && (
        <CycleSheet
          entry={selectedEntry}
          onEditPeriod={() => editPeriod(selectedEntry.cycle.startDate)}
          onClose={() => selectCycle(null)}
        />
      )}
    </ScreenFrame>
  );
}

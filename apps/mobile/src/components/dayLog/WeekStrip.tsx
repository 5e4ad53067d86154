import { addDays, type LocalDate, listWeekDates } from "@twotide/domain";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { WeekStripDay } from "./WeekStripDay";

/** The weeks on each side that a swipe reaches. The date picker reaches the others. */
const NEARBY_WEEK_COUNT = 8;
const MIN_WEEK_WIDTH = 7 * 44;
const SCREEN_MARGIN = 16;

type WeekStripProps = { selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactNode {
  const { firstWeekday } = useLocale();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const today = useToday();
  const [selectedWeekStart = selectedDate] = listWeekDates(selectedDate, firstWeekday);
  const weekStarts = Array.from({ length: 2 * NEARBY_WEEK_COUNT + 1 }, (_, index) =>
    addDays(selectedWeekStart, 7 * (index - NEARBY_WEEK_COUNT)),
  ).filter((weekStart) => weekStart <= today || weekStart === selectedWeekStart);

  function renderWeek(weekStart: LocalDate): ReactElement {
    const paddingHorizontal = Math.min(SCREEN_MARGIN, (width - MIN_WEEK_WIDTH) / 2);
    return (
      <View className="flex-row" style={{ width, paddingHorizontal }}>
        {listWeekDates(weekStart, firstWeekday).map((date) => (
          <WeekStripDay
            key={date}
            date={date}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    );
  }

  return (
    <View className="-mx-4" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlatList
        key={`${selectedWeekStart}/${Math.round(width)}`}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={weekStarts}
        keyExtractor={(weekStart) => weekStart}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={NEARBY_WEEK_COUNT}
        initialNumToRender={1}
        windowSize={3}
        renderItem={({ item }) => renderWeek(item)}
      />
    </View>
  );
}

import { type LocalDate, type LocalMonth, listMonthWeeks, listWeekDates } from "@twotide/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { Text } from "./Text";

export function WeekdayHeader(): ReactNode {
  const { firstWeekday, formatDate } = useLocale();
  const today = useToday();

  return (
    <View aria-hidden className="flex-row py-1.5">
      {listWeekDates(today, firstWeekday).map((date) => (
        <Text
          key={date}
          variant="captionDense"
          weight="semibold"
          color="textMuted"
          className="flex-1 text-center"
        >
          {formatDate(date, "weekdayNarrow")}
        </Text>
      ))}
    </View>
  );
}

type MonthGridProps = {
  month: LocalMonth;
  /** Also called for the days of adjacent months that complete the first and last week. */
  renderDay: (date: LocalDate, columnIndex: number) => ReactNode;
};

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactNode {
  const { firstWeekday } = useLocale();

  return (
    <View>
      {listMonthWeeks(month, firstWeekday).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date, columnIndex) => (
            <View key={date} className="flex-1">
              {renderDay(date, columnIndex)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

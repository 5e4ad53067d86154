import { addDays, getMonth, type LocalDate, type PeriodSelection } from "@twotide/domain";
import type { ReactNode } from "react";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { BandConnector } from "../calendar/BandConnector";
import { DayDisc } from "../calendar/DayDisc";
import { MonthSwiper } from "../calendar/MonthSwiper";
import type { MonthNavigation } from "../calendar/useMonthNavigation";
import { Card } from "../common/Card";
import { MonthGrid, WeekdayHeader } from "../common/MonthGrid";
import { Touchable } from "../common/Touchable";

type PeriodSelectionCardProps = {
  monthNavigation: MonthNavigation;
  selection: PeriodSelection;
  onToggle: (date: LocalDate) => void;
};

export function PeriodSelectionCard({
  monthNavigation,
  selection,
  onToggle,
}: PeriodSelectionCardProps): ReactNode {
  const { formatDate } = useLocale();
  const today = useToday();
  const { month } = monthNavigation;

  function renderDay(date: LocalDate, columnIndex: number): ReactNode {
    const isSelected = selection.has(date);
    const isFuture = date > today;
    return (
      <>
        {isSelected && selection.has(addDays(date, 1)) && (
          <BandConnector band="period" columnIndex={columnIndex} />
        )}
        <Touchable
          role="checkbox"
          aria-label={formatDate(date, "longWithWeekday")}
          aria-checked={isSelected}
          disabled={isFuture}
          className={`h-12 items-center ${isFuture ? "opacity-30" : "opacity-100"}`}
          onPress={() => onToggle(date)}
        >
          <DayDisc
            date={date}
            state={isSelected ? "period" : "none"}
            isToday={date === today}
            isMuted={getMonth(date) !== month}
          />
        </Touchable>
      </>
    );
  }

  return (
    <Card className="px-2.5 pt-2.5 pb-1">
      <WeekdayHeader />
      <MonthSwiper monthNavigation={monthNavigation}>
        <MonthGrid month={month} renderDay={renderDay} />
      </MonthSwiper>
    </Card>
  );
}

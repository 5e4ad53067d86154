import {
  addDays,
  type CalendarDayState,
  getMonth,
  type LocalDate,
  type MarkedDay,
} from "@twotide/domain";
import type { ReactNode } from "react";

import { Card } from "../common/Card";
import { MonthGrid, WeekdayHeader } from "../common/MonthGrid";
import { type Band, BandConnector } from "./BandConnector";
import { CalendarLegend } from "./CalendarLegend";
import { DayCell } from "./DayCell";
import { MonthSwiper } from "./MonthSwiper";
import { useMonthDays } from "./useMonthDays";
import type { MonthNavigation } from "./useMonthNavigation";

const BAND_BY_STATE: Partial<Record<CalendarDayState, Band>> = {
  period: "period",
  fertile: "fertile",
  ovulation: "fertile",
};

type MonthCardProps = {
  monthNavigation: MonthNavigation;
  onDayPress: (day: MarkedDay) => void;
  onDayLongPress: (day: MarkedDay) => void;
};

export function MonthCard({
  monthNavigation,
  onDayPress,
  onDayLongPress,
}: MonthCardProps): ReactNode {
  const { month } = monthNavigation;
  const days = useMonthDays(month);
  const dayByDate = new Map(days.map((day) => [day.date, day]));

  function renderDay(date: LocalDate, columnIndex: number): ReactNode {
    const day = dayByDate.get(date);
    if (!day) return null;
    const band = BAND_BY_STATE[day.state];
    const nextBand = BAND_BY_STATE[dayByDate.get(addDays(date, 1))?.state ?? "none"];
    return (
      <>
        {band && band === nextBand && <BandConnector band={band} columnIndex={columnIndex} />}
        <DayCell
          day={day}
          isInMonth={getMonth(date) === month}
          onPress={() => onDayPress(day)}
          onLongPress={() => onDayLongPress(day)}
        />
      </>
    );
  }

  return (
    <Card className="px-2.5 pt-2.5">
      <WeekdayHeader />
      <MonthSwiper monthNavigation={monthNavigation}>
        <MonthGrid month={month} renderDay={renderDay} />
      </MonthSwiper>
      <CalendarLegend days={days} />
    </Card>
  );
}

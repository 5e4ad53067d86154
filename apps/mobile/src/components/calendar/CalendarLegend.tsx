import type { MarkedDay } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";
import { Legend, LegendItem, Swatch } from "../common/Legend";
import { DayMark, hasMark, MARKS } from "./DayMark";

/** Explains the states, and the marks that appear among `days`. */
export function CalendarLegend({ days }: { days: MarkedDay[] }): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const isFertileWindowHidden = useSyncState((state) => state.cycleSettings.isFertileWindowHidden);
  const marks = MARKS.filter((mark) => days.some((day) => hasMark(day, mark)));

  return (
    <Legend>
      <LegendItem label={t("legend.period")}>
        <Swatch className="bg-period" />
      </LegendItem>
      <LegendItem label={t("legend.predicted")}>
        <Swatch className="border border-onPredicted border-dashed bg-predicted" />
      </LegendItem>
      {!isFertileWindowHidden && (
        <>
          <LegendItem label={t("legend.fertile")}>
            <Swatch className="bg-fertile" />
          </LegendItem>
          <LegendItem label={t("legend.ovulation")}>
            <Swatch className="border-[3px] border-fertile" />
          </LegendItem>
        </>
      )}
      <LegendItem label={t("common:today")}>
        <Swatch className="bg-today" />
      </LegendItem>
      {marks.map((mark) => (
        <LegendItem key={mark} label={t(`marks.${mark}`)}>
          <DayMark mark={mark} />
        </LegendItem>
      ))}
    </Legend>
  );
}

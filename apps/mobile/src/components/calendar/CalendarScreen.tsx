import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AnniversaryRows } from "../anniversary/AnniversaryRows";
import { AnniversarySheet } from "../anniversary/AnniversarySheet";
import { Button } from "../common/Button";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { SectionLabel } from "../common/SectionLabel";
import { FutureDaySheet } from "./FutureDaySheet";
import { MonthCard } from "./MonthCard";
import { MonthHeader } from "./MonthHeader";
import { PredictionRows } from "./PredictionRows";
import { useCalendarScreen } from "./useCalendarScreen";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(["calendar", "cycle"]);
  const calendar = useCalendarScreen();
  const { monthNavigation, sheet } = calendar;

  return (
    <Screen>
      <MonthHeader monthNavigation={monthNavigation} />
      <MonthCard
        monthNavigation={monthNavigation}
        onDayPress={calendar.openDay}
        onDayLongPress={calendar.handleDayLongPress}
      />
      <Button
        variant="periodSoft"
        size="compact"
        icon={Pencil}
        label={t("cycle:editPeriods.title")}
        onPress={calendar.openPeriodEditor}
      />
      <SectionLabel>{t("upcoming.title")}</SectionLabel>
      <RowGroup>
        <PredictionRows />
      </RowGroup>
      <SectionLabel>{t("anniversary.listTitle")}</SectionLabel>
      <RowGroup>
        <AnniversaryRows
          month={monthNavigation.month}
          onAdd={() => calendar.addAnniversary(calendar.visibleDate)}
          onEdit={calendar.editAnniversary}
        />
      </RowGroup>
      {sheet?.kind === "futureDay" && (
        <FutureDaySheet
          day={sheet.day}
          onAddAnniversary={() => calendar.addAnniversary(sheet.day.date)}
          onEditAnniversary={calendar.editAnniversary}
          onClose={calendar.closeSheet}
        />
      )}
      {sheet?.kind === "anniversary" && (
        <AnniversarySheet draft={sheet.draft} onClose={calendar.closeSheet} />
      )}
    </Screen>
  );
}

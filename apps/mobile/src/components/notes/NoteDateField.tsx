import type { LocalDate } from "@twotide/domain";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecentDateFormatter } from "../../hooks/useRecentDateFormatter";
import { BottomSheet } from "../common/BottomSheet";
import { DatePicker } from "../common/DatePicker";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

type NoteDateFieldProps = { date: LocalDate; onChange: (date: LocalDate) => void };

export function NoteDateField({ date, onChange }: NoteDateFieldProps): ReactNode {
  const { t } = useTranslation("notes");
  const { formatDay } = useRecentDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(selectedDate: LocalDate): void {
    onChange(selectedDate);
    setIsPickerOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          isProminent
          leading={<IconTile icon={CalendarDays} />}
          title={t("editor.date")}
          value={formatDay(date)}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <BottomSheet title={t("editor.date")} onClose={() => setIsPickerOpen(false)}>
          <DatePicker value={date} onSelect={selectDate} />
        </BottomSheet>
      )}
    </>
  );
}

import type { LocalDate } from "@twotide/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { DatePicker } from "../common/DatePicker";
import { Icon } from "../common/Icon";
import { StackHeader } from "../common/StackHeader";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { SaveStatus } from "./SaveStatus";

type DayLogHeaderProps = { date: LocalDate; onSelectDate: (date: LocalDate) => void };

export function DayLogHeader({ date, onSelectDate }: DayLogHeaderProps): ReactNode {
  const { t } = useTranslation("dayLog");
  const { formatDate } = useLocale();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isThisYear = formatDate(date, "year") === formatDate(today, "year");
  const title = capitalizeText(formatDate(date, isThisYear ? "shortWithWeekday" : "shortWithYear"));

  function selectDate(selectedDate: LocalDate): void {
    setIsPickerOpen(false);
    onSelectDate(selectedDate);
  }

  return (
    <StackHeader trailing={<SaveStatus date={date} />}>
      <Touchable
        aria-label={t("changeDate", { date: title })}
        className="min-h-11 max-w-full flex-row items-center gap-1"
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="sectionDense" className="shrink text-center">
          {title}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {isPickerOpen && (
        <BottomSheet title={t("pickDate")} onClose={() => setIsPickerOpen(false)}>
          <DatePicker value={date} maxDate={today} onSelect={selectDate} />
          {date !== today && (
            <Button variant="secondary" label={t("goToToday")} onPress={() => selectDate(today)} />
          )}
        </BottomSheet>
      )}
    </StackHeader>
  );
}

import {
  addMonths,
  getDayOfMonth,
  getFirstDate,
  getMonth,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from "@twotide/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useTheme } from "../../theme/ThemeContext";
import { TONES, type Tone } from "../../theme/tokens";
import { capitalizeText } from "../../utils/capitalizeText";
import { IconButton } from "./IconButton";
import { MonthGrid, WeekdayHeader } from "./MonthGrid";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type DatePickerProps = {
  value: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  selectedTone?: Tone;
};

/** An inline month picker for a card or a sheet. */
export function DatePicker({
  value,
  onSelect,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  selectedTone = "accent",
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { colors } = useTheme();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(value ?? (maxDate < today ? maxDate : today)));

  function renderDay(date: LocalDate): ReactNode {
    if (getMonth(date) !== month) return null;
    const isSelected = date === value;
    const isDisabled = date < minDate || date > maxDate;
    const { background, foreground } = TONES[isSelected ? selectedTone : "surface"];
    const borderColor = colors[date === today && !isSelected ? "today" : background];
    return (
      <Touchable
        aria-label={formatDate(date, "longWithWeekday")}
        aria-selected={isSelected}
        disabled={isDisabled}
        className={`h-11 items-center justify-center ${isDisabled ? "opacity-40" : "opacity-100"}`}
        onPress={() => onSelect(date)}
      >
        <View
          className="aspect-square w-10 max-w-full items-center justify-center rounded-full border-[1.5px]"
          style={{ backgroundColor: colors[background], borderColor }}
        >
          <Text variant="bodyDense" weight="medium" color={foreground} isLatin>
            {getDayOfMonth(date)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View className="flex-row items-center pl-2">
        <Text role="heading" aria-live="polite" variant="sectionDense" className="flex-1">
          {capitalizeText(formatDate(getFirstDate(month), "monthWithYear"))}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t("actions.previousMonth")}
          isDisabled={month <= getMonth(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t("actions.nextMonth")}
          isDisabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <WeekdayHeader />
      <MonthGrid month={month} renderDay={renderDay} />
    </View>
  );
}

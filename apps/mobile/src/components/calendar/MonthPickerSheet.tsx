import { addMonths, getFirstDate, type LocalMonth } from "@twotide/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import type { MonthNavigation } from "./useMonthNavigation";

const MONTHS_PER_YEAR = 12;

type MonthPickerSheetProps = { monthNavigation: MonthNavigation; onClose: () => void };

export function MonthPickerSheet({ monthNavigation, onClose }: MonthPickerSheetProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useLocale();
  const { month: selectedMonth, isInRange, selectMonth } = monthNavigation;
  const [january, setJanuary] = useState<LocalMonth>(`${selectedMonth.slice(0, 4)}-01`);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(january, index));
  const previousJanuary = addMonths(january, -MONTHS_PER_YEAR);
  const nextJanuary = addMonths(january, MONTHS_PER_YEAR);

  return (
    <BottomSheet title={t("goToMonth")} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          tone="muted"
          label={t("previousYear")}
          isDisabled={!isInRange(previousJanuary)}
          onPress={() => setJanuary(previousJanuary)}
        />
        <Text aria-live="polite" variant="headline">
          {formatDate(getFirstDate(january), "year")}
        </Text>
        <IconButton
          icon={ChevronRight}
          tone="muted"
          label={t("nextYear")}
          isDisabled={!isInRange(nextJanuary)}
          onPress={() => setJanuary(nextJanuary)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {months.map((month) => (
          <Button
            key={month}
            size="compact"
            variant={month === selectedMonth ? "primary" : "secondary"}
            label={capitalizeText(formatDate(getFirstDate(month), "monthShort"))}
            accessibilityLabel={formatDate(getFirstDate(month), "monthWithYear")}
            isSelected={month === selectedMonth}
            isDisabled={!isInRange(month)}
            className="grow basis-[30%]"
            onPress={() => {
              selectMonth(month);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

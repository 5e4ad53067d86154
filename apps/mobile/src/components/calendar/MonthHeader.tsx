import { getFirstDate } from "@twotide/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { MonthPickerSheet } from "./MonthPickerSheet";
import type { MonthNavigation } from "./useMonthNavigation";

/** On a narrower window, a long month name does not fit beside the Today button. */
const MIN_FULL_NAME_WIDTH = 390;

export function MonthHeader({ monthNavigation }: { monthNavigation: MonthNavigation }): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { month, currentMonth, canShiftMonth, selectMonth, shiftMonth } = monthNavigation;
  const firstDate = getFirstDate(month);
  const hasTodayButton = month !== currentMonth;
  const isNarrow = useWindowDimensions().width < MIN_FULL_NAME_WIDTH;
  const monthName = formatDate(firstDate, hasTodayButton && isNarrow ? "monthShort" : "month");

  return (
    // Yoga mirrors the vertical padding of a wrap-reverse row, so this uses a margin.
    <View className="mt-2 flex-row flex-wrap-reverse items-center justify-end gap-x-1 pl-1">
      <Touchable
        aria-label={t("chooseMonth", { month: formatDate(firstDate, "monthWithYear") })}
        aria-live="polite"
        className="grow"
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="secondaryDense" weight="medium" color="textMuted">
          {formatDate(firstDate, "year")}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="titleDense">{capitalizeText(monthName)}</Text>
          <Icon icon={ChevronDown} size={18} color="textMuted" />
        </View>
      </Touchable>
      <View className="flex-row gap-2 py-1">
        {hasTodayButton && (
          <Touchable
            aria-label={t("goToToday")}
            className="h-11 justify-center rounded-full bg-accentSoft px-3.5"
            onPress={() => selectMonth(currentMonth)}
          >
            <Text variant="bodyDense" weight="semibold" color="accent">
              {t("common:today")}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon={ChevronLeft}
          label={t("common:actions.previousMonth")}
          isDisabled={!canShiftMonth(-1)}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t("common:actions.nextMonth")}
          isDisabled={!canShiftMonth(1)}
          onPress={() => shiftMonth(1)}
        />
      </View>
      {isPickerOpen && (
        <MonthPickerSheet
          monthNavigation={monthNavigation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

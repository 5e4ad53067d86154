import { getDayOfMonth, type LocalDate } from "@twotide/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import type { ColorToken } from "../../theme/tokens";
import { Text } from "./Text";

/** The day number and weekday that lead a dated row. */
export function DateBadge({ date, color }: { date: LocalDate; color?: ColorToken }): ReactNode {
  const { formatDate } = useLocale();
  return (
    <View className="min-w-10 items-center">
      <Text variant="headline" color={color} isLatin>
        {getDayOfMonth(date)}
      </Text>
      <Text variant="caption" color="textMuted" className="-mt-0.5">
        {formatDate(date, "weekdayShort")}
      </Text>
    </View>
  );
}

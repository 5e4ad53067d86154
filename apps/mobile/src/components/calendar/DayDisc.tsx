import { type CalendarDayState, getDayOfMonth, type LocalDate } from "@twotide/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorToken } from "../../theme/tokens";
import { Text } from "../common/Text";

type DiscStyle = { fill: string; border: string; color: ColorToken };

const STYLE_BY_STATE: Record<CalendarDayState, DiscStyle> = {
  period: { fill: "bg-period", border: "", color: "onPeriod" },
  predicted: {
    fill: "bg-predicted",
    border: "border border-dashed border-onPredicted",
    color: "onPredicted",
  },
  fertile: { fill: "bg-fertile", border: "", color: "onFertile" },
  ovulation: { fill: "bg-surface", border: "border-[3px] border-fertile", color: "onFertile" },
  none: { fill: "bg-surface", border: "", color: "text" },
};

function getDiscStyle(state: CalendarDayState, isToday: boolean, isMuted: boolean): DiscStyle {
  const style = STYLE_BY_STATE[state];
  if (state !== "none") return isToday ? { ...style, border: "border-[3px] border-today" } : style;
  if (isToday) return { ...style, fill: "bg-today", color: "onToday" };
  return isMuted ? { ...style, color: "textMuted" } : style;
}

type DayDiscProps = {
  date: LocalDate;
  state: CalendarDayState;
  isToday: boolean;
  isMuted: boolean;
};

export function DayDisc({ date, state, isToday, isMuted }: DayDiscProps): ReactNode {
  const { fill, border, color } = getDiscStyle(state, isToday, isMuted);
  const isPlain = state === "none" && !isToday;
  const plainWeight = isMuted ? "regular" : "medium";

  return (
    <View
      className={`h-[38px] w-[38px] items-center justify-center rounded-[19px] ${fill} ${border}`}
    >
      <Text variant="bodyDense" weight={isPlain ? plainWeight : "semibold"} color={color} isLatin>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

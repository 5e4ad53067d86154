import type { MarkedDay } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { Touchable } from "../common/Touchable";
import { DayDisc } from "./DayDisc";
import { DayMark, hasMark, MARKS } from "./DayMark";

type DayCellProps = {
  day: MarkedDay;
  isInMonth: boolean;
  onPress: () => void;
  onLongPress: () => void;
};

export function DayCell({ day, isInMonth, onPress, onLongPress }: DayCellProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate } = useLocale();
  const { date, state } = day;
  const isToday = date === useToday();

  const labelParts = [
    formatDate(date, "longWithWeekday"),
    isToday && t("common:today"),
    state !== "none" && t(`states.${state}`),
    day.isLogged && t("marks.logged"),
    day.isIntimate && t("marks.intimate"),
    ...day.anniversaries.flatMap(({ title }) => [t("marks.anniversary"), title]),
  ];
  const longPressGesture = Gesture.LongPress()
    .withTestId(`longPress-${date}`)
    .runOnJS(true)
    .onStart(onLongPress);

  return (
    <GestureDetector gesture={longPressGesture} touchAction="pan-y">
      <View collapsable={false}>
        <Touchable
          aria-label={labelParts.filter(Boolean).join(", ")}
          accessibilityActions={[{ name: "addAnniversary", label: t("anniversary.add") }]}
          className="items-center pb-2"
          onPress={onPress}
          onAccessibilityAction={onLongPress}
        >
          <DayDisc date={date} state={state} isToday={isToday} isMuted={!isInMonth} />
          <View className="h-3 flex-row items-center gap-[3px]">
            {MARKS.map((mark) => hasMark(day, mark) && <DayMark key={mark} mark={mark} />)}
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

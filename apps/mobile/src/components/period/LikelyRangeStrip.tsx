import { getDayOfMonth, type LocalDate, listDates, type Prediction } from "@twotide/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";

/** A longer range has no room for every number, so only its ends and its centre keep theirs. */
const MAX_NUMBERED_DAY_COUNT = 11;

type RangeDayProps = { date: LocalDate; isExpected: boolean; isNumbered: boolean };

function RangeDay({ date, isExpected, isNumbered }: RangeDayProps): ReactNode {
  if (isExpected) {
    return (
      <View className="h-10 w-10 items-center justify-center rounded-full border border-onPredicted border-dashed bg-predicted">
        <Text variant="bodyDense" weight="semibold" color="onPredicted" isLatin>
          {getDayOfMonth(date)}
        </Text>
      </View>
    );
  }
  if (!isNumbered) return <View className="h-1 w-1 rounded-full bg-periodText" />;
  return (
    <Text
      variant="secondaryDense"
      weight="semibold"
      color="periodText"
      isLatin
      className="min-w-5 text-center"
    >
      {getDayOfMonth(date)}
    </Text>
  );
}

/** Hidden from screen readers, since the sentence below it gives the same dates. */
export function LikelyRangeStrip({ prediction }: { prediction: Prediction }): ReactNode {
  const { earliestStart, nextStart, latestStart } = prediction;
  const dates = listDates(earliestStart, latestStart);
  const areAllNumbered = dates.length <= MAX_NUMBERED_DAY_COUNT;

  return (
    <View aria-hidden className="h-10 flex-row items-center rounded-full bg-periodSoft px-2">
      {dates.map((date) => (
        <View key={date} className="grow items-center">
          <RangeDay
            date={date}
            isExpected={date === nextStart}
            isNumbered={areAllNumbered || date === earliestStart || date === latestStart}
          />
        </View>
      ))}
    </View>
  );
}

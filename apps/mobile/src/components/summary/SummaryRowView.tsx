import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";
import type { SummaryRow } from "./summaryDocument";

export function SummaryRowView({ title, detail, value, bar, userText }: SummaryRow): ReactNode {
  return (
    <View accessible className="gap-0.5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="semibold" className="max-w-full">
          {title}
        </Text>
        {value ? <Text weight="medium">{value}</Text> : null}
      </View>
      {bar && (
        <View className="my-1 h-2 flex-row gap-0.5">
          {bar.periodRatio > 0 && (
            <View
              className="rounded-full bg-period"
              style={{ width: `${bar.periodRatio * 100}%` }}
            />
          )}
          <View
            className="shrink rounded-full bg-accent opacity-30"
            style={{ width: `${bar.otherRatio * 100}%` }}
          />
        </View>
      )}
      {detail ? (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      ) : null}
      {userText ? <Text>{userText}</Text> : null}
    </View>
  );
}

import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

type CardSegmentProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a card in a virtualized list, where the rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
    >
      <View className={`border-border ${isFirst ? "border-t-0" : "border-t"}`}>{children}</View>
    </View>
  );
}

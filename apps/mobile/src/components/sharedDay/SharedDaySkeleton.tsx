import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../common/Card";
import { SkeletonBlock } from "../common/Skeleton";

/** Belongs inside a Skeleton. */
export function SharedDaySkeleton(): ReactNode {
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-16 w-16 rounded-full" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-5 w-3/4 rounded-full" />
          <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
        </View>
      </View>
      <SkeletonBlock className="h-2 rounded-full" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-[26px] w-1/3 rounded-full" />
        <SkeletonBlock className="h-[26px] w-2/5 rounded-full" />
      </View>
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-14 flex-1 rounded-field" />
        <SkeletonBlock className="h-14 flex-1 rounded-field" />
      </View>
    </Card>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";

import { RowGroup } from "../common/RowGroup";
import { Skeleton, SkeletonBlock } from "../common/Skeleton";

function SkeletonRow(): ReactNode {
  return (
    <View className="flex-row gap-3 border-border border-t py-4">
      <SkeletonBlock className="h-11 w-10 rounded-tile" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-2.5 w-14 rounded-full" />
        <SkeletonBlock className="h-3.5 rounded-full" />
        <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
      </View>
    </View>
  );
}

export function NotesSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-5 ml-2 h-3 w-20 rounded-full" />
      <RowGroup>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </RowGroup>
    </Skeleton>
  );
}

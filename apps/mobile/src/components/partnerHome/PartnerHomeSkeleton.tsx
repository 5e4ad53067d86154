import type { ReactNode } from "react";

import { Card } from "../common/Card";
import { Skeleton, SkeletonBlock } from "../common/Skeleton";
import { SharedDaySkeleton } from "../sharedDay/SharedDaySkeleton";

export function PartnerHomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SharedDaySkeleton />
      <Card className="gap-3">
        <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
        <SkeletonBlock className="h-6 w-11/12 rounded-full" />
        <SkeletonBlock className="h-6 w-3/5 rounded-full" />
        <SkeletonBlock className="h-3.5 rounded-full" />
        <SkeletonBlock className="h-[52px] rounded-full" />
      </Card>
    </Skeleton>
  );
}

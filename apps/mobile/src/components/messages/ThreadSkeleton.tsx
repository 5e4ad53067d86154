import type { ReactNode } from "react";

import { Skeleton, SkeletonBlock } from "../common/Skeleton";

export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-14 w-3/5 self-end rounded-[20px]" />
      <SkeletonBlock className="h-10 w-1/2 rounded-[20px]" />
      <SkeletonBlock className="h-10 w-2/5 self-end rounded-[20px]" />
    </Skeleton>
  );
}

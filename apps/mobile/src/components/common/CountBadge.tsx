import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

type CountBadgeProps = { count: number; className?: string };

/** The enclosing control's label must state `count`. */
export function CountBadge({ count, className = "" }: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`h-[18px] min-w-[18px] items-center justify-center rounded-full bg-period px-1 ${className}`}
    >
      <Text variant="captionDense" weight="semibold" color="onPeriod" isLatin>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

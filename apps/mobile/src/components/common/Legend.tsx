import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** Hidden from screen readers, which get each state in words from the grid or chart itself. */
export function Legend({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden className="max-w-full flex-row flex-wrap justify-center gap-x-2 gap-y-1.5">
      {children}
    </View>
  );
}

/** `children` is the symbol that `label` explains. */
export function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {children}
      <Text variant="caption" color="textMuted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function Swatch({ className }: { className: string }): ReactNode {
  return <View className={`h-3 w-3 rounded-[6px] ${className}`} />;
}

import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";

export function ChartRowLabel({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Text variant="secondary" weight="semibold" className="max-w-full">
        {name}
      </Text>
      <Text variant="secondary" color="textMuted" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}

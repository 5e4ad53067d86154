import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

type TabHeaderProps = PropsWithChildren<{ title: string; overline?: string }>;

/** The large title that opens a tab's content. `children` are its actions. */
export function TabHeader({ title, overline, children }: TabHeaderProps): ReactNode {
  return (
    // The top gap is a margin because Yoga mirrors the padding of a `wrap-reverse` row.
    <View className="mt-2 min-h-[52px] flex-row flex-wrap-reverse content-center items-center justify-end gap-2 pl-1">
      <View className="max-w-full grow">
        {overline ? (
          <Text variant="secondary" weight="medium" color="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {children ? (
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-2">
          {children}
        </View>
      ) : null}
    </View>
  );
}

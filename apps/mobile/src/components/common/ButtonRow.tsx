import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

/** Lays out two buttons, cancel first. They stack when their labels do not fit side by side. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <View className="min-w-[48%] max-w-full grow">{button}</View>,
      )}
    </View>
  );
}

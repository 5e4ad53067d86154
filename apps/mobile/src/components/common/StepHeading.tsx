import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** The title of a sign-in or onboarding step. `children` is the text below it. */
export function StepHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-1.5 px-2 py-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

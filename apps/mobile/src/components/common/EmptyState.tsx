import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { TideIllustration } from "./TideIllustration";

type EmptyStateProps = PropsWithChildren<{ icon: LucideIcon; title: string; description?: string }>;

/** Centres itself in the remaining space. `children` are the next steps. */
export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-6">
      <TideIllustration icon={icon} size={132} />
      <View className="max-w-full gap-2">
        <Text role="heading" variant="headline" className="text-center">
          {title}
        </Text>
        {description ? (
          <Text color="textMuted" className="text-center">
            {description}
          </Text>
        ) : null}
      </View>
      {children ? <View className="min-w-[200px] max-w-full gap-2">{children}</View> : null}
    </View>
  );
}

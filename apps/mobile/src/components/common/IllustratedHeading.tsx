import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { EmptyState } from "./EmptyState";

type IllustratedHeadingProps = { icon: LucideIcon; title: string; description?: string };

/** Opens a screen's content. It announces `title`, since steps replace each other in place. */
export function IllustratedHeading(props: IllustratedHeadingProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.title);
  }, [props.title]);

  return (
    <View className="-mt-5 -mb-4">
      <EmptyState {...props} />
    </View>
  );
}

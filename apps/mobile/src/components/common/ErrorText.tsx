import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** Renders nothing without `message`. */
export function ErrorText({ message }: { message?: string }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="secondary" weight="semibold" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { TONES, type Tone } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type BannerProps = {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function Banner({ icon, message, tone = "warning", action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-card px-4 py-2"
      style={{ backgroundColor: colors[background] }}
    >
      {/* With `shrink`, Yoga would ignore the basis and never wrap the action. */}
      <View className="min-h-11 max-w-full grow basis-48 flex-row items-center gap-3 py-1">
        <Icon icon={icon} color={foreground} />
        <Text variant="secondary" weight="medium" color={foreground} className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          className="min-h-11 min-w-11 max-w-full items-center justify-center"
          onPress={() => action.onPress()}
        >
          <Text variant="secondary" weight="semibold" color={foreground} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

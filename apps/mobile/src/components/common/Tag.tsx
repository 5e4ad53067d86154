import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { TONES, type Tone } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

type TagProps = { label: string; tone?: Tone; icon?: LucideIcon; trailing?: ReactNode };

/** A small status pill. It is not a control. */
export function Tag({ label, tone = "muted", icon, trailing }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-field px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="secondary" weight="semibold" color={foreground} className="shrink">
        {label}
      </Text>
      {trailing}
    </View>
  );
}

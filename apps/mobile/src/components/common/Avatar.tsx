import type { Role } from "@twotide/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { TONES } from "../../theme/tokens";
import { Text } from "./Text";

type AvatarProps = { name: string; userRole: Role; size?: number };

export function Avatar({ name, userRole, size = 38 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = userRole === "tracker" ? TONES.predicted : TONES.fertile;
  const [initial] = name;

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Text
        variant="sectionDense"
        weight="display"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}

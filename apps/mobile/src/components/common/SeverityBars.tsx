import { SEVERITIES, type Severity } from "@twotide/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import type { ColorToken } from "../../theme/tokens";

type SeverityBarsProps = { severity: Severity; color: ColorToken };

export function SeverityBars({ severity, color }: SeverityBarsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {SEVERITIES.map((level, index) => (
        <View
          key={level}
          className="w-1 rounded-full"
          style={{
            height: 6 + index * 3,
            backgroundColor: colors[color],
            opacity: index <= SEVERITIES.indexOf(severity) ? 1 : 0.3,
          }}
        />
      ))}
    </View>
  );
}

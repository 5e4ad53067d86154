import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { TONES, type Tone } from "../../theme/tokens";
import { Icon } from "./Icon";

type IconTileProps = { icon: LucideIcon; tone?: Tone };

export function IconTile({ icon, tone = "accentSoft" }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="h-[38px] w-[38px] items-center justify-center rounded-tile"
      style={{ backgroundColor: colors[TONES[tone].background] }}
    >
      <Icon icon={icon} color={TONES[tone].foreground} />
    </View>
  );
}
